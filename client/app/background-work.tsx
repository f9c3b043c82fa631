import { useAccountSync } from '@/hooks/use-account-sync';

/** Runs what must go on whichever screen is open, apart from the screens so that it never renders them. */
export function BackgroundWork(): null {
  useAccountSync();
  return null;
}
