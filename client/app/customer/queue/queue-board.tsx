import type { QueueState } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { colors, space } from '@/theme';

import { MyNumber } from './my-number';

function Figure({
  label,
  value,
}: {
  label: string;
  value: number | null;
}): ReactElement {
  return (
    <Card accessible variant="grey" style={styles.figure}>
      <Text color={colors.muted} align="center">
        {label}
      </Text>
      <Text variant="title" align="center">
        {value ?? '–'}
      </Text>
    </Card>
  );
}

/** The line as the venue's own display would show it, with the person's place in it. */
export function QueueBoard({ queue }: { queue: QueueState }): ReactElement {
  const { t } = useLanguage();
  const { mine, nowServing, waiting, open } = queue;

  // A served number simply leaves the server's answer, so remember it to say where it went.
  const [lastHeld, setLastHeld] = useState(mine);
  if (mine && mine !== lastHeld) setLastHeld(mine);

  function advice(): string {
    if (!mine) return t(open ? 'queue.invitation' : 'errors.queue_closed');
    return t(mine.status === 'called' ? 'queue.goToDesk' : 'queue.keepOpen');
  }

  return (
    <Stack gap="lg">
      {mine && <MyNumber place={mine} nowServing={nowServing} />}
      {!mine && lastHeld && (
        <Notice
          tone="blue"
          message={t('queue.ended', { number: lastHeld.number })}
        />
      )}
      <Row wrap gap="md" align="stretch">
        <Figure label={t('queue.nowServing')} value={nowServing} />
        <Figure label={t('queue.waiting')} value={waiting} />
      </Row>
      <Notice tone={open || mine ? 'neutral' : 'warning'} message={advice()} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%', gap: space.xs },
});
