import { MINUTE, type Position, SECOND } from '@venue-booking/core';

/** Where the device is, or why that is not known. */
export type Fix = Position | 'denied' | 'unavailable';

export const FIX_TIMEOUT = 6 * SECOND;

/** A position this fresh is used without waiting for a new one. */
export const FIX_MAX_AGE = 2 * MINUTE;
