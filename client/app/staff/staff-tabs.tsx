import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { TabBar, tabOptions } from '@/components/tab-bar';
import { useLanguage } from '@/hooks/use-language';
import { useAppDispatch } from '@/hooks/use-store';
import { useWaitingCount } from '@/hooks/use-waiting-count';
import type { StaffTabs as Tabs } from '@/services/navigation';
import { sideUsed } from '@/services/store/side';

import { ProfileScreen } from '../customer/profile/profile';
import { AgendaScreen } from './agenda/agenda';
import { InboxScreen } from './inbox/inbox';
import { QueueConsoleScreen } from './queue-console';
import { ScanButton } from './scan-button';
import { StaffGate } from './staff-gate';
import { useRequestChime } from './use-request-chime';
import { useVenue } from './use-venue';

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
  const { acceptsQueue } = useVenue();
  const dispatch = useAppDispatch();
  useRequestChime();
  useFocusEffect(
    useCallback(() => void dispatch(sideUsed('Staff')), [dispatch]),
  );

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
        name="Agenda"
        component={AgendaScreen}
        options={tabOptions(t('staff.agenda.title'), 'calendar')}
      />
      {acceptsQueue && (
        <Tab.Screen
          name="QueueConsole"
          component={QueueConsoleScreen}
          options={tabOptions(t('staff.queue.tab'), 'users')}
        />
      )}
      <Tab.Screen
        name="StaffProfile"
        options={tabOptions(t('common.tabs.profile'), 'user')}
      >
        {() => <ProfileScreen actions={<ScanButton />} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
