import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar, tabOptions } from '@/components/tab-bar';
import { useUnread } from '@/hooks/notifications/use-unread';
import { useLanguage } from '@/hooks/use-language';
import type { CustomerTabs as Tabs } from '@/services/navigation';

import { HomeScreen } from '../customer/home/home';
import { firstLaunchLayout } from '../onboarding/first-launch';
import { laterScreen } from './later-screen';
import { signInLayout } from './sign-in-layout';

const Tab = createBottomTabNavigator<Tabs>();
const MyBookingsScreen = laterScreen('MyBookingsScreen');
const ProfileScreen = laterScreen('ProfileScreen');

export function CustomerTabs(): ReactElement {
  const { t } = useLanguage();
  const unread = useUnread().filter(({ audience }) => audience === 'customer');
  return (
    <Tab.Navigator
      backBehavior="history"
      layout={firstLaunchLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={tabOptions(t('common.tabs.home'), 'home')}
      />

      <Tab.Screen
        name="Bookings"
        component={MyBookingsScreen}
        layout={signInLayout('bookings')}
        options={tabOptions(
          t('common.tabs.bookings'),
          'calendar',
          unread.length,
        )}
      />

      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={tabOptions(t('common.tabs.profile'), 'user')}
      />
    </Tab.Navigator>
  );
}
