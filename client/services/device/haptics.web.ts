const PATTERNS = { success: [40], error: [60, 80, 60] };

export function tapFeedback(outcome: keyof typeof PATTERNS): void {
  // Chrome logs an error for a vibration before the first tap, and Safari has no vibration at all.
  if (navigator.userActivation?.hasBeenActive)
    navigator.vibrate?.(PATTERNS[outcome]);
}
