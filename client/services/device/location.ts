import type { Position } from '@venue-booking/core';
import * as Location from 'expo-location';

import { type Fix, FIX_MAX_AGE, FIX_TIMEOUT } from './location-fix';

async function currentPosition(): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: FIX_MAX_AGE })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for permission where it must. The wait for a fix starts once the person has answered. */
export async function locate(): Promise<Fix> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'denied';

  // expo-location has no timeout of its own, and indoors it can wait for minutes.
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('unavailable'), FIX_TIMEOUT);
    void currentPosition()
      .then(resolve, () => resolve('unavailable'))
      .finally(() => clearTimeout(timer));
  });
}
