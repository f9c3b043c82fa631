import { randomInt } from 'node:crypto';

import {
  type CodeSent,
  DAY,
  HOUR,
  LIMITS,
  type Locale,
  MINUTE,
  SECOND,
  type SignedIn,
} from '@venue-booking/core';

import {
  type Allowance,
  markCodeFailed,
  recordAttempt,
  waitFor,
} from '../models/attempts';
import { advanceCounter } from '../models/counters';
import { deleteCode, saveCode, spendTry } from '../models/sign-in-codes';
import { findOrCreateUser } from '../models/users';
import { type Context, transact, type Writing } from './context';
import { readAccountPhone } from './phones';
import { userView } from './profile';
import { rateLimited, Refusal } from './refusal';
import { digest } from './secrets';
import { startSession } from './sessions';
import { codeText } from './texts';

const CODE_LIFETIME = 5 * MINUTE;
const TRIES_PER_CODE = 5;
const RESEND_DELAY = 30 * SECOND;
const DEFAULT_LOCALE = 'ar';

interface Caller {
  phoneHash: string;
  address: string;
}

// prettier-ignore
const sendAllowances = ({ phoneHash, address }: Caller, dailyLimit: number): Allowance[] => [
  { most: 1,          window: RESEND_DELAY, kinds: ['code_sent'],                by: { phoneHash } },
  { most: 5,          window: 10 * MINUTE,  kinds: ['code_sent'],                by: { phoneHash } },
  { most: 100,        window: HOUR,         kinds: ['code_sent', 'code_failed'], by: { address } },
  { most: dailyLimit, window: DAY,          kinds: ['code_sent'],                by: {} },
];

// prettier-ignore
const guessAllowances = ({ phoneHash, address }: Caller): Allowance[] => [
  { most: 20,  window: HOUR, kinds: ['wrong_code'], by: { phoneHash, address } },
  { most: 100, window: HOUR, kinds: ['wrong_code'], by: { phoneHash } },
];

async function requireWithin(
  { db, now }: Writing,
  allowances: Allowance[],
): Promise<void> {
  let wait = 0;
  for (const allowance of allowances)
    wait = Math.max(wait, await waitFor(db, allowance, now));
  if (wait > 0) throw rateLimited(wait);
}

export async function requestCode(
  { runtime, db, now }: Context,
  request: { phone: string; locale?: Locale | undefined },
  address: string,
): Promise<CodeSent> {
  const { settings, sendSms, log } = runtime;
  const phone = readAccountPhone(request.phone, settings);
  const caller = { phoneHash: digest(phone), address };

  const attemptId = await transact(runtime, async (writing) => {
    // One send is counted at a time, so that simultaneous ones cannot slip past a limit together.
    await advanceCounter(writing.db, 'texts');
    const counting = { ...writing, now: runtime.clock() };
    await requireWithin(
      counting,
      sendAllowances(caller, settings.SMS_DAILY_LIMIT),
    );
    return recordAttempt(writing.db, {
      ...caller,
      kind: 'code_sent',
      at: counting.now,
    });
  });

  const { codeDigits } = LIMITS;
  const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
  try {
    await sendSms({ to: phone, text: codeText(code, request.locale), code });
  } catch (err) {
    log.error({ err }, 'a sign-in code was not sent');
    await markCodeFailed(db, attemptId);
    throw new Refusal('sms_failed');
  }

  await saveCode(db, {
    phoneHash: caller.phoneHash,
    codeHash: digest(phone + code),
    tries: 0,
    expiresAt: now + CODE_LIFETIME,
  });
  return { phone, retryAfterSec: RESEND_DELAY / SECOND };
}

export async function verifyCode(
  { runtime }: Context,
  request: { phone: string; code: string; locale?: Locale | undefined },
  address: string,
): Promise<SignedIn> {
  const phone = readAccountPhone(request.phone, runtime.settings);
  const caller = { phoneHash: digest(phone), address };

  // A wrong try must be committed, so the refusal is thrown outside the transaction.
  const signedIn = await transact(runtime, async (writing) => {
    const { db } = writing;
    const sent = await spendTry(db, caller.phoneHash);
    const now = runtime.clock();
    await requireWithin({ ...writing, now }, guessAllowances(caller));
    if (!sent || sent.tries > TRIES_PER_CODE || sent.expiresAt <= now)
      return null;
    if (sent.codeHash !== digest(phone + request.code)) {
      await recordAttempt(db, { ...caller, kind: 'wrong_code', at: now });
      return null;
    }

    await deleteCode(db, caller.phoneHash);
    const user = await findOrCreateUser(db, {
      phone,
      locale: request.locale ?? DEFAULT_LOCALE,
      createdAt: now,
    });
    return {
      token: await startSession(writing, user.id),
      user: userView(user),
    };
  });
  if (!signedIn) throw new Refusal('invalid_code');
  return signedIn;
}
