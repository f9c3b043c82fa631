import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { FlatList, Linking, Platform, Share } from 'react-native';

import { coldStart, launch, press, setOnline, standIn } from './support/launch';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: {} } },
}));

const nativeMap = () => screen.UNSAFE_getByType('MapView');

const COAST_BARBER = {
  name: { ar: 'حلاق الساحل', en: 'Coast Barber' },
  lat: 21.55,
  lng: 39.18,
};
const OVER_JEDDAH = {
  latitude: 21.5,
  longitude: 39.2,
  latitudeDelta: 0.4,
  longitudeDelta: 0.2,
};

beforeEach(() => {
  Constants.expoConfig.extra.androidMapAvailable = true;
});

test('pulling the list down fetches it again', async () => {
  await standIn.registerVenue();
  await launch();
  await screen.findByText('Palm Salon');
  await act(() => standIn.registerVenue(COAST_BARBER));

  fireEvent(screen.UNSAFE_getByType(FlatList), 'refresh');
  expect(await screen.findByText('Coast Barber')).toBeVisible();
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(FlatList).props.refreshing).toBe(false),
  );
});

test('offline, a category is picked from the saved list', async () => {
  await standIn.registerVenue();
  await standIn.registerVenue({ ...COAST_BARBER, category: 'beauty_spa' });
  await launch();
  await screen.findByText('Palm Salon');

  setOnline(false);
  await act(() => standIn.fault('GET', '/api/venues', 'drop-reply'));
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: 'Beauty and spa' })),
  );
  expect(screen.getByText('Coast Barber')).toBeVisible();
  expect(screen.queryByText('Palm Salon')).toBeNull();
});

test('the map centres on the chosen city, searches where it is moved to, and a pin leads to its venue', async () => {
  await standIn.registerVenue();
  await standIn.registerVenue(COAST_BARBER);
  await launch('/map');
  expect(nativeMap().props.initialRegion.latitude).toBeCloseTo(24.71, 1);
  await screen.findByLabelText('Palm Salon');
  await waitFor(() =>
    expect(screen.queryByText('Search this area')).toBeNull(),
  );
  expect(screen.queryByLabelText('Coast Barber')).toBeNull();

  // Apple's map never says that a move was a gesture.
  if (Platform.OS === 'ios') fireEvent(nativeMap(), 'touchStart');
  fireEvent(
    nativeMap(),
    'regionChangeComplete',
    OVER_JEDDAH,
    Platform.OS === 'ios' ? {} : { isGesture: true },
  );
  await press('Search this area');

  const pin = await screen.findByLabelText('Coast Barber');
  // Android sizes a marker by its first native view.
  expect(pin.find(({ type }) => type === 'View').props.collapsable).toBe(false);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  fireEvent.press(pin);
  // A press on a pin may reach the map as well, and on iOS as a plain press.
  fireEvent.press(nativeMap(), {
    nativeEvent: { action: 'press', coordinate: OVER_JEDDAH },
  });
  clock.mockRestore();
  fireEvent.press(nativeMap(), { nativeEvent: { action: 'marker-press' } });
  await press(/Coast Barber/);
  expect(
    await screen.findByRole('heading', { name: 'Coast Barber' }),
  ).toBeVisible();
});

test('without a Google Maps key, Android lists the venues and iOS still has its map', async () => {
  Constants.expoConfig.extra.androidMapAvailable = false;
  await standIn.registerVenue();
  await launch('/map');

  if (Platform.OS === 'ios') {
    expect(await screen.findByLabelText('Palm Salon')).toBeVisible();
  } else {
    expect(await screen.findByText('Palm Salon')).toBeVisible();
    expect(screen.getByText(/map is not available/)).toBeVisible();
    expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  }
});

test('a venue is called through the dialler and shared through the system’s sheet', async () => {
  jest
    .mocked(Linking.openURL)
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No dialler'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { venue } = await standIn.registerVenue();
  await launch(`/venues/${venue.id}`);

  await press('Call +966112345678');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+966112345678');
  await press('Call +966112345678');
  await screen.findByText('This device cannot make calls.');

  await press('Share');
  const url = `${standIn.url}/venues/${venue.id}`;
  expect(share).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? { message: 'Palm Salon', url }
      : { title: 'Palm Salon', message: `Palm Salon\n${url}` },
  );
});

test('Home opens on the saved list while the server has yet to answer', async () => {
  await standIn.registerVenue();
  await launch();
  await screen.findByText('Palm Salon');

  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  const { fetch } = globalThis;
  const lists = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, init) => {
    if (new URL(request.url ?? request).pathname === '/api/venues') {
      lists.push(request);
      await held;
    }
    return fetch(request, init);
  });
  await coldStart(null, () => standIn.registerVenue(COAST_BARBER));
  expect(await screen.findByText('Palm Salon')).toBeVisible();
  expect(screen.queryByText('Coast Barber')).toBeNull();

  answer();
  expect(await screen.findByText('Coast Barber')).toBeVisible();
  expect(lists).toHaveLength(1);
});
