import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app/app';
import { en } from '@/locales/en';
import { tokenVault } from '@/services/device/token-vault';
import { navigationRef } from '@/services/navigation';

import { rememberedState } from '../../../e2e/support/device-state';
import { standInAt } from '../../../e2e/support/stand-in';

export * from '../../../e2e/support/stand-in';

/** An empty server with its clock held at `NOW`, for each test of a file that imports this. */
export const standIn = standInAt(process.env.EXPO_PUBLIC_API_URL);

beforeEach(() => standIn.reset());

/** Starts the whole app with whatever the device holds, from a deep link when given a path. */
export async function coldStart(path?, whileClosed?) {
  if (navigationRef.isReady()) screen.unmount();
  await whileClosed?.();
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `venuebooking:/${path}` : null);
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Starts the app on a device that is past its first launch. */
export async function launch(
  path?,
  { as: person, locale = 'en', arabicDigits } = {},
) {
  const { key, value } = rememberedState({
    locale,
    arabicDigits,
    user: person?.user,
  });
  await AsyncStorage.setItem(key, value);
  await tokenVault.write(person?.token ?? null);
  await coldStart(path);
}

/** Waits for a control and presses it, without waiting for what the press sets off. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export const offlineBanner = () => screen.queryByText(en.common.offline);

/** The system's word on the network. Being connected counts only once the server has answered. */
export function setNetwork(state) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  act(() => listener(state));
}

export async function setOnline(isConnected) {
  setNetwork({ isConnected });
  if (isConnected) await waitFor(() => expect(offlineBanner()).toBeNull());
}
