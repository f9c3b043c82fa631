import moment from 'moment-timezone';

import { dateOfDayNumber, dayNumberOf, type LocalDate } from './local-date';
import { DAY, type Instant, MINUTE, type Span } from './spans';

// Server and app both read moment-timezone's data, as each runtime's own is of a different age.
const zones = new Map<string, moment.MomentZone>();

function zoneNamed(name: string): moment.MomentZone {
  const zone = zones.get(name) ?? moment.tz.zone(name);
  if (!zone) throw new RangeError(`Unknown time zone: ${name}`);
  zones.set(name, zone);
  return zone;
}

export function timeZoneNames(): string[] {
  return moment.tz.names();
}

/** Minutes by which the zone's clocks are ahead of UTC. */
export function utcOffsetAt(instant: Instant, timeZone: string): number {
  return 0 - zoneNamed(timeZone).utcOffset(instant);
}

function wallClockAt(instant: Instant, timeZone: string): number {
  return instant + utcOffsetAt(instant, timeZone) * MINUTE;
}

export function localDateAt(instant: Instant, timeZone: string): LocalDate {
  return dateOfDayNumber(Math.floor(wallClockAt(instant, timeZone) / DAY));
}

export function minuteOfDayAt(instant: Instant, timeZone: string): number {
  return Math.floor((wallClockAt(instant, timeZone) % DAY) / MINUTE);
}

/**
 * When the zone's clocks show `minutes` past the midnight that begins `date`.
 * A time that a clock change skips moves forward; one that it repeats is the first.
 */
export function instantAt(
  date: LocalDate,
  minutes: number,
  timeZone: string,
): Instant {
  const wallClock = dayNumberOf(date) * DAY + minutes * MINUTE;
  return wallClock + zoneNamed(timeZone).parse(wallClock) * MINUTE;
}

export function spanOfDate(date: LocalDate, timeZone: string): Span {
  return {
    start: instantAt(date, 0, timeZone),
    end: instantAt(date, DAY / MINUTE, timeZone),
  };
}
