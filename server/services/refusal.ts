import {
  type ApiError,
  type ErrorCode,
  ERRORS,
  type FieldErrors,
} from '@venue-booking/core';

/** Thrown to answer with one of the API's errors. It undoes the transaction that it leaves. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ApiError;

  constructor(code: ErrorCode, details?: Omit<ApiError, 'code' | 'message'>) {
    const [status, message] = ERRORS[code];
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function invalidInput(fields: FieldErrors): Refusal {
  return new Refusal('invalid_input', { fields });
}

export function rateLimited(waitMs: number): Refusal {
  return new Refusal('rate_limited', {
    retryAfterSec: Math.max(1, Math.ceil(waitMs / 1000)),
  });
}

export function found<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new Refusal('not_found');
  return value;
}
