import { type Instant, MINUTE, SECOND } from '@venue-booking/core';

/** A `Date` header has whole seconds and arrives late, so only a larger gap is a wrong clock. */
const TOLERANCE = 20 * SECOND;

let correction = 0;
const listeners = new Set<() => void>();

/** The server's idea of now, so that a phone with a wrong clock still offers the right buttons. */
export function currentTime(): Instant {
  return Date.now() + correction;
}

/** When the device's own clock will reach an instant of the server's. */
export function onDeviceClock(instant: Instant): Instant {
  return instant - correction;
}

export function currentMinute(): Instant {
  return Math.floor(currentTime() / MINUTE) * MINUTE;
}

export function correctClock(serverTime: Instant): void {
  if (Math.abs(serverTime - currentTime()) <= TOLERANCE) return;
  correction = serverTime - Date.now();
  listeners.forEach((listener) => listener());
}

/** Calls back every few seconds, and whenever the clock is corrected. */
export function watchClock(listener: () => void): () => void {
  const timer = setInterval(listener, 5 * SECOND);
  listeners.add(listener);
  return () => {
    clearInterval(timer);
    listeners.delete(listener);
  };
}
