import { type Instant, SECOND } from '@venue-booking/core';
import { useEffect, useState } from 'react';

/** Whole seconds until a moment on the device's own clock, and then 0. */
export function useCountdown(until: Instant): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => {
      setNow(Date.now());
      if (Date.now() >= until) clearInterval(timer);
    }, SECOND / 4);
    return () => clearInterval(timer);
  }, [until]);

  return Math.max(0, Math.ceil((until - now) / SECOND));
}
