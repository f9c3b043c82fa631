import { toAsciiDigits } from '../text/digits';
import { searchText } from '../text/search';
import { type ClockTime, clockTimeOf } from '../time/local-date';

const HALF_DAY = 12 * 60;

const FIGURE = /^(\d{1,2})(?:[:.,٫،]?([0-5]\d))?(?::00)?$/;
const BEFORE_NOON = /^(am?|ص|صباحا?|فجرا?)$/;
const AFTER_NOON = /^(pm?|م|مساا?|عصرا?|ظهرا?)$/;
const AT_NIGHT = /^ليلا?$/;

interface TypedTime {
  minutes: number;
  /** Written as on a 12-hour clock, yet without saying which half of the day. */
  bare: boolean;
}

function readTime(typed: string): TypedTime | null {
  const [, before = '', figure = '', after = ''] =
    /^([^\d-]*)(\d(?:.{0,8}\d)?)(\D*)$/.exec(
      toAsciiDigits(typed).replace(/\p{Cf}/gu, ''),
    ) ?? [];
  const [, hours, minutes = '0'] = FIGURE.exec(figure.replace(/ /g, '')) ?? [];
  if (hours === undefined) return null;

  const hour = Number(hours);
  const onDial = hour >= 1 && hour <= 12;
  const total = hour * 60 + Number(minutes);
  if (total > 2 * HALF_DAY) return null;

  const word = searchText(before + after).replace(/ /g, '');
  if (!word)
    return {
      minutes: total % (2 * HALF_DAY),
      bare: onDial && !/^0|^\d\d:/.test(figure),
    };

  const night = AT_NIGHT.test(word);
  if (AFTER_NOON.test(word) || (night && hour % 12 >= 6))
    return hour === 0 || hour === 24
      ? null
      : { minutes: (total % HALF_DAY) + HALF_DAY, bare: false };
  if ((BEFORE_NOON.test(word) || night) && hour <= 12)
    return { minutes: total % HALF_DAY, bare: false };
  return null;
}

export interface TypedShift {
  open: string;
  close: string;
}

export type TimeReading =
  | { time: ClockTime }
  | { problem: 'required' | 'invalid_time' | 'ambiguous_time' };

function reading(typed: string, time: TypedTime | null): TimeReading {
  if (time) return { time: clockTimeOf(time.minutes) };
  return { problem: typed.trim() ? 'invalid_time' : 'required' };
}

/** Reads times such as "9", "930", "9:30 pm" and "٩:٣٠ م". */
export function parseShiftTimes(
  shift: TypedShift,
): Record<keyof TypedShift, TimeReading> {
  const open = readTime(shift.open);
  const close = readTime(shift.close);
  // "9 to 5" may end that afternoon or the next morning; "20:00 to 2" can only end at night.
  const ambiguous =
    open &&
    close?.bare &&
    close.minutes <= open.minutes &&
    close.minutes + HALF_DAY > open.minutes;

  return {
    open: reading(shift.open, open),
    close: ambiguous
      ? { problem: 'ambiguous_time' }
      : reading(shift.close, close),
  };
}
