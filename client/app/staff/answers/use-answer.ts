import { isolate, type StaffBooking } from '@venue-booking/core';
import { useState } from 'react';

import { useLanguage } from '@/hooks/use-language';
import { failureOf, isInconclusive } from '@/services/api/failure';
import {
  type Answer,
  useAnswerMutation,
  useLazyStaffBookingQuery,
} from '@/services/api/staff';
import { showToast } from '@/services/toast';

import { lastChangeOf, personOf } from '../booking-words';

export interface Answering {
  /** Resolves once the booking needs this answer no more, whoever gave one. Any other failure rejects. */
  send(answer: Answer): Promise<void>;
  /** The answer that is on its way. */
  sending: Answer | null;
  /** The booking as this device's answer left it, until the screen's own copy catches up. */
  answered: StaffBooking | null;
  /** Says how the booking has changed under the screen, and at whose hand. */
  explain(latest: StaffBooking): string;
}

export function useAnswer(booking: StaffBooking): Answering {
  const language = useLanguage();
  const [answerBooking, request] = useAnswerMutation();
  const [fetchBooking] = useLazyStaffBookingQuery();
  const [sending, setSending] = useState<Answer | null>(null);

  const done = (action: Answer['action']): string =>
    language.t(`staff.done.${action}`, {
      name: isolate(personOf(booking, language)),
    });

  function explain(latest: StaffBooking): string {
    // An answer whose reply is late or lost may well have arrived, and is then not a colleague's.
    const unsure =
      request.isLoading ||
      (request.isError && isInconclusive(failureOf(request.error)));
    const action = request.originalArgs?.action;
    return unsure && action && action === latest.history.at(-1)?.action
      ? done(action)
      : lastChangeOf(latest, language);
  }

  async function send(answer: Answer): Promise<void> {
    setSending(answer);
    try {
      await answerBooking({ booking, ...answer }).unwrap();
      showToast('success', done(answer.action));
    } catch (error) {
      if (failureOf(error).code !== 'wrong_state') throw error;
      showToast('info', explain(await fetchBooking(booking.id).unwrap()));
    } finally {
      setSending(null);
    }
  }

  const { data: reply } = request;
  const answered =
    reply && reply.history.length > booking.history.length ? reply : null;
  return { send, sending, answered, explain };
}
