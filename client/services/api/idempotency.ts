import { type Instant, MINUTE } from '@venue-booking/core';
import { getRandomBytes } from 'expo-crypto';

/** Long enough for any retry; later than this, the same press means a new action. */
const RETRY_WINDOW = 2 * MINUTE;

const unsettled = new Map<
  string,
  { key: string; subject?: string; lastSent: Instant }
>();

// Not randomUUID, which a browser withholds from a page served over plain HTTP.
const newKey = (): string =>
  Array.from(getRandomBytes(16), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** What an address is about: `/queue`, `/bookings`, `/me/family`, `/staff/blocks`. */
const SUBJECT = /^(\/(me|staff|business))?\/[^/]+/;

interface Write {
  key: string;
  /** The server refused it, so the same press is a new try. */
  refused(): void;
  succeeded(): void;
}

/** A double tap, or a retry after a lost reply, sends the same write under the same key. */
export function beginWrite(request: { url: string }): Write {
  const id = JSON.stringify(request);
  const subject = SUBJECT.exec(request.url)?.[0];
  const now = Date.now();
  const earlier = unsettled.get(id);
  const key =
    earlier && now - earlier.lastSent < RETRY_WINDOW ? earlier.key : newKey();
  unsettled.set(id, { key, subject, lastSent: now });

  return {
    key,
    refused: () => void unsettled.delete(id),
    succeeded() {
      unsettled.delete(id);
      // This may have undone a write whose reply was lost, and doing that again is then no retry.
      for (const [otherId, other] of unsettled)
        if (other.subject === subject && other.lastSent < now)
          unsettled.delete(otherId);
    },
  };
}
