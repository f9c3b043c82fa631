import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar, tabOptions } from '@/components/tab-bar';
import { useLanguage } from '@/hooks/use-language';
import { useWaitingCount } from '@/hooks/use-waiting-count';
import type { StaffTabs as Tabs } from '@/services/navigation';

import { ProfileScreen } from '../customer/profile/profile';
import { InboxScreen } from './inbox/inbox';
import { StaffGate } from './staff-gate';
import { useRequestChime } from './use-request-chime';

const Tab = createBottomTabNavigator<Tabs>();

export function StaffScreen(): ReactElement {
  return (
    <StaffGate>
      <StaffTabs />
    </StaffGate>
  );
}

function StaffTabs(): ReactElement {
  const { t } = useLanguage();
  const waiting = useWaitingCount();
  useRequestChime();

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={tabOptions(t('staff.inbox.title'), 'inbox', waiting)}
      />
      <Tab.Screen
        name="StaffProfile"
        component={ProfileScreen}
        options={tabOptions(t('common.tabs.profile'), 'user')}
      />
    </Tab.Navigator>
  );
}
