import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IsoInstant, LocalDate } from '@venue-booking/core';

/** The search and the category, kept in the address so that they outlast a reload. */
export type FilterParams = { q?: string; category?: string } | undefined;

export type CustomerTabs = {
  Home: FilterParams;
  /** `sent` is the request that the form has just sent. */
  Bookings: { sent?: string } | undefined;
  Profile: undefined;
};

export type StaffTabs = {
  Inbox: undefined;
  Agenda: { date?: LocalDate } | undefined;
  QueueConsole: undefined;
  StaffProfile: undefined;
};

export type BusinessPages = Record<
  | 'Overview'
  | 'Details'
  | 'Hours'
  | 'SpecialHours'
  | 'Services'
  | 'Photos'
  | 'Team',
  undefined
>;

export type Screens = {
  Customer: NavigatorScreenParams<CustomerTabs> | undefined;
  Map: FilterParams;
  Venue: { venueId: string };
  BookingForm: {
    venueId: string;
    serviceId: string;
    start?: IsoInstant;
    /** A booking to make again at another time. */
    repeat?: string;
    /** A booking to follow with one for another person. */
    follow?: string;
  };
  Queue: { venueId: string };
  Booking: { bookingId: string };
  Ticket: { bookingId: string };
  Review: { bookingId: string };
  Notifications: undefined;
  Family: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  SignIn: undefined;
  Staff: NavigatorScreenParams<StaffTabs> | undefined;
  Scan: undefined;
  Business: NavigatorScreenParams<BusinessPages> | undefined;
  NotFound: undefined;
};

export type ScreenProps<Name extends keyof Screens> = NativeStackScreenProps<
  Screens,
  Name
>;

declare global {
  // React Navigation reads the types of `useNavigation` from here.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Screens {}
  }
}

/** For moving between screens from outside one, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<Screens>();
