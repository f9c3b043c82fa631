import {
  addDays,
  CALENDARS,
  datesOfMonth,
  monthStart,
} from '@venue-booking/core';
import { type ReactElement, useState } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { calendarChosen } from '@/services/store/settings';

import { Dialog } from '../dialog';
import { IconButton } from '../icon-button';
import { Row, Stack } from '../layout';
import { SegmentedControl } from '../segmented-control';
import { MonthGrid, type MonthGridProps } from './month-grid';
import { MonthLegend } from './month-legend';
import { MonthsHeading } from './months-heading';

interface MonthPickerProps extends Omit<MonthGridProps, 'calendar' | 'month'> {
  onClose(): void;
}

/** A dialog that pages by Gregorian or by Hijri month, and remembers which. It closes on a pick. */
export function MonthPicker({
  onPick,
  onClose,
  ...grid
}: MonthPickerProps): ReactElement {
  const { t } = useLanguage();
  const dispatch = useAppDispatch();
  const calendar = useAppSelector((state) => state.settings.calendar);
  const [shown, setShown] = useState(grid.value);

  const month = datesOfMonth(calendar, shown);
  const from = monthStart(calendar, shown);
  const to = addDays(from, month.length - 1);

  function handleTurn(months: number): void {
    const start = monthStart(calendar, shown, months);
    // Staying in range keeps a switch of calendar from landing on a month with nothing to choose.
    setShown(start < grid.first ? grid.first : start);
  }

  return (
    <Dialog title={t('calendar.chooseDate')} onClose={onClose}>
      <SegmentedControl
        choices={CALENDARS.map((value) => ({
          value,
          label: t(`calendar.name.${value}`),
        }))}
        value={calendar}
        onChange={(chosen) => dispatch(calendarChosen(chosen))}
      />
      <Stack gap="sm">
        <Row gap="xs">
          <IconButton
            tinted
            icon="chevron-left"
            label={t('calendar.previousMonth')}
            disabled={from <= grid.first}
            onPress={() => handleTurn(-1)}
          />
          <MonthsHeading
            calendar={calendar}
            from={from}
            to={to}
            align="center"
          />
          <IconButton
            tinted
            icon="chevron-right"
            label={t('calendar.nextMonth')}
            disabled={to >= grid.last}
            onPress={() => handleTurn(1)}
          />
        </Row>
        <MonthGrid
          {...grid}
          calendar={calendar}
          month={month}
          onPick={(date) => {
            onPick(date);
            onClose();
          }}
        />
        <MonthLegend month={month} showMarks={grid.marks !== undefined} />
      </Stack>
    </Dialog>
  );
}
