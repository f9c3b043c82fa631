import type { Instant } from '@venue-booking/core';

import type { Destination } from '@/services/notifications/destinations';

/** `blocked` can be undone only in the system's settings. */
export type AlertPermission = 'granted' | 'askable' | 'blocked' | 'unsupported';

export interface Alert {
  /** An alert replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  destination: Destination;
}

export interface Reminder extends Alert {
  /** On the device's own clock. */
  due: Instant;
}

/** The system's notifications, outside the app's own window. */
export interface Alerts {
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Android lists the app's alerts in its settings under this name. */
  nameChannel(name: string): Promise<void>;
  show(alert: Alert): Promise<void>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Withdraws every other reminder. Answers with the ids of those that the device is yet to give. */
  setReminders(reminders: Reminder[]): Promise<string[]>;
  setBadge(count: number): Promise<void>;
  /** Also reports the tap that started the app. */
  onTap(listener: (destination: Destination) => void): () => void;
}
