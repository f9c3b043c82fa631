import {
  addDays,
  datesFrom,
  type LocalDate,
  periodsTouching,
  weekdayOf,
} from '@venue-booking/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DateStrip, type StripDay } from '@/components/calendar/date-strip';
import { MonthPicker } from '@/components/calendar/month-picker';
import { MonthsHeading } from '@/components/calendar/months-heading';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { useLanguage } from '@/hooks/use-language';
import { useAgendaDaysQuery } from '@/services/api/staff';
import { textLength } from '@/services/device/fonts';

import { useVenue } from '../use-venue';
import type { AgendaRange } from './agenda-range';

const WEEK = 7;

interface WeekPickerProps extends AgendaRange {
  value: LocalDate;
  onChange(date: LocalDate): void;
}

export function WeekPicker({
  value,
  first,
  today,
  last,
  onChange,
}: WeekPickerProps): ReactElement {
  const { t } = useLanguage();
  const venue = useVenue();
  const [pickingMonth, setPickingMonth] = useState(false);
  const from = addDays(value, -weekdayOf(value));
  const to = addDays(from, WEEK - 1);
  const { currentData: counts } = useAgendaDaysQuery({ from, count: WEEK });

  const days = datesFrom(from, WEEK).map((date, index): StripDay => {
    const count = counts?.items[index]?.bookings ?? 0;
    const closed = periodsTouching(venue, date).length === 0;
    return {
      date,
      count,
      isToday: date === today,
      unavailable: closed ? t('calendar.mark.closed') : undefined,
      disabled: date < first || date > last,
      note: count > 0 ? t('staff.agenda.bookings', { count }) : undefined,
    };
  });

  function handleTurn(weeks: number): void {
    const date = addDays(value, weeks * WEEK);
    onChange(date < first ? first : date > last ? last : date);
  }

  return (
    <View>
      <Row wrap gap="xs" justify="flex-end">
        <Row fill style={{ minWidth: textLength(128) }}>
          <MonthsHeading from={from} to={to} />
        </Row>
        <Row gap="xs">
          <IconButton
            icon="calendar"
            label={t('calendar.chooseDate')}
            onPress={() => setPickingMonth(true)}
          />
          <IconButton
            icon="chevron-left"
            label={t('staff.agenda.previousWeek')}
            disabled={from <= first}
            onPress={() => handleTurn(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('staff.agenda.nextWeek')}
            disabled={to >= last}
            onPress={() => handleTurn(1)}
          />
        </Row>
      </Row>
      <DateStrip days={days} value={value} onChange={onChange} />
      {pickingMonth && (
        <MonthPicker
          value={value}
          first={first}
          last={last}
          onPick={onChange}
          onClose={() => setPickingMonth(false)}
        />
      )}
    </View>
  );
}
