import {
  addDays,
  datesFrom,
  daysBetween,
  type LocalDate,
  occasionOn,
  shiftsOn,
  type SpecialRun,
  type Venue,
  weekdayOf,
} from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { DualDate } from '@/components/dual-date';
import { Divider, Row, Stack } from '@/components/layout';
import { DayHours, WeekHours } from '@/components/opening-hours';
import { Tag } from '@/components/tag';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';

interface HoursTabProps {
  venue: Venue;
  today: LocalDate;
  specialRuns: readonly SpecialRun[];
}

export function HoursTab({
  venue,
  today,
  specialRuns,
}: HoursTabProps): ReactElement {
  const { t, dates } = useLanguage();
  const zoneNote = dates.zoneNote(useNow(), venue.timeZone);
  const usualToday = specialRuns[0]?.from !== today;

  return (
    <Stack>
      <Card variant="grey">
        <Row wrap align="flex-start">
          <Text variant="cardTitle" role="heading" aria-level={2}>
            {t('calendar.today')}
          </Text>
          <DayHours bold shifts={shiftsOn(venue, today)} />
        </Row>
        <DualDate variant="caption" date={today} />
        {zoneNote && <Text variant="caption">{zoneNote}</Text>}
      </Card>
      {specialRuns.map((run) => (
        <SpecialRunCard key={run.from} run={run} today={today} />
      ))}
      <Card variant="grey">
        <Text variant="cardTitle" role="heading" aria-level={2}>
          {t('venue.usualHours')}
        </Text>
        <WeekHours
          shifts={venue.hours}
          today={usualToday ? today : undefined}
        />
      </Card>
    </Stack>
  );
}

function SpecialRunCard({
  run: { special, from, to },
  today,
}: {
  run: SpecialRun;
  today: LocalDate;
}): ReactElement {
  const { t } = useLanguage();
  const length = daysBetween(from, to) + 1;
  // The middle date names the run, so that an Eid closure may start a day early.
  const occasion = occasionOn(addDays(from, Math.floor(length / 2)));

  return (
    <Card variant="grey">
      <Row wrap justify="space-between">
        <Text variant="cardTitle" role="heading" aria-level={2}>
          {special.calendar === 'hijri' && occasion
            ? t(`calendar.occasion.${occasion}`)
            : t('venue.specialHours')}
        </Text>
        <Tag
          tone="warning"
          label={t(from === today ? 'venue.inForce' : 'venue.comingSoon')}
        />
      </Row>
      <DualDate date={from} until={to} />
      <Divider />
      <WeekHours
        shifts={special.hours}
        days={length < 7 ? datesFrom(from, length).map(weekdayOf) : undefined}
      />
    </Card>
  );
}
