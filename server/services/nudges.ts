import { DAY } from '@venue-booking/core';

import { recordAttempt, waitFor } from '../models/attempts';
import { advanceCounter } from '../models/counters';
import { claimNudge, type DueNudge, nudgesDue } from '../models/notifications';
import type { Settings } from '../settings';
import { type Runtime, transact, type Writing } from './context';
import { digest } from './secrets';
import type { TextMessage } from './sms';
import { hasNudgeText, nudgeText } from './texts';

/** Null when the reader no longer wants it, or it would no longer be true. */
function messageFor(nudge: DueNudge, settings: Settings): TextMessage | null {
  const { kind, audience, phone } = nudge;
  if (
    !settings.SMS_NUDGES ||
    !phone ||
    !nudge.notificationsOn ||
    !hasNudgeText(kind)
  )
    return null;
  if (audience === 'staff' && nudge.worksAt !== nudge.venueId) return null;
  if (kind === 'requested' && nudge.status !== 'pending') return null;

  const site =
    settings.PUBLIC_URL ?? `http://${settings.HOST}:${settings.PORT}`;
  const page = audience === 'staff' ? 'staff' : `bookings/${nudge.bookingId}`;
  return {
    to: phone,
    text: nudgeText(kind, nudge.locale, `${site}/${page}`),
    code: null,
  };
}

/** Nudges have a daily budget of their own, so that they never use up the one for sign-in codes. */
async function spendBudget(
  { runtime, db }: Writing,
  phone: string,
): Promise<boolean> {
  await advanceCounter(db, 'texts');
  const at = runtime.clock();
  const most = runtime.settings.SMS_DAILY_LIMIT;
  if (await waitFor(db, { most, window: DAY, kinds: ['nudge'], by: {} }, at))
    return false;
  await recordAttempt(db, {
    kind: 'nudge',
    phoneHash: digest(phone),
    address: null,
    at,
  });
  return true;
}

/** Each is claimed before it is sent, so a crash or a gateway failure loses it and never doubles it. */
async function sendNudge(runtime: Runtime, nudge: DueNudge): Promise<void> {
  const message = messageFor(nudge, runtime.settings);
  const isOurs = await transact(
    runtime,
    async (writing) =>
      (await claimNudge(writing.db, nudge.id)) &&
      message !== null &&
      spendBudget(writing, message.to),
  );
  if (message && isOurs)
    await runtime
      .sendSms(message)
      .catch((err) => runtime.log.error({ err }, 'a nudge was not sent'));
}

export async function sendNudges(runtime: Runtime): Promise<boolean> {
  const due = await nudgesDue(runtime.database.db, runtime.clock());
  await Promise.all(due.map((nudge) => sendNudge(runtime, nudge)));
  return due.length > 0;
}
