import * as v from 'valibot';

import { LIMITS } from '../limits';
import { DAY } from '../time/spans';
import { BOOKING_STATUSES, type BookingStatus } from '../vocabulary';
import {
  id,
  instant,
  line,
  localDate,
  optionalText,
  pageFields,
} from './fields';
import { dateRangeFields } from './venues';

const anyStatus = `(${BOOKING_STATUSES.join('|')})`;

export const staffBookingsQuery = v.object({
  /** One status, or several with commas between. */
  status: v.optional(
    v.pipe(
      v.string(),
      v.regex(new RegExp(`^${anyStatus}(,${anyStatus}){0,7}$`)),
      v.transform((statuses) => statuses.split(',') as BookingStatus[]),
    ),
  ),
  date: v.optional(localDate),
  ...pageFields,
});

export const agendaQuery = v.object({ date: localDate });
export const agendaDaysQuery = v.object(dateRangeFields);

/** The proposal that was on staff's screen, or null for none. Given, it keeps them from undoing a colleague's unseen. */
const seenProposal = v.optional(v.nullable(instant));

export const decline = v.object({
  reason: optionalText(LIMITS.reason),
  seenProposal,
});
export const proposal = v.object({ start: instant, seenProposal });
export const staffCancellation = v.object({ reason: line(LIMITS.reason) });

export const newBlock = v.pipe(
  v.object({
    start: instant,
    end: instant,
    serviceId: v.nullish(id, null),
    label: optionalText(LIMITS.blockLabel),
  }),
  v.forward(
    v.check(({ start, end }) => start < end, 'ends_before_start'),
    ['end'],
  ),
  v.forward(
    v.check(
      ({ start, end }) => end - start <= LIMITS.longestBlockDays * DAY,
      'too_big',
    ),
    ['end'],
  ),
);

/** A QR code holds at most 7,089 characters. */
export const scan = v.object({
  payload: v.pipe(v.string(), v.maxLength(7089)),
});
