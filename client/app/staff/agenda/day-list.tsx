import {
  addDays,
  type Agenda,
  type Instant,
  periodsTouching,
  spanOfDate,
} from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { DualDate } from '@/components/dual-date';
import { EmptyState } from '@/components/empty-state';
import { IconRow } from '@/components/icon-row';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';

import { useVenue } from '../use-venue';
import type { Entry } from './entries';
import { EntryRow } from './entry-row';

const FOLD_FROM = 3;

/** It has ended, and nothing is left to mark on it. */
function isOver(entry: Entry, now: Instant): boolean {
  return (
    entry.end <= now &&
    (entry.kind !== 'booking' || entry.booking.status !== 'confirmed')
  );
}

interface DayListProps {
  agenda: Agenda;
  entries: readonly Entry[];
  onOpen(entry: Entry): void;
}

/** A day's rows. Those after midnight follow their evening, under their own date. */
export function DayList({
  agenda,
  entries,
  onOpen,
}: DayListProps): ReactElement {
  const { t } = useLanguage();
  const venue = useVenue();
  const midnight = spanOfDate(agenda.date, venue.timeZone).end;
  const now = useNow();
  const [unfolded, setUnfolded] = useState(false);
  // Late in a busy day, what comes next should not be a long scroll away.
  const over = entries.filter((entry) => isOver(entry, now));
  const folded =
    !unfolded && now < midnight && over.length >= FOLD_FROM ? over : [];
  const early = entries.filter(
    (entry) => entry.start < midnight && !folded.includes(entry),
  );
  const late = entries.filter(({ start }) => start >= midnight);

  if (entries.length === 0) {
    const closed = periodsTouching(venue, agenda.date).length === 0;
    return (
      <EmptyState
        icon="calendar"
        title={t(closed ? 'staff.agenda.closed' : 'staff.agenda.empty')}
      />
    );
  }

  const renderRow = (entry: Entry): ReactElement => (
    <EntryRow key={entry.key} entry={entry} onPress={() => onOpen(entry)} />
  );
  return (
    <Stack gap="lg">
      <Stack gap="sm">
        {folded.length > 0 && (
          <Button
            size="small"
            variant="outline"
            icon="chevron-down"
            label={t('staff.agenda.showEarlier', { total: folded.length })}
            onPress={() => setUnfolded(true)}
          />
        )}
        {early.map(renderRow)}
      </Stack>
      {late.length > 0 && (
        <Stack
          gap="sm"
          role="group"
          aria-label={t('staff.agenda.afterMidnight')}
        >
          <IconRow icon="moon">
            <Text variant="label" role="heading" aria-level={2}>
              {t('staff.agenda.afterMidnight')}
            </Text>
            <DualDate variant="caption" date={addDays(agenda.date, 1)} />
          </IconRow>
          {late.map(renderRow)}
        </Stack>
      )}
    </Stack>
  );
}
