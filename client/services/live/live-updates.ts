import { SECOND } from '@venue-booking/core';

import { api, type TAGS } from '@/services/api/api';
import type { AppStore } from '@/services/store/store';

import { joinHub } from './hub';

type Tag = (typeof TAGS)[number];

const POLL_WITHOUT_HUB = 5 * SECOND;

const BOOKING_TAGS: Tag[] = ['Bookings', 'StaffBookings', 'Notifications'];
const QUEUE_TAGS: Tag[] = ['Queue', 'Notifications'];

/** Has whatever is on screen fetched again when it changes: on the hub's hint, or by polling without one. */
export function followUpdates(
  dispatch: AppStore['dispatch'],
  token: string,
): () => void {
  const refetch = (tags: Tag[]) => (): void =>
    void dispatch(api.util.invalidateTags(tags));
  const refetchAll = refetch([...BOOKING_TAGS, ...QUEUE_TAGS]);

  let polling = setInterval(refetchAll, POLL_WITHOUT_HUB);
  const leaveHub = joinHub({
    token,
    handlers: {
      bookingChanged: refetch([...BOOKING_TAGS, 'Slots']),
      queueChanged: refetch(['Queue']),
      queueCalled: refetch(QUEUE_TAGS),
      queueNear: refetch(QUEUE_TAGS),
    },
    onConnected() {
      clearInterval(polling);
      // The hub does not replay what was missed.
      refetchAll();
    },
    onDisconnected() {
      polling = setInterval(refetchAll, POLL_WITHOUT_HUB);
    },
  });

  return () => {
    clearInterval(polling);
    leaveHub();
  };
}
