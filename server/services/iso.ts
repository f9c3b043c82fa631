import type { Instant, IsoInstant } from '@venue-booking/core';

export function iso(instant: Instant): IsoInstant {
  return new Date(instant).toISOString();
}

export function isoOrNull(instant: Instant | null): IsoInstant | null {
  return instant === null ? null : iso(instant);
}
