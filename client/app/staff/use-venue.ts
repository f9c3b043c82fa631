import type { Venue } from '@venue-booking/core';
import { createContext, use } from 'react';

export const VenueContext = createContext<Venue | null>(null);

/** The venue that the signed-in person works at. */
export function useVenue(): Venue {
  const venue = use(VenueContext);
  if (!venue) throw new Error('A staff screen must be inside StaffGate');
  return venue;
}
