import { createContext, use } from 'react';

import { tones } from '@/theme';

/** Blue for customers; the staff and business screens provide green. */
export const AccentContext = createContext<'blue' | 'green'>('blue');

export function useAccent(): { color: string; tint: string } {
  return tones[use(AccentContext)];
}
