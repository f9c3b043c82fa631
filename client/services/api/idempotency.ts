import { type Instant, MINUTE } from '@venue-booking/core';
import { getRandomBytes } from 'expo-crypto';

/** Long enough for any retry; later than this, the same press means a new action. */
const RETRY_WINDOW = 2 * MINUTE;

const unsettled = new Map<string, { key: string; lastSent: Instant }>();

// Not randomUUID, which a browser withholds from a page served over plain HTTP.
const newKey = (): string =>
  Array.from(getRandomBytes(16), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** A double tap, or a retry after a lost reply, sends the same write under the same key. */
export function idempotencyKeyFor(write: string): string {
  const earlier = unsettled.get(write);
  const key =
    earlier && Date.now() - earlier.lastSent < RETRY_WINDOW
      ? earlier.key
      : newKey();
  unsettled.set(write, { key, lastSent: Date.now() });
  return key;
}

export function settle(write: string): void {
  unsettled.delete(write);
}
