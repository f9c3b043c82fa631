import {
  type LocalDate,
  localDateAt,
  type Notification,
  type NotificationKind,
} from '@venue-booking/core';

import { navigationRef } from '@/services/navigation';

/** Where a tapped notification leads. The system keeps it with the alert, so it is plain data. */
export type Destination =
  | { screen: 'Booking'; bookingId: string }
  | { screen: 'Queue'; venueId: string }
  | { screen: 'Inbox' }
  | { screen: 'Agenda'; date: LocalDate };

/** The route on screen, as far as notifications care. */
export interface View {
  screen: string;
  bookingId?: string;
  venueId?: string;
}

/** These move a booking out of Upcoming, so a look at that list does not tell of them. */
const ENDINGS: NotificationKind[] = ['declined', 'expired', 'cancelled'];

export function isEnding({ audience, kind }: Notification): boolean {
  return audience === 'customer' && ENDINGS.includes(kind);
}

export function destinationOf(notification: Notification): Destination {
  const { audience, kind, bookingId, venueId, start, timeZone } = notification;
  if (bookingId === null) return { screen: 'Queue', venueId };
  if (audience === 'customer') return { screen: 'Booking', bookingId };

  // The inbox holds only what awaits an answer; a settled time is on the agenda.
  const settled = kind === 'proposal_accepted' || kind === 'cancelled';
  return settled && start
    ? { screen: 'Agenda', date: localDateAt(Date.parse(start), timeZone) }
    : { screen: 'Inbox' };
}

/** Whether a look at this screen tells the person what the notification would. */
export function isShownBy(view: View, notification: Notification): boolean {
  const destination = destinationOf(notification);
  const forCustomer = notification.audience === 'customer';

  switch (view.screen) {
    case 'Notifications':
      return true;
    case 'Bookings':
      return forCustomer && !isEnding(notification);
    case 'Booking':
    case 'Ticket':
      return forCustomer && view.bookingId === notification.bookingId;
    case 'Queue':
      return (
        destination.screen === 'Queue' && view.venueId === destination.venueId
      );
    // The staff's tabs are still loading, and each of them counts the waiting requests.
    case 'Staff':
      return destination.screen === 'Inbox';
    case 'Inbox':
      return !forCustomer;
    case 'Agenda':
      return destination.screen === 'Agenda';
    default:
      return false;
  }
}

export function currentView(): View | null {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  if (!route) return null;
  const { bookingId, venueId } = (route.params ?? {}) as Partial<View>;
  return { screen: route.name, bookingId, venueId };
}

export function openDestination(destination: Destination): void {
  // The tap that starts the app comes before there are any screens.
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      openDestination(destination);
    });
    return;
  }

  switch (destination.screen) {
    case 'Booking':
      return navigationRef.navigate('Booking', {
        bookingId: destination.bookingId,
      });
    case 'Queue':
      return navigationRef.navigate('Queue', { venueId: destination.venueId });
    case 'Inbox':
      return navigationRef.navigate(
        'Staff',
        { screen: 'Inbox' },
        { pop: true },
      );
    case 'Agenda':
      return navigationRef.navigate(
        'Staff',
        { screen: 'Agenda', params: { date: destination.date } },
        { pop: true },
      );
  }
}
