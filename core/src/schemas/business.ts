import * as v from 'valibot';

import { LIMITS } from '../limits';
import { CURRENCIES } from '../money';
import { timeZoneNames } from '../time/zones';
import { shiftsOverlap } from '../venue/hours';
import { CATEGORIES } from '../vocabulary';
import { phone } from './accounts';
import {
  blankableText,
  clockTime,
  figure,
  latitude,
  line,
  localDate,
  longitude,
  wholeNumber,
} from './fields';

const name = v.object({
  ar: line(LIMITS.venueName),
  en: line(LIMITS.venueName),
});

const timeZone = v.pipe(
  v.string(),
  v.transform(
    (typed) =>
      timeZoneNames().find(
        (zone) => zone.toLowerCase() === typed.trim().toLowerCase(),
      ) ?? false,
  ),
  v.string(),
);

export const weeklyHours = v.pipe(
  v.array(
    v.object({ day: wholeNumber(0, 6), open: clockTime, close: clockTime }),
  ),
  v.maxLength(LIMITS.shiftsPerWeek),
  v.check((shifts) => !shiftsOverlap(shifts), 'shifts_overlap'),
);

const hijriMonthAndDay = v.pipe(
  figure,
  v.regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|30)$/),
);

export const specialHours = v.pipe(
  v.variant('calendar', [
    v.object({
      calendar: v.literal('hijri'),
      from: hijriMonthAndDay,
      to: hijriMonthAndDay,
      hours: weeklyHours,
    }),
    v.object({
      calendar: v.literal('gregorian'),
      from: localDate,
      to: localDate,
      hours: weeklyHours,
    }),
  ]),
  // A Hijri range may wrap around the end of the year.
  v.forward(
    v.check(
      ({ calendar, from, to }) => calendar === 'hijri' || from <= to,
      'ends_before_start',
    ),
    ['to'],
  ),
);

export const newService = v.object({
  name,
  priceMinor: wholeNumber(0, LIMITS.priceMinor),
  currency: v.pipe(
    v.string(),
    v.trim(),
    v.toUpperCase(),
    v.picklist(CURRENCIES),
  ),
  durationMin: wholeNumber(LIMITS.shortestServiceMin, LIMITS.longestServiceMin),
  capacityPerSlot: wholeNumber(1, LIMITS.capacity),
});

export const serviceChange = v.partial(newService);

const venueFields = v.object({
  name,
  category: v.picklist(CATEGORIES),
  phone: v.nullable(phone),
  address: line(LIMITS.address),
  addressAr: blankableText(LIMITS.address),
  lat: latitude,
  lng: longitude,
  timeZone,
  acceptsQueue: v.boolean(),
  maxConcurrent: v.nullable(wholeNumber(1, LIMITS.capacity)),
  hours: weeklyHours,
  specialHours: v.pipe(v.array(specialHours), v.maxLength(LIMITS.specialHours)),
});

const { entries } = venueFields;

export const newVenue = v.object({
  ...entries,
  phone: v.optional(entries.phone, null),
  addressAr: v.optional(entries.addressAr, null),
  acceptsQueue: v.optional(entries.acceptsQueue, false),
  maxConcurrent: v.optional(entries.maxConcurrent, null),
  specialHours: v.optional(entries.specialHours, []),
  services: v.pipe(
    v.array(newService),
    v.nonEmpty(),
    v.maxLength(LIMITS.services),
  ),
});

export type NewVenue = v.InferOutput<typeof newVenue>;

export const venueChange = v.partial(
  v.object({ ...entries, paused: v.boolean(), active: v.boolean() }),
);

export const newInvitation = v.object({ phone });
