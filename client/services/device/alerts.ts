import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Destination } from '@/services/notifications/destinations';

import type { Alert, AlertPermission, Alerts, Reminder } from './alerts.types';

// Only local notifications are used: Expo Go on Android throws at anything that touches a push token.

const CHANNEL = 'updates';

// In the open app a toast has already said it, so only a reminder makes itself heard.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isReminder = request.content.data?.isReminder === true;
    return {
      shouldShowBanner: isReminder,
      shouldPlaySound: isReminder,
      shouldShowList: true,
      shouldSetBadge: false,
    };
  },
});

function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (status === 'granted') return 'granted';
  // Android 13 says "denied" before it has ever asked, and also when granted but switched off since.
  return canAskAgain && !granted ? 'askable' : 'blocked';
}

function requestFor(
  { id, title, body, destination }: Alert,
  due?: Reminder['due'],
): Notifications.NotificationRequestInput {
  const isReminder = due !== undefined;
  return {
    identifier: id,
    content: { title, body, sound: true, data: { destination, isReminder } },
    trigger: isReminder
      ? {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: due,
          channelId: CHANNEL,
        }
      : { channelId: CHANNEL },
  };
}

async function replaceReminders(reminders: Reminder[]): Promise<string[]> {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of scheduled) {
    if (!reminders.some(({ id }) => id === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // One that is already due is left alone: Android may be giving it a little late.
  const coming = reminders.filter(({ due }) => due > Date.now());
  return Promise.all(
    coming.map((reminder) =>
      Notifications.scheduleNotificationAsync(
        requestFor(reminder, reminder.due),
      ),
    ),
  );
}

let lastChange = Promise.resolve<string[]>([]);

export const alerts: Alerts = {
  permission: () => Notifications.getPermissionsAsync().then(permissionOf),

  requestPermission: () =>
    Notifications.requestPermissionsAsync().then(permissionOf),

  async nameChannel(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async show(alert) {
    await Notifications.scheduleNotificationAsync(requestFor(alert));
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  setReminders(reminders) {
    // One at a time, or a slow change could bring back what a later one withdrew.
    const replace = (): Promise<string[]> => replaceReminders(reminders);
    lastChange = lastChange.then(replace, replace);
    return lastChange;
  },

  async setBadge(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  onTap(listener) {
    function handle(response: Notifications.NotificationResponse | null): void {
      const { destination } = response?.notification.request.content.data ?? {};
      if (!destination) return;
      // Or the reload that changes the language would open it again.
      Notifications.clearLastNotificationResponse();
      listener(destination as Destination);
    }

    handle(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(handle);
    return () => taps.remove();
  },
};
