import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

export function tapFeedback(outcome: keyof typeof FEEDBACK): void {
  // A phone that cannot vibrate has still shown the outcome on screen.
  notificationAsync(FEEDBACK[outcome]).catch(() => undefined);
}
