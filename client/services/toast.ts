import { type Instant, SECOND } from '@venue-booking/core';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { speak } from './device/speech';

export type ToastKind = 'success' | 'error' | 'info';

interface ToastOptions {
  detail?: string;
  onPress?: () => void;
}

const SHOWN_FOR = 5 * SECOND;

let latest: { toast: ToastShowParams; until: Instant } | null = null;

export function hideToast(): void {
  latest = null;
  Toast.hide();
}

export function showToast(
  kind: ToastKind,
  message: string,
  { detail, onPress }: ToastOptions = {},
): void {
  const toast = {
    type: kind,
    text1: message,
    text2: detail,
    visibilityTime: SHOWN_FOR,
    onPress: () => {
      hideToast();
      onPress?.();
    },
  };
  latest = { toast, until: Date.now() + SHOWN_FOR };
  Toast.show(toast);
  speak(message);
}

/** A toast shows in the topmost dialog. When that closes, this carries the toast on beneath it. */
export function resumeToast(): void {
  if (latest && latest.until > Date.now())
    Toast.show({ ...latest.toast, visibilityTime: latest.until - Date.now() });
}
