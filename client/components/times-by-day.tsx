import {
  type IsoInstant,
  type LocalDate,
  localDateAt,
} from '@venue-booking/core';
import type { ReactElement } from 'react';

import { useNow } from '@/hooks/use-now';

import { DualDate } from './dual-date';
import { Row, Stack } from './layout';

interface TimesByDayProps {
  starts: readonly IsoInstant[];
  timeZone: string;
  renderTime(start: IsoInstant): ReactElement;
}

/** A few times, each under its date on the venue's clock. */
export function TimesByDay({
  starts,
  timeZone,
  renderTime,
}: TimesByDayProps): ReactElement[] {
  const today = localDateAt(useNow(), timeZone);
  const dateOf = (start: IsoInstant): LocalDate =>
    localDateAt(Date.parse(start), timeZone);

  return [...new Set(starts.map(dateOf))].map((date) => (
    <Stack key={date} gap="sm">
      <DualDate variant="caption" date={date} today={today} />
      <Row wrap>
        {starts.filter((start) => dateOf(start) === date).map(renderTime)}
      </Row>
    </Stack>
  ));
}
