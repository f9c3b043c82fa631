import { AppState, Platform } from 'react-native';

const tapListeners = new Set();
let handler;

/** The phone's own side of expo-notifications, for a test to look at and to act on. */
export const notificationCentre = {
  reset() {
    Object.assign(this, {
      status: 'undetermined',
      answer: 'granted',
      prompts: 0,
      badge: 0,
      channels: new Map(),
      scheduled: new Map(),
      listed: new Map(),
      /** Everything that was ever presented, with how. */
      presented: [],
      lastResponse: null,
    });
  },

  async present(request) {
    const behaviour =
      AppState.currentState === 'background'
        ? { shouldShowBanner: true, shouldPlaySound: true }
        : await handler.handleNotification({ request });
    this.scheduled.delete(request.identifier);
    this.listed.set(request.identifier, request);
    this.presented.push({ ...request.content, ...behaviour });
  },

  tap(request) {
    this.listed.delete(request.identifier);
    this.lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(this.lastResponse));
  },
};

const centre = notificationCentre;

function permission() {
  const unasked = centre.status === 'undetermined';
  return {
    // Android 13 reports notifications as switched off until it has asked.
    status: unasked && Platform.OS === 'android' ? 'denied' : centre.status,
    granted: centre.status === 'granted',
    canAskAgain: centre.status !== 'denied',
  };
}

export const expoNotifications = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual(
    'expo-notifications/build/NotificationChannelManager.types',
  ),

  getPermissionsAsync: async () => permission(),
  async requestPermissionsAsync() {
    centre.prompts += 1;
    if (centre.status === 'undetermined') centre.status = centre.answer;
    return permission();
  },

  setNotificationHandler: (next) => (handler = next),
  setNotificationChannelAsync: async (id, channel) =>
    centre.channels.set(id, channel),
  setBadgeCountAsync: async (count) => (centre.badge = count),

  async scheduleNotificationAsync(request) {
    // The system keeps only what survives being written out.
    const kept = JSON.parse(JSON.stringify(request));
    if (kept.trigger.date) centre.scheduled.set(kept.identifier, kept);
    else await centre.present(kept);
    return kept.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
  cancelScheduledNotificationAsync: async (id) => centre.scheduled.delete(id),
  dismissNotificationAsync: async (id) => centre.listed.delete(id),
  dismissAllNotificationsAsync: async () => centre.listed.clear(),

  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => (centre.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
