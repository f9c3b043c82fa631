import { DAY } from '@venue-booking/core';

import { findKey, saveKey } from '../models/idempotency-keys';
import { lockUser } from '../models/users';
import { type AsUser, type Runtime, transact, type Writing } from './context';
import { Refusal } from './refusal';

export const KEY_LIFETIME = DAY;

export interface Idempotency {
  key: string;
  /** Tells a repeat from another request under the same key. */
  fingerprint: string;
}

/**
 * The transaction of every signed-in write; it resolves to the answer's JSON. Holding the user's
 * row first keeps their limits true, and makes a simultaneous repeat wait for the first answer.
 */
export function writeAsUser(
  runtime: Runtime,
  userId: string,
  idempotency: Idempotency | null,
  work: (context: Writing & AsUser) => unknown,
): Promise<string> {
  return transact(runtime, async (writing) => {
    const { db, now } = writing;
    const madeAfter = now - KEY_LIFETIME;
    const [user, earlier] = await Promise.all([
      lockUser(db, { id: userId }),
      idempotency && findKey(db, { userId, key: idempotency.key, madeAfter }),
    ]);
    if (!user) throw new Refusal('unauthorized');
    const perform = async (): Promise<string> =>
      JSON.stringify((await work({ ...writing, user })) ?? null);
    if (!idempotency) return perform();

    const { key, fingerprint } = idempotency;
    if (earlier && earlier.fingerprint !== fingerprint)
      throw new Refusal('key_reused');
    if (earlier) return earlier.answer;

    const answer = await perform();
    saveKey(writing, { userId, key, fingerprint, answer, createdAt: now });
    return answer;
  });
}
