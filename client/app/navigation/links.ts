import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { Screens } from '@/services/navigation';

/** The web's addresses, which are also the phone's deep links. */
export const links: LinkingOptions<Screens> = {
  prefixes: [createURL('/'), 'https://*', 'http://*'],
  config: {
    // Going back from a shared link leads to Home.
    initialRouteName: 'Customer',
    screens: {
      Customer: {
        screens: { Home: '', Bookings: 'bookings', Profile: 'profile' },
      },
      Map: 'map',
      Venue: 'venues/:venueId',
      BookingForm: 'venues/:venueId/book/:serviceId',
      Queue: 'venues/:venueId/queue',
      Booking: 'bookings/:bookingId',
      Ticket: 'bookings/:bookingId/ticket',
      Review: 'bookings/:bookingId/review',
      Notifications: 'notifications',
      Family: 'profile/family',
      Privacy: 'privacy',
      DeleteAccount: 'profile/delete',
      SignIn: 'sign-in',
      Staff: {
        screens: {
          Inbox: 'staff',
          Agenda: 'staff/agenda',
          QueueConsole: 'staff/queue',
          StaffProfile: 'staff/profile',
        },
      },
      Scan: 'staff/scan',
      Business: {
        path: 'business',
        screens: {
          Overview: '',
          Details: 'details',
          Hours: 'hours',
          SpecialHours: 'special-hours',
          Services: 'services',
          Photos: 'photos',
          Team: 'team',
        },
      },
      NotFound: '*',
    },
  },
};
