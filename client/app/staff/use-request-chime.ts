import { useEffect, useRef } from 'react';

import { itemsOf } from '@/services/api/api';
import { useInboxInfiniteQuery } from '@/services/api/staff';
import { playChime } from '@/services/device/chime';

/** Chimes when a request arrives, but not for those that were already waiting. */
export function useRequestChime(): void {
  const { data } = useInboxInfiniteQuery('pending');
  const before = useRef(data);

  useEffect(() => {
    const [was, is] = [before.current?.pages[0], data?.pages[0]];
    const known = new Set(itemsOf(before.current).map(({ id }) => id));
    before.current = data;
    if (!was || !is) return;

    // The count stays level when one arrives just as another is answered.
    const arrived =
      is.pending > was.pending ||
      (is.pending === was.pending && is.items.some(({ id }) => !known.has(id)));
    if (arrived) playChime();
  }, [data]);
}
