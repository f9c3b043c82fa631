import * as v from 'valibot';

import { LIMITS } from '../limits';
import { cleanText, countCharacters } from '../text/characters';
import { cleanFigure } from '../text/digits';
import { FIRST_SUPPORTED_DATE, LAST_SUPPORTED_DATE } from '../time/hijri';
import { isRealDate } from '../time/local-date';

/** Room for the longest emoji, but not for marks piled on one letter without end. */
const CODE_UNITS_PER_CHARACTER = 16;

export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** Anything made of digits: a phone number, a code, a date. */
export const figure = v.pipe(
  v.string(),
  v.maxLength(64),
  v.transform(cleanFigure),
);

function text(maxCharacters: number) {
  return v.pipe(
    v.string(),
    v.maxLength(maxCharacters * CODE_UNITS_PER_CHARACTER),
    v.transform(cleanText),
    v.check((value) => countCharacters(value) <= maxCharacters, 'too_long'),
  );
}

/** One line that must say something. */
export function line(maxCharacters: number) {
  return v.pipe(
    text(maxCharacters),
    v.transform((value) => value.replace(/\s+/g, ' ')),
    v.check((value) => /[^\s\p{Cf}]/u.test(value), 'required'),
  );
}

/** Text that may be left blank, which reads as null. */
export function blankableText(maxCharacters: number) {
  return v.nullable(
    v.pipe(
      text(maxCharacters),
      v.transform((value) => value || null),
    ),
  );
}

export function optionalText(maxCharacters: number) {
  return v.optional(blankableText(maxCharacters), null);
}

function readNumber(value: number | string): number {
  if (typeof value === 'number') return value;
  const digits = cleanFigure(value).replace('٫', '.');
  return /^-?\d+(\.\d+)?(e-\d+)?$/.test(digits) ? Number(digits) : NaN;
}

/** A number, or a string that spells one in any digits. */
function decimal(min: number, max: number) {
  return v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.nonEmpty())]),
    v.transform(readNumber),
    v.number(),
    v.minValue(min),
    v.maxValue(max),
  );
}

export function wholeNumber(min: number, max: number) {
  return v.pipe(decimal(min, max), v.integer());
}

export const latitude = decimal(-90, 90);
export const longitude = decimal(-180, 180);

export const localDate = v.pipe(
  figure,
  v.check(isRealDate),
  v.minValue(FIRST_SUPPORTED_DATE),
  v.maxValue(LAST_SUPPORTED_DATE),
);

/** `9:00` reads as `09:00`, and `24:00` as midnight. */
export const clockTime = v.pipe(
  figure,
  v.regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/),
  v.transform((time) => (time === '24:00' ? '00:00' : time.padStart(5, '0'))),
);

/** ISO 8601 with any offset, read as an `Instant`. */
export const instant = v.pipe(
  figure,
  v.regex(
    /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d(:?\d\d)?)$/,
  ),
  // Date.parse would roll 30 February over into March.
  v.check((timestamp) => isRealDate(timestamp.slice(0, 10))),
  // Nor does it read an offset of hours alone.
  v.transform((timestamp) =>
    Date.parse(timestamp.replace(/[+-]\d\d$/, '$&:00')),
  ),
  v.number(),
);

export const pageFields = {
  cursor: v.optional(v.pipe(v.string(), v.regex(/^[\w.~-]{1,200}$/))),
  limit: v.optional(wholeNumber(1, LIMITS.largestPage), LIMITS.defaultPage),
};

export const pageQuery = v.object(pageFields);
