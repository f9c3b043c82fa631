/** Every refusal that the API gives, with its HTTP status and English message. */
export const ERRORS = {
  invalid_input: [400, 'Some fields are not valid'],
  invalid_code: [400, 'The code is wrong, used, expired or out of tries'],
  unauthorized: [401, 'Sign in to continue'],
  forbidden: [403, 'This account may not do that'],
  not_found: [404, 'Not found'],
  slot_taken: [409, 'slot taken'],
  wrong_state: [409, 'That is not possible in the current state'],
  too_late: [409, 'It is too late for that'],
  too_early: [409, 'It is too early for that'],
  pending_limit: [409, 'Too many requests are waiting for an answer'],
  pending_at_venue: [
    409,
    'This person already has a request waiting at this venue',
  ],
  already_reviewed: [409, 'This booking already has a review'],
  already_queued: [409, 'You already hold a number here'],
  queue_closed: [409, 'The queue is closed'],
  ticket_wrong_day: [409, 'This ticket is for another day'],
  ticket_used: [409, 'This ticket has already been used'],
  limit_reached: [409, 'No more of these can be added'],
  too_large: [413, 'The request is too large'],
  not_a_slot: [422, 'That time cannot be booked'],
  ticket_not_valid: [422, 'Ticket not valid here'],
  key_reused: [422, 'This Idempotency-Key was used for another request'],
  rate_limited: [429, 'Too many requests; try again shortly'],
  internal: [500, 'Something went wrong on our side'],
  sms_failed: [503, 'The text message could not be sent'],
  unavailable: [503, 'The service is unavailable; try again shortly'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

/** Why one field was refused. */
export type FieldCode =
  | 'required'
  | 'invalid'
  | 'too_short'
  | 'too_long'
  | 'too_small'
  | 'too_big'
  | 'not_allowed'
  | 'shifts_overlap'
  | 'ends_before_start'
  | 'invalid_phone'
  | 'unsupported_country'
  | 'ambiguous_amount'
  | 'too_many_decimals'
  | 'invalid_time'
  | 'ambiguous_time'
  | 'invalid_position'
  | 'ambiguous_position'
  | 'link_without_position'
  | 'unsupported_image'
  | 'damaged_image';

/** Keyed by the field's dotted path, as in `services.0.priceMinor`. */
export type FieldErrors = Record<string, FieldCode>;

export interface ApiError {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
  /** With `pending_limit` and `pending_at_venue`: the requests that are in the way. */
  bookingIds?: string[];
  /** With `rate_limited`: the `Retry-After` header's value. */
  retryAfterSec?: number;
}
