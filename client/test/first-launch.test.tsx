import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Updates from 'expo-updates';
import { Linking } from 'react-native';

import { locate } from '@/services/device/location';
import { FIX_TIMEOUT } from '@/services/device/location-fix';

import { coldStart, press, standIn } from './support/launch';

const JEDDAH = { coords: { latitude: 21.55, longitude: 39.18 } };
const permission = jest.mocked(Location.requestForegroundPermissionsAsync);
const currentPosition = jest.mocked(Location.getCurrentPositionAsync);

beforeEach(() => {
  permission.mockReset().mockResolvedValue({ granted: true });
  currentPosition.mockResolvedValue(JEDDAH);
});

test('Arabic reloads the app, which carries on at the location step and then sorts by distance', async () => {
  await standIn.registerVenue({ lat: 21.56, lng: 39.18 });
  await coldStart();
  await press('العربية');
  await waitFor(() => expect(Updates.reloadAsync).toHaveBeenCalled());

  await coldStart();
  await screen.findByText('اكتشف ما حولك');
  expect(permission).not.toHaveBeenCalled();
  await press('السماح بتحديد الموقع');

  expect(await screen.findByText('1.1 كم')).toBeVisible();
  expect(permission).toHaveBeenCalledTimes(1);
});

test('a refusal gives the city picker, and a way to the phone’s settings', async () => {
  permission.mockResolvedValue({ granted: false });
  await standIn.registerVenue();
  await coldStart();
  await press('English');
  await press('Allow location');

  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  fireEvent.press(screen.getByRole('radio', { name: 'Dubai' }));
  expect(await screen.findByText('Near Dubai')).toBeVisible();
});

test('with location services off, Home says so and a retry finds the phone', async () => {
  currentPosition.mockRejectedValueOnce(new Error('Location is off'));
  await standIn.registerVenue();
  await coldStart();
  await press('English');
  await press('Allow location');

  await screen.findByText('We could not find your location.');
  await press('Try again');
  expect(await screen.findByText('Near you')).toBeVisible();
});

test('a city chosen during the wait is not replaced by a late fix', async () => {
  let deliverFix;
  currentPosition.mockReturnValue(
    new Promise((resolve) => (deliverFix = resolve)),
  );
  await standIn.registerVenue();
  await coldStart();
  await press('English');
  await press('Allow location');
  await press('Choose a city instead');
  fireEvent.press(await screen.findByRole('radio', { name: 'Cairo' }));

  await act(async () => deliverFix(JEDDAH));
  expect(await screen.findByText('Near Cairo')).toBeVisible();
});

test('a fix that never comes is given up on', async () => {
  currentPosition.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();
  const fix = locate();
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT);
  jest.useRealTimers();
  expect(await fix).toBe('unavailable');
});

test('a link opens its venue without the first launch', async () => {
  const { venue } = await standIn.registerVenue();
  await coldStart(`/venues/${venue.id}`);
  expect(
    await screen.findByRole('heading', { name: 'Palm Salon' }),
  ).toBeVisible();
  expect(permission).not.toHaveBeenCalled();
});
