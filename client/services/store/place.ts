import {
  createAction,
  createAsyncThunk,
  createReducer,
  createSelector,
} from '@reduxjs/toolkit';
import { CITIES, type City, type Position } from '@venue-booking/core';
import { getCalendars } from 'expo-localization';

import { locate } from '@/services/device/location';

interface Place {
  /** What venues are sorted from. Null until the first launch has asked. */
  source: 'device' | 'city' | null;
  position: Position | null;
  cityId: string | null;
}

type LocatingStatus =
  'idle' | 'locating' | 'found' | 'declined' | 'denied' | 'unavailable';

const DEFAULT_CITY = CITIES[0] as City;

export const cityChosen = createAction<string>('place/cityChosen');
/** The person would rather pick a city than be located. */
export const locationDeclined = createAction('place/locationDeclined');
export const locatingDismissed = createAction('place/locatingDismissed');
const located =
  createAction<Awaited<ReturnType<typeof locate>>>('place/located');

/** About 100 m: enough to sort venues by, and steady while the fix wavers. */
const coarse = (degrees: number): number => Number(degrees.toFixed(3));

export const findDevice = createAsyncThunk<
  void,
  void,
  { state: { locating: LocatingStatus } }
>('place/findDevice', async (_argument, { dispatch, getState }) => {
  const fix = await locate().catch(() => 'unavailable' as const);
  // A city that was chosen during the wait stands.
  if (getState().locating === 'locating') dispatch(located(fix));
});

export const placeReducer = createReducer<Place>(
  { source: null, position: null, cityId: null },
  (builder) =>
    builder
      .addCase(cityChosen, (_place, { payload }) => ({
        source: 'city',
        position: null,
        cityId: payload,
      }))
      .addCase(locationDeclined, (place) => {
        place.source = 'city';
      })
      .addCase(located, (place, { payload: fix }) => {
        place.source = fix === 'denied' ? 'city' : 'device';
        if (fix === 'denied') place.position = null;
        else if (fix !== 'unavailable')
          place.position = { lat: coarse(fix.lat), lng: coarse(fix.lng) };
      }),
);

/** How the latest try at a fix went. It is not kept between launches. */
export const locatingReducer = createReducer<LocatingStatus>(
  'idle',
  (builder) =>
    builder
      .addCase(findDevice.pending, () => 'locating')
      .addCase(located, (_status, { payload: fix }) =>
        typeof fix === 'string' ? fix : 'found',
      )
      .addCase(locationDeclined, () => 'declined')
      .addCase(cityChosen, () => 'idle')
      .addCase(locatingDismissed, () => 'idle'),
);

export interface Origin {
  /** Where distances are measured from. */
  position: Position;
  /** Null when that is the device itself. */
  city: City | null;
}

/** Until there is a fix or a choice, the device's time zone suggests a city. */
export const selectOrigin = createSelector(
  [
    (state: { place: Place }) => state.place.position,
    (state: { place: Place }) => state.place.cityId,
  ],
  (position, cityId): Origin => {
    if (position) return { position, city: null };
    const city =
      CITIES.find(({ id }) => id === cityId) ??
      CITIES.find(({ timeZone }) => timeZone === getCalendars()[0].timeZone) ??
      DEFAULT_CITY;
    return { position: { lat: city.lat, lng: city.lng }, city };
  },
);
