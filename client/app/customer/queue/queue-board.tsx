import type { QueueState } from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Row, Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { QueueFigure } from '@/components/queue-figure';
import { useLanguage } from '@/hooks/use-language';

import { MyNumber } from './my-number';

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
        <QueueFigure label={t('queue.nowServing')} value={nowServing} />
        <QueueFigure label={t('queue.waiting')} value={waiting} />
      </Row>
      <Notice tone={open || mine ? 'neutral' : 'warning'} message={advice()} />
    </Stack>
  );
}
