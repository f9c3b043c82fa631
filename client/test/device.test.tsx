import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { FetchError } from 'expo/src/winter/fetch/FetchErrors';
import { createRef } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
} from 'react-native';

import { FormScrollView } from '@/components/form-scroll-view';
import { en } from '@/locales/en';
import { tokenVault } from '@/services/device/token-vault';
import { openDestination } from '@/services/notifications/destinations';

import {
  launch,
  offlineBanner,
  press,
  setNetwork,
  setOnline,
  standIn,
} from './support/launch';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  loadAsync: jest.fn(async () => {}),
}));

describe('the launch', () => {
  test('goes on without the fonts', async () => {
    jest.mocked(loadAsync).mockRejectedValueOnce(new Error('Not downloaded'));
    await launch('/profile');
    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeVisible();
  });

  test('asks for a sign-in when the secure store cannot be read', async () => {
    jest
      .spyOn(tokenVault, 'read')
      .mockRejectedValueOnce(new Error('Keystore reset'));
    await launch('/profile', { as: await standIn.signIn() });
    expect(await screen.findByRole('button', { name: /Send/ })).toBeVisible();
  });
});

describe('being online', () => {
  test('holds on a network that reaches our server and nothing else', async () => {
    await launch();
    await setOnline(false);
    expect(offlineBanner()).toBeVisible();

    setNetwork({ isConnected: true, isInternetReachable: false });
    await waitFor(() => expect(offlineBanner()).toBeNull());
  });

  test('ends while the server fails, whatever the system says, and returns by itself', async () => {
    await standIn.fault('HEAD', '/api/health', 'drop-reply');
    await launch();
    setNetwork({ isConnected: true, isInternetReachable: true });
    await waitFor(() => expect(offlineBanner()).toBeVisible());
    await waitFor(() => expect(offlineBanner()).toBeNull());
  });
});

describe('a call that fails with the plain error of Expo’s fetch', () => {
  const { fetch } = globalThis;
  beforeEach(() => {
    globalThis.fetch = (...args) =>
      fetch(...args).catch(({ message }) => {
        throw new FetchError(message);
      });
  });
  afterEach(() => {
    globalThis.fetch = fetch;
  });

  test.each([
    ['timeout', en.errors.timeout],
    ['drop-reply', en.errors.unreachable],
  ])('is worded by its cause: %s', async (fault, words) => {
    await standIn.fault('GET', '/api/me/family', fault);
    await launch('/profile/family', { as: await standIn.signIn() });
    expect(
      await screen.findByText(words, {}, { timeout: 60_000 }),
    ).toBeVisible();
  });
});

test('a dialog makes way for the screen that a notification opens', async () => {
  const { venue } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-07 17:00');
  await launch('/profile', { as: customer });
  await press('Change name');
  expect(screen.UNSAFE_queryByType(Modal)).not.toBeNull();

  act(() => openDestination({ screen: 'Booking', bookingId: id }));
  await screen.findByRole('button', { name: 'Cancel request' });
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('discarding a dialog’s changes closes it with its question, on iOS within the one modal', async () => {
  await launch('/profile', { as: await standIn.signIn() });
  await press('Change name');
  fireEvent.changeText(screen.getByDisplayValue('Noura Hassan'), 'Noura');
  await press('Close');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 2,
  );

  await press('Leave');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a screen reader hears a field’s error', async () => {
  await launch('/sign-in');
  await press(/Send/);
  const error = await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    error.children.join(''),
  );
});

test('on iOS, a field that the keyboard would cover is scrolled into view', () => {
  const scroller = createRef();
  render(<FormScrollView ref={scroller} />);
  const { props } = screen.UNSAFE_getByType(ScrollView);
  if (Platform.OS === 'android') return expect(props.onFocus).toBeUndefined();

  const resize = (height) =>
    props.onLayout({ nativeEvent: { layout: { height } } });
  const note = { measureLayout: (_content, report) => report(0, 400, 300, 96) };
  props.innerViewRef.current = {};
  resize(600);
  props.onFocus({ target: note, stopPropagation() {} });
  expect(scroller.current.scrollTo).not.toHaveBeenCalled();

  resize(260);
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} });
  expect(scroller.current.scrollTo).toHaveBeenCalledWith({ y: 268 });
});
