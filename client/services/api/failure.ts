import { type ApiError, type ErrorCode, ERRORS } from '@venue-booking/core';

/** Why a call did not succeed: the server's refusal, or no answer at all. */
export interface Failure extends Omit<ApiError, 'code' | 'message'> {
  code: ErrorCode | 'unreachable' | 'timeout';
}

function isKnown(code: unknown): boolean {
  return (
    typeof code === 'string' &&
    (code in ERRORS || code === 'unreachable' || code === 'timeout')
  );
}

/** Reads any error as a `Failure`, a proxy's error page and a newer server's code included. */
export function failureOf(error: unknown): Failure {
  return isKnown((error as Partial<Failure> | null | undefined)?.code)
    ? (error as Failure)
    : { code: 'unavailable' };
}

/** After these, the server may or may not have done the work. */
export function isInconclusive({ code }: Failure): boolean {
  return (
    code === 'unreachable' ||
    code === 'timeout' ||
    code === 'unavailable' ||
    code === 'internal'
  );
}
