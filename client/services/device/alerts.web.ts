import type { Destination } from '@/services/notifications/destinations';

import type { AlertPermission, Alerts } from './alerts.types';

// Phones' browsers give alerts only through a push service, which we do not use.
const SUPPORTED =
  'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

const PERMISSIONS: Record<NotificationPermission, AlertPermission> = {
  granted: 'granted',
  default: 'askable',
  denied: 'blocked',
};

const shown = new Map<string, Notification>();
const tapListeners = new Set<(destination: Destination) => void>();

/** A browser alerts only while the page is open in a hidden tab. The server's own reminder reaches it there. */
export const alerts: Alerts = {
  permission: async () =>
    SUPPORTED ? PERMISSIONS[Notification.permission] : 'unsupported',

  requestPermission: async () =>
    SUPPORTED
      ? PERMISSIONS[await Notification.requestPermission()]
      : 'unsupported',

  nameChannel: async () => undefined,

  async show({ id, title, body, destination }) {
    if (!document.hidden) return;
    shown.get(id)?.close();
    const alert = new Notification(title, { body, dir: 'auto', tag: id });
    alert.onclick = () => {
      window.focus();
      tapListeners.forEach((listener) => listener(destination));
    };
    shown.set(id, alert);
  },

  async dismiss(id) {
    shown.get(id)?.close();
    shown.delete(id);
  },

  async dismissAll() {
    shown.forEach((alert) => alert.close());
    shown.clear();
  },

  setReminders: async () => [],

  setBadge: async () => undefined,

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
