import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/use-store';
import type { Screens } from '@/services/navigation';
import { selectOpeningSide, sideUsed } from '@/services/store/side';

import { VenueScreen } from '../customer/venue/venue';
import { NotFoundScreen } from '../not-found';
import { CustomerTabs } from './customer-tabs';
import { laterScreen } from './later-screen';
import { signInLayout } from './sign-in-layout';

const Stack = createNativeStackNavigator<Screens>();

const LATER = {
  Map: laterScreen('MapScreen'),
  Queue: laterScreen('QueueScreen'),
  Privacy: laterScreen('PrivacyScreen'),
  SignIn: laterScreen('SignInScreen'),
  BookingForm: laterScreen('BookingFormScreen'),
  Booking: laterScreen('BookingScreen'),
  Ticket: laterScreen('TicketScreen'),
  Review: laterScreen('WriteReviewScreen'),
  Notifications: laterScreen('NotificationsScreen'),
  Family: laterScreen('FamilyScreen'),
  DeleteAccount: laterScreen('DeleteAccountScreen'),
  Staff: laterScreen('StaffScreen'),
  Scan: laterScreen('ScanScreen'),
  Business: laterScreen('BusinessScreen'),
};

export function RootStack(): ReactElement {
  const store = useAppStore();
  return (
    <Stack.Navigator
      initialRouteName={selectOpeningSide(store.getState())}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen
        name="Customer"
        component={CustomerTabs}
        listeners={{ focus: () => store.dispatch(sideUsed('Customer')) }}
      />
      <Stack.Screen name="Venue" component={VenueScreen} />
      <Stack.Screen name="Map" component={LATER.Map} />
      <Stack.Screen name="Queue" component={LATER.Queue} />
      <Stack.Screen name="Privacy" component={LATER.Privacy} />
      <Stack.Screen name="SignIn" component={LATER.SignIn} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />

      <Stack.Group screenLayout={signInLayout('book')}>
        <Stack.Screen name="BookingForm" component={LATER.BookingForm} />
      </Stack.Group>
      <Stack.Group screenLayout={signInLayout('bookings')}>
        <Stack.Screen name="Booking" component={LATER.Booking} />
        <Stack.Screen name="Ticket" component={LATER.Ticket} />
        <Stack.Screen name="Review" component={LATER.Review} />
        <Stack.Screen name="Notifications" component={LATER.Notifications} />
      </Stack.Group>
      <Stack.Group screenLayout={signInLayout('account')}>
        <Stack.Screen name="Family" component={LATER.Family} />
        <Stack.Screen name="DeleteAccount" component={LATER.DeleteAccount} />
      </Stack.Group>

      <Stack.Screen name="Staff" component={LATER.Staff} />
      <Stack.Screen name="Scan" component={LATER.Scan} />
      <Stack.Screen name="Business" component={LATER.Business} />
    </Stack.Navigator>
  );
}
