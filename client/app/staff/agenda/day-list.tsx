import {
  addDays,
  type Agenda,
  periodsTouching,
  spanOfDate,
} from '@venue-booking/core';
import type { ReactElement } from 'react';

import { DualDate } from '@/components/dual-date';
import { EmptyState } from '@/components/empty-state';
import { IconRow } from '@/components/icon-row';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';

import { useVenue } from '../use-venue';
import type { Entry } from './entries';
import { EntryRow } from './entry-row';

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
        {entries.filter(({ start }) => start < midnight).map(renderRow)}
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
