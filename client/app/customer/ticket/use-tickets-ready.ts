import { useEffect } from 'react';

import { useOnline } from '@/hooks/use-online';
import { useUpcomingBookings } from '@/hooks/use-upcoming-bookings';

export const loadTicketCode = () => import('./ticket-code');

/** Follows the upcoming bookings from any screen, and fetches what draws a ticket while there is a connection. */
export function useTicketsReady(): void {
  const online = useOnline();
  const holdsTicket = useUpcomingBookings().bookings.some(
    ({ status }) => status === 'confirmed',
  );

  useEffect(() => {
    // A load that fails is tried again when the connection returns.
    if (holdsTicket && online) loadTicketCode().catch(() => undefined);
  }, [holdsTicket, online]);
}
