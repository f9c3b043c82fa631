import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/use-store';
import type { Screens } from '@/services/navigation';
import { selectOpeningSide, sideUsed } from '@/services/store/side';

import { SignInScreen } from '../auth/sign-in';
import { signInLayout } from '../auth/sign-in-gate';
import { BusinessScreen } from '../business/business-screen';
import { BookingFormScreen } from '../customer/booking-form/booking-form';
import { BookingScreen } from '../customer/bookings/booking-page';
import { FamilyScreen } from '../customer/family/family';
import { NotificationsScreen } from '../customer/notifications/notifications';
import { DeleteAccountScreen } from '../customer/profile/delete-account';
import { PrivacyScreen } from '../customer/profile/privacy';
import { QueueScreen } from '../customer/queue/queue';
import { MapScreen } from '../customer/map/map';
import { VenueScreen } from '../customer/venue/venue';
import { TicketScreen } from '../customer/ticket/ticket';
import { WriteReviewScreen } from '../customer/write-review';
import { NotFoundScreen } from '../not-found';
import { CustomerTabs } from './customer-tabs';
import { lazyScreen } from './lazy-screen';

const ScanScreen = lazyScreen(
  async () => (await import('../staff/screens')).ScanScreen,
);
const StaffScreen = lazyScreen(
  async () => (await import('../staff/screens')).StaffScreen,
);

const Stack = createNativeStackNavigator<Screens>();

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
      <Stack.Screen name="Map" component={MapScreen} />
      <Stack.Screen name="Venue" component={VenueScreen} />

      <Stack.Screen name="Staff" component={StaffScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />

      <Stack.Screen name="Queue" component={QueueScreen} />
      <Stack.Screen
        name="Notifications"
        component={NotificationsScreen}
        layout={signInLayout('bookings')}
      />

      <Stack.Screen
        name="BookingForm"
        component={BookingFormScreen}
        layout={signInLayout('book')}
      />
      <Stack.Group screenLayout={signInLayout('bookings')}>
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="Ticket" component={TicketScreen} />
        <Stack.Screen name="Review" component={WriteReviewScreen} />
      </Stack.Group>
      <Stack.Screen
        name="Family"
        component={FamilyScreen}
        layout={signInLayout('account')}
      />

      <Stack.Screen name="Business" component={BusinessScreen} />

      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        layout={signInLayout('account')}
      />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
    </Stack.Navigator>
  );
}
