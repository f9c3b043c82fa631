import type { DayAvailability, LocalDate } from '@venue-booking/core';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/hooks/use-language';

import { Button } from '../button';
import { Row } from '../layout';
import { DateStrip, type StripDay } from './date-strip';
import { markOf } from './day-mark';
import { MonthPicker } from './month-picker';
import { MonthsHeading } from './months-heading';

interface DayPickerProps {
  /** The booking window, from the venue's today. */
  days: readonly DayAvailability[];
  value: LocalDate;
  /** Keep its identity stable, or every tile renders again. */
  onChange(date: LocalDate): void;
}

/** Chooses a day to book: the strip, under the names of its months, with the month picker a tap away. */
export const DayPicker = memo(function DayPicker({
  days,
  value,
  onChange,
}: DayPickerProps): ReactElement {
  const { t } = useLanguage();
  const [from, setFrom] = useState(value);
  const [to, setTo] = useState(value);
  const [pickingMonth, setPickingMonth] = useState(false);

  const today = days[0]?.date ?? value;
  const marks = useMemo(
    () => new Map(days.map((day) => [day.date, markOf(day, today)])),
    [days, today],
  );
  const tiles = useMemo(
    () =>
      [...marks].map(([date, mark]): StripDay => ({
        date,
        isToday: date === today,
        unavailable: mark === 'free' ? undefined : t(`calendar.mark.${mark}`),
        disabled: mark === 'closed',
      })),
    [marks, today, t],
  );

  return (
    <View>
      <Row wrap>
        <MonthsHeading from={from} to={to} />
        <Button
          variant="tinted"
          size="small"
          icon="calendar"
          label={t('calendar.wholeMonth')}
          onPress={() => setPickingMonth(true)}
        />
      </Row>
      <DateStrip
        days={tiles}
        value={value}
        onChange={onChange}
        onVisibleChange={(first, last) => {
          setFrom(first);
          setTo(last);
        }}
      />
      {pickingMonth && (
        <MonthPicker
          value={value}
          first={today}
          last={days.at(-1)?.date ?? value}
          marks={marks}
          onPick={onChange}
          onClose={() => setPickingMonth(false)}
        />
      )}
    </View>
  );
});
