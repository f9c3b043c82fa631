import { type Booking, reminderTime } from '@venue-booking/core';

import { onDeviceClock } from '@/services/clock';
import type { Reminder } from '@/services/device/alerts.types';
import type { Language } from '@/services/language/language';

import { detailOf } from './wording';

/** iOS keeps no more than 64. The rest are scheduled as the first ones pass. */
const MOST_SCHEDULED = 60;

function reminderFor(ticket: Booking, language: Language): Reminder[] {
  const { id, start, venue, history } = ticket;
  const confirmation = history.find(({ status }) => status === 'confirmed');
  const due =
    confirmation &&
    reminderTime(Date.parse(start), Date.parse(confirmation.at));
  if (!due) return [];

  const about = { venueName: venue.name, timeZone: venue.timeZone, start };
  return [
    {
      id: reminderIdOf(id),
      // A closed app cannot learn of a cancellation, so this never says that the booking stands.
      title: language.t('notifications.kinds.reminder'),
      body: language.digits(detailOf(about, language)),
      destination: { screen: 'Booking', bookingId: id },
      due: onDeviceClock(due),
    },
  ];
}

export function reminderIdOf(bookingId: string): string {
  return `reminder:${bookingId}`;
}

/** The reminders that these tickets call for, soonest first. */
export function remindersFor(
  tickets: Booking[],
  language: Language,
): Reminder[] {
  return tickets
    .flatMap((ticket) => reminderFor(ticket, language))
    .slice(0, MOST_SCHEDULED);
}
