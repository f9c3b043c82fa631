import type { User } from '@venue-booking/core';

import { selectSessionStatus, selectUser } from '@/services/store/session';

import { useAppSelector } from './use-store';

/** Still there while an expired session is being renewed, so that screens keep what was typed. */
export function useUser(): User | null {
  return useAppSelector(selectUser);
}

export function useSessionStatus(): ReturnType<typeof selectSessionStatus> {
  return useAppSelector(selectSessionStatus);
}
