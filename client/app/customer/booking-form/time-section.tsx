import { type DaySlots, nearestStarts } from '@venue-booking/core';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { DayPicker } from '@/components/calendar/day-picker';
import { IconRow } from '@/components/icon-row';
import { Stack } from '@/components/layout';
import { Notice } from '@/components/notice';
import { QueryFallback } from '@/components/query-fallback';
import { Text } from '@/components/text';
import { TimeTile, TimeTiles } from '@/components/time-tile';
import { useLanguage } from '@/hooks/use-language';
import { colors, tones } from '@/theme';

import { TimeGrid } from './time-grid';
import type { TimeChoice } from './use-time-choice';

const NEAREST_SHOWN = 4;

interface TimeSectionProps {
  time: TimeChoice;
  /** Send was pressed with no time chosen. */
  missing: boolean;
}

export function TimeSection({ time, missing }: TimeSectionProps): ReactElement {
  const { days, query } = time.availability;
  if (!days || !time.date)
    return <QueryFallback query={query} heights={[44, 112, 148]} />;

  const day = time.slots.currentData;
  return (
    <Stack gap="lg">
      <DayPicker days={days} value={time.date} onChange={time.chooseDay} />
      {day ? (
        <>
          <Guidance time={time} day={day} missing={missing} />
          <ZoneNote day={day} />
          <TimeGrid day={day} chosen={time.start} onChoose={time.chooseTime} />
        </>
      ) : (
        <QueryFallback query={time.slots} heights={[72, 124, 72]} />
      )}
    </Stack>
  );
}

/** Says why no time is chosen, when that needs saying, and points to the nearest way on. */
function Guidance({
  time: { lostStart, freeStarts, otherFreeDay, chooseDay, chooseTime, start },
  day: { timeZone },
  missing,
}: TimeSectionProps & { day: DaySlots }): ReactElement | null {
  const { t, dates } = useLanguage();
  const toFreeDay = otherFreeDay && (
    <Button
      variant="outline"
      size="small"
      label={t('bookingForm.nextFreeDay')}
      onPress={() => chooseDay(otherFreeDay)}
    />
  );

  if (lostStart !== undefined) {
    const nearest = nearestStarts(freeStarts, lostStart, NEAREST_SHOWN);
    const label = t('bookingForm.nearestTimes');
    return (
      <Notice
        tone="danger"
        message={t('bookingForm.timeLost', {
          time: dates.time(lostStart, timeZone),
        })}
      >
        {nearest.length > 0 ? (
          <>
            <Text variant="caption" color={tones.danger.color}>
              {label}
            </Text>
            <TimeTiles label={label}>
              {nearest.map((free) => (
                <TimeTile
                  key={free}
                  time={dates.time(free, timeZone)}
                  value={free}
                  onChoose={chooseTime}
                />
              ))}
            </TimeTiles>
          </>
        ) : (
          toFreeDay
        )}
      </Notice>
    );
  }

  if (start !== undefined) return null;
  if (freeStarts.length === 0) {
    return (
      <Notice
        tone="neutral"
        message={t(
          otherFreeDay ? 'bookingForm.noFreeTimes' : 'bookingForm.nothingFree',
        )}
      >
        {toFreeDay}
      </Notice>
    );
  }
  return missing ? (
    <Notice tone="danger" message={t('bookingForm.timeNeeded')} />
  ) : null;
}

function ZoneNote({ day }: { day: DaySlots }): ReactElement | null {
  const { dates } = useLanguage();
  const first = day.slots[0] ?? day.afterMidnight[0];
  const note = first && dates.zoneNote(first.start, day.timeZone);
  return note ? (
    <IconRow icon="globe">
      <Text color={colors.muted}>{note}</Text>
    </IconRow>
  ) : null;
}
