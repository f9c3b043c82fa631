import { type Instant, SECOND, type StaffBooking } from '@venue-booking/core';
import { useCallback, useRef, useState } from 'react';

import { type Failure, failureOf } from '@/services/api/failure';
import { useScanMutation } from '@/services/api/staff';
import { tapFeedback } from '@/services/device/haptics';

/** A code counts as shown anew only after this long out of the camera's sight. */
const OUT_OF_SIGHT = 3 * SECOND;

export interface Scan {
  payload: string;
  /** Both are absent while the server is being asked. */
  booking?: StaffBooking;
  failure?: Failure;
}

interface TicketScan {
  scan: Scan | null;
  /** The camera calls this several times a second, and on the web keeps the first function it was given. */
  handleSeen(payload: string): void;
  check(payload: string): void;
  reset(): void;
}

/** Checks one code at a time, once, and holds the result until staff have read it. */
export function useTicketScan(): TicketScan {
  const [send] = useScanMutation();
  const [scan, setScan] = useState<Scan | null>(null);
  const occupied = useRef(false);
  const last = useRef<{ payload: string; seenAt: Instant }>(null);

  const check = useCallback(
    async (payload: string): Promise<void> => {
      occupied.current = true;
      setScan({ payload });
      const { data: booking, error } = await send(payload);
      tapFeedback(booking ? 'success' : 'error');
      setScan({ payload, booking, failure: error && failureOf(error) });
    },
    [send],
  );

  const handleSeen = useCallback(
    (payload: string): void => {
      const repeated = last.current?.payload === payload;
      if (occupied.current && !repeated) return;

      const stillHeld =
        repeated && Date.now() - (last.current?.seenAt ?? 0) < OUT_OF_SIGHT;
      last.current = { payload, seenAt: Date.now() };
      if (!occupied.current && !stillHeld) void check(payload);
    },
    [check],
  );

  function reset(): void {
    occupied.current = false;
    setScan(null);
  }

  return { scan, handleSeen, check, reset };
}
