import {
  type DayAvailability,
  type DaySlots,
  type Instant,
  type LocalDate,
  localDateAt,
} from '@venue-booking/core';
import { useCallback, useEffect, useState } from 'react';

import { useAvailability } from '@/hooks/use-availability';
import {
  type ServiceAtVenue,
  usePrefetch,
  useSlotsQuery,
} from '@/services/api/venues';

/** How the form opens: on one time, on the first free time after one, or on the day of one. */
export type Opening = { at: Instant } | { after: Instant } | { near: Instant };

interface Choice {
  date?: LocalDate;
  start?: Instant;
  /** The server refused `start`, whatever the list of times still says. */
  refused?: boolean;
  seekAfter?: Instant;
  /** `date` is only a suggestion, to be dropped if it has no free time. */
  ifFree?: boolean;
}

const DAYS_FETCHED_AHEAD = 4;
/** Lets the tap be drawn first. */
const FETCH_AHEAD_AFTER_MS = 100;

function firstChoice(opening: Opening | undefined, timeZone: string): Choice {
  if (!opening) return {};
  if ('at' in opening)
    return { date: localDateAt(opening.at, timeZone), start: opening.at };
  return 'after' in opening
    ? { date: localDateAt(opening.after, timeZone), seekAfter: opening.after }
    : { date: localDateAt(opening.near, timeZone), ifFree: true };
}

function freeStartsOf(day: DaySlots | undefined): Instant[] {
  return [...(day?.slots ?? []), ...(day?.afterMidnight ?? [])]
    .filter(({ available }) => available)
    .map(({ start }) => Date.parse(start));
}

/** Fetches the days around the chosen one, so that tapping them shows their times at once. */
function useDaysAhead(
  { venueId, serviceId }: ServiceAtVenue,
  days: DayAvailability[] | undefined,
  date: LocalDate | undefined,
): void {
  const prefetch = usePrefetch('slots', { ifOlderThan: 15 });
  useEffect(() => {
    const open = days?.filter((day) => day.open || day.date === date) ?? [];
    const chosen = open.findIndex((day) => day.date === date);
    const around = open.slice(
      Math.max(0, chosen - 1),
      chosen + 1 + DAYS_FETCHED_AHEAD,
    );
    const timer = setTimeout(() => {
      for (const day of around)
        prefetch({ venueId, serviceId, date: day.date });
    }, FETCH_AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [prefetch, venueId, serviceId, days, date]);
}

/** The day and time chosen on the form, kept true to the times that the server lists. */
export function useTimeChoice(
  service: ServiceAtVenue,
  timeZone: string,
  opening: Opening | undefined,
  /** The customer's own request for this time must not read as someone else's. */
  inFlight: Instant | null,
) {
  const availability = useAvailability(service, timeZone);
  const { days, firstFree } = availability;
  const [choice, setChoice] = useState(() => firstChoice(opening, timeZone));

  // A link can name any day, and midnight can pass while the form is open.
  const listed = days?.some(
    (day) => day.date === choice.date && (!choice.ifFree || day.freeSlots > 0),
  );
  if (firstFree && !listed) setChoice({ date: firstFree });

  const date = listed ? choice.date : undefined;
  const slots = useSlotsQuery(
    { ...service, date: date ?? '' },
    { skip: !date },
  );
  useDaysAhead(service, days, date);

  const freeStarts = freeStartsOf(slots.currentData);
  const freeDays = days?.filter((day) => day.freeSlots > 0) ?? [];
  const laterFreeDay = freeDays.find((day) => date && day.date > date)?.date;

  const { seekAfter } = choice;
  if (seekAfter !== undefined && slots.currentData && !slots.isFetching) {
    const start = freeStarts.find((free) => free > seekAfter);
    setChoice(
      start === undefined && laterFreeDay
        ? { date: laterFreeDay, seekAfter }
        : { date, start },
    );
  }

  const lost =
    choice.start !== undefined &&
    choice.start !== inFlight &&
    (choice.refused ||
      (slots.currentData && !freeStarts.includes(choice.start)));

  return {
    availability,
    slots,
    date,
    freeStarts,
    otherFreeDay:
      laterFreeDay ?? freeDays.find((day) => day.date !== date)?.date,
    start: lost ? undefined : choice.start,
    /** The time that was chosen and can no longer be had. */
    lostStart: lost ? choice.start : undefined,
    chooseDay: useCallback(
      (day: LocalDate) =>
        setChoice((old) => (old.date === day ? old : { date: day })),
      [],
    ),
    chooseTime: useCallback(
      (start: Instant) => setChoice((old) => ({ date: old.date, start })),
      [],
    ),
    markRefused: (start: Instant): void =>
      setChoice((old) =>
        old.start === start ? { ...old, refused: true } : old,
      ),
  };
}

export type TimeChoice = ReturnType<typeof useTimeChoice>;
