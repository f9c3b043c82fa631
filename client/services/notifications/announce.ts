import type { Notification } from '@venue-booking/core';

import { currentTime } from '@/services/clock';
import { alerts } from '@/services/device/alerts';
import { tapFeedback } from '@/services/device/haptics';
import { speak } from '@/services/device/speech';
import type { RootState } from '@/services/store/reducer';
import { selectUser } from '@/services/store/session';
import { selectLanguage } from '@/services/store/settings';
import { showToast } from '@/services/toast';

import {
  currentView,
  destinationOf,
  isShownBy,
  openDestination,
} from './destinations';
import { reminderIdOf } from './reminders';
import { detailOf, headlineOf } from './wording';

export const selectInForeground = (state: RootState): boolean =>
  state.api.config.focused;

/** One alert for each booking or queue, so that later news replaces earlier. */
export function alertIdOf({
  audience,
  bookingId,
  venueId,
}: Notification): string {
  return `${audience}:${bookingId ?? venueId}`;
}

/** The server's reminder is for a device that has not given its own, and only before the visit. */
function isSpentReminder(
  { kind, bookingId, start }: Notification,
  state: RootState,
): boolean {
  if (kind !== 'reminder' || !bookingId || !start) return false;
  return (
    currentTime() >= Date.parse(start) ||
    state.personal.alerts.remindedHere.includes(reminderIdOf(bookingId))
  );
}

/** Tells the person of one notification: by a toast in the open app, and by the system's alert. */
export async function announce(
  message: Notification,
  state: RootState,
): Promise<void> {
  if (!selectUser(state)?.notificationsOn || isSpentReminder(message, state))
    return;

  const language = selectLanguage(state);
  const title = language.digits(headlineOf(message, language));
  const body = language.digits(detailOf(message, language));
  const destination = destinationOf(message);

  if (selectInForeground(state)) {
    const view = currentView();
    const inView = view !== null && isShownBy(view, message);
    // A new request or a called number is the very thing on its screen, which a toast would cover.
    const wouldCover =
      inView && (view.screen === 'Queue' || message.kind === 'requested');

    tapFeedback('success');
    if (wouldCover) speak(title);
    else
      showToast('info', title, {
        detail: body,
        onPress: () => openDestination(destination),
      });
    if (inView) return;
  }

  if ((await alerts.permission()) === 'granted')
    await alerts.show({ id: alertIdOf(message), title, body, destination });
}
