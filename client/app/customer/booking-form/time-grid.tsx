import {
  addDays,
  type DaySlots,
  type Instant,
  instantAt,
  minuteOfDayAt,
  type Slot,
} from '@venue-booking/core';
import {
  memo,
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';

import { DualDate } from '@/components/dual-date';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { TimeTile, TimeTiles } from '@/components/time-tile';
import { useLanguage } from '@/hooks/use-language';
import { colors } from '@/theme';

const PARTS_OF_DAY = [
  { part: 'night', fromHour: 0, toHour: 5 },
  { part: 'morning', fromHour: 5, toHour: 12 },
  { part: 'afternoon', fromHour: 12, toHour: 17 },
  { part: 'evening', fromHour: 17, toHour: 24 },
] as const;

function groupsOf({ slots, afterMidnight, timeZone }: DaySlots) {
  const hourOf = ({ start }: Slot): number =>
    minuteOfDayAt(Date.parse(start), timeZone) / 60;
  return [
    ...PARTS_OF_DAY.map(({ part, fromHour, toHour }) => ({
      part,
      slots: slots.filter(
        (slot) => hourOf(slot) >= fromHour && hourOf(slot) < toHour,
      ),
    })),
    { part: 'afterMidnight' as const, slots: afterMidnight },
  ].filter((group) => group.slots.length > 0);
}

interface TimeGridProps {
  day: DaySlots;
  chosen: Instant | undefined;
  onChoose(start: Instant): void;
}

/** A day's times by part of day, and then those after midnight under their own date. */
export const TimeGrid = memo(function TimeGrid({
  day,
  chosen,
  onChoose,
}: TimeGridProps): ReactElement {
  const { t, dates } = useLanguage();
  const groups = useMemo(() => groupsOf(day), [day]);

  // Tiles know their time only from midnight, so those that the next day shares do not render again.
  const midnight = instantAt(day.date, 0, day.timeZone);
  const shownMidnight = useRef(midnight);
  useLayoutEffect(() => void (shownMidnight.current = midnight));
  const handleChoose = useCallback(
    (sinceMidnight: number) => onChoose(shownMidnight.current + sinceMidnight),
    [onChoose],
  );

  return (
    <Stack gap="lg">
      {groups.map(({ part, slots }) => (
        <Stack key={part} gap="sm">
          <Stack gap="xs">
            <Text variant="label" color={colors.muted}>
              {t(`bookingForm.partOfDay.${part}`)}
            </Text>
            {part === 'afterMidnight' && (
              <DualDate variant="caption" date={addDays(day.date, 1)} />
            )}
          </Stack>
          <TimeTiles choice label={t(`bookingForm.partOfDay.${part}`)}>
            {slots.map((slot) => {
              const start = Date.parse(slot.start);
              return (
                <TimeTile
                  key={start - midnight}
                  time={dates.time(start, day.timeZone)}
                  value={start - midnight}
                  taken={!slot.available && start !== chosen}
                  selected={start === chosen}
                  onChoose={handleChoose}
                />
              );
            })}
          </TimeTiles>
        </Stack>
      ))}
    </Stack>
  );
});
