// Everything that a first visit does not open on. It is one file on the web because Metro
// moves whatever two such files share, the form libraries included, back into the first load.
export { SignInScreen } from './auth/sign-in';
export { SignInFlow } from './auth/sign-in-flow';
export { SignInGate } from './auth/sign-in-gate';
export { BusinessScreen } from './business/business-screen';
export { BookingFormScreen } from './customer/booking-form/booking-form';
export { BookingScreen } from './customer/bookings/booking-page';
export { MyBookingsScreen } from './customer/bookings/my-bookings';
export { FamilyScreen } from './customer/family/family';
export { MapScreen } from './customer/map/map';
export { NotificationsScreen } from './customer/notifications/notifications';
export { DeleteAccountScreen } from './customer/profile/delete-account';
export { PrivacyScreen } from './customer/profile/privacy';
export { ProfileScreen } from './customer/profile/profile';
export { QueueScreen } from './customer/queue/queue';
export { TicketScreen } from './customer/ticket/ticket';
export { WriteReviewScreen } from './customer/write-review';
export { ScanScreen } from './staff/scan/scan';
export { StaffScreen } from './staff/staff-tabs';
