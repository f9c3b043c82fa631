import { serverUrl } from '@/services/api/address';
import { useConfigQuery, venuePath } from '@/services/api/venues';

/** The venue's page on the web, which opens for anyone, with the app or without. */
export function useVenueLink(venueId: string): string {
  const publicUrl = useConfigQuery().data?.publicUrl;
  // On the web the server is the page's own origin.
  const origin = publicUrl ?? (serverUrl('') || location.origin);
  return origin.replace(/\/$/, '') + venuePath(venueId);
}
