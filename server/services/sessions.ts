import { DAY, HOUR } from '@venue-booking/core';

import {
  deleteSession,
  findSession,
  insertSession,
  liveSessionsAmong,
  touchSession,
} from '../models/sessions';
import type { UserRow } from '../models/users';
import type { AsUser, Context, Writing } from './context';
import { digest, randomText } from './secrets';

export const SESSION_LIFETIME = 90 * DAY;

/** A use is recorded at most this often, so that reading seldom writes. */
const USE_PRECISION = HOUR;
const TOKEN_LENGTH = 43;

export async function startSession(
  { db, now }: Writing,
  userId: string,
): Promise<string> {
  const token = randomText(TOKEN_LENGTH);
  await insertSession(db, {
    tokenHash: digest(token),
    userId,
    lastUsedAt: now,
  });
  return token;
}

/** Whose session the token is, if it is still live. */
export async function authenticate(
  { db, now }: Context,
  token: string,
): Promise<UserRow | null> {
  const tokenHash = digest(token);
  const session = await findSession(db, {
    tokenHash,
    usedAfter: now - SESSION_LIFETIME,
  });
  if (session && now - session.lastUsedAt >= USE_PRECISION)
    await touchSession(db, tokenHash, now);
  return session ?? null;
}

export async function signOut(
  { db, user, emit }: Writing & AsUser,
  token: string,
): Promise<void> {
  await deleteSession(db, digest(token));
  emit({ name: 'sessionsEnded', to: [user.id] });
}

/** The token of an `Authorization` header; empty when there is none. */
export function bearerToken(header = ''): string {
  return /^Bearer +(\S+)$/i.exec(header)?.[1] ?? '';
}

/** Which of these sessions have not ended. Asking does not count as a use. */
export async function stillLive(
  { db, now }: Context,
  tokenHashes: string[],
): Promise<Set<string>> {
  const live = await liveSessionsAmong(db, {
    tokenHashes: JSON.stringify(tokenHashes),
    usedAfter: now - SESSION_LIFETIME,
  });
  return new Set(live.map(({ tokenHash }) => tokenHash));
}
