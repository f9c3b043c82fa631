import { type QueueConsole, SECOND } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { Row, Stack } from '@/components/layout';
import { QueryFallback } from '@/components/query-fallback';
import { QueueFigure } from '@/components/queue-figure';
import { RefreshFailure } from '@/components/refresh-failure';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useLanguage } from '@/hooks/use-language';
import {
  useCallNextMutation,
  useGiveNumberMutation,
  useQueueConsoleQuery,
} from '@/services/api/staff';
import { tapFeedback } from '@/services/device/haptics';
import { colors } from '@/theme';

import { ScanButton } from './scan-button';

/** A quick server answers between the two halves of a double tap, which would skip someone's turn. */
const DOUBLE_TAP = SECOND / 2;

/** The number that has been called to be ready, behind the one at the desk. */
const upNextIn = ({ called, nowServing }: QueueConsole): number | null =>
  called.find((number) => number !== nowServing) ?? null;

export function QueueConsoleScreen(): ReactElement {
  const { t } = useLanguage();
  const query = useQueueConsoleQuery();
  const queue = query.data;

  return (
    <Screen
      wide
      grey
      title={t('staff.queue.title')}
      actions={<ScanButton />}
      footer={queue && <Controls queue={queue} />}
    >
      {queue ? (
        <Stack>
          <RefreshFailure query={query} />
          <QueueFigure
            main
            label={t('queue.nowServing')}
            value={queue.nowServing}
          />
          <Row wrap gap="md" align="stretch">
            <QueueFigure
              label={t('staff.queue.upNext')}
              value={upNextIn(queue)}
            />
            <QueueFigure label={t('queue.waiting')} value={queue.waiting} />
          </Row>
          {queue.waiting === 0 && queue.called.length === 0 && (
            <Text color={colors.muted} align="center">
              {t('staff.queue.empty')}
            </Text>
          )}
        </Stack>
      ) : (
        <QueryFallback query={query} heights={[180, 96]} />
      )}
    </Screen>
  );
}

function Controls({ queue }: { queue: QueueConsole }): ReactElement {
  const { t } = useLanguage();
  const toastFailure = useFailureToast();
  const [callNext] = useCallNextMutation();
  const [calling, setCalling] = useState(false);
  const [giveNumber, giving] = useGiveNumberMutation();
  const [given, setGiven] = useState<number | null>(null);
  const nobodyBehind = queue.waiting === 0 && upNextIn(queue) === null;
  const handleClose = (): void => setGiven(null);

  async function handleCall(): Promise<void> {
    setCalling(true);
    await callNext()
      .unwrap()
      .then(() => tapFeedback('success'), toastFailure);
    setTimeout(() => setCalling(false), DOUBLE_TAP);
  }

  const handleGive = (): Promise<void> =>
    giveNumber()
      .unwrap()
      .then(({ number }) => setGiven(number), toastFailure);

  return (
    <Row wrap>
      <Button
        grow
        needsConnection
        size="large"
        variant="outline"
        label={t('staff.queue.give')}
        busy={giving.isLoading}
        onPress={handleGive}
      />
      <Button
        grow
        needsConnection
        size="large"
        icon={nobodyBehind ? 'check' : 'volume-2'}
        label={
          nobodyBehind && queue.nowServing !== null
            ? t('staff.queue.finish', { number: queue.nowServing })
            : t('staff.queue.callNext')
        }
        disabled={nobodyBehind && queue.nowServing === null}
        busy={calling}
        onPress={handleCall}
      />
      {given !== null && (
        <Dialog
          title={t('staff.queue.give')}
          onClose={handleClose}
          footer={
            <Button grow label={t('staff.queue.done')} onPress={handleClose} />
          }
        >
          <QueueFigure main label={t('staff.queue.given')} value={given} />
          <Text align="center">{t('staff.queue.givenHint')}</Text>
        </Dialog>
      )}
    </Row>
  );
}
