import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar, tabOptions } from '@/components/tab-bar';
import { useUnread } from '@/hooks/notifications/use-unread';
import { useLanguage } from '@/hooks/use-language';
import type { CustomerTabs as Tabs } from '@/services/navigation';

import { signInLayout } from '../auth/sign-in-gate';
import { HomeScreen } from '../customer/home/home';
import { MyBookingsScreen } from '../customer/bookings/my-bookings';
import { ProfileScreen } from '../customer/profile/profile';
import { firstLaunchLayout } from '../onboarding/first-launch';

const Tab = createBottomTabNavigator<Tabs>();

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
