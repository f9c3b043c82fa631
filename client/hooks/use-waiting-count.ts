import { createContext, use } from 'react';

/** How many requests wait for the venue's answer. Only the staff screens provide it. */
export const WaitingCountContext = createContext(0);

export function useWaitingCount(): number {
  return use(WaitingCountContext);
}
