import { type Fix, FIX_MAX_AGE, FIX_TIMEOUT } from './location-fix';

/** Not through expo-location, whose permission request on the web waits for a fix without end. */
export function locate(): Promise<Fix> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) =>
        resolve(
          error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        ),
      { timeout: FIX_TIMEOUT, maximumAge: FIX_MAX_AGE },
    ),
  );
}
