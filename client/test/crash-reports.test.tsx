import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Updates from 'expo-updates';
import { TurboModuleRegistry } from 'react-native';

import { crashReports } from '@/services/device/crash-reports';

import { launch } from './support/launch';

const PERSONAL = 'Noura Hassan\n    at Olaya St, +966501234567';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

jest.mock('@/app/customer/profile/privacy', () => ({
  PrivacyScreen() {
    throw new TypeError('Noura Hassan\n    at Olaya St, +966501234567');
  },
}));

const mockFetchBundle = jest.fn();

jest.mock('@/app/later-screens', () => {
  mockFetchBundle();
  return jest.requireActual('@/app/later-screens');
});

const { get } = TurboModuleRegistry;

function buildWithFirebase() {
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) =>
      name === 'NativeRNFBTurboCrashlytics' ? {} : get(name),
    );
}

function expectNothingPersonal(report) {
  expect(report.message).toBe('TypeError');
  expect(report.stack).toMatch(/at .*crash-reports\.test/);
  expect(report.stack).not.toMatch(/Noura|Olaya|966/);
  expect(Object.keys(report).filter((key) => key !== 'stack')).toEqual([]);
}

let spies;

beforeEach(() => {
  jest.clearAllMocks();
  mockFetchBundle.mockReset();
  // React logs each error that a boundary catches.
  spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(TurboModuleRegistry, 'get'),
  ];
});

afterEach(() => spies.forEach((spy) => spy.mockRestore()));

// This comes first, as the screens stay loaded once they have been.
test('without Firebase, a screen that fails to load offers a restart and the way back', async () => {
  mockFetchBundle.mockImplementation(() => {
    throw new Error('The bundle could not be fetched');
  });
  await launch('/staff', { locale: 'ar' });
  await screen.findByRole('button', { name: 'إعادة التشغيل' });

  fireEvent.press(screen.getByRole('button', { name: 'رجوع' }));
  await screen.findByRole('tab', { name: 'الرئيسية' });
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a screen that crashes is reported without its message, and offers a restart', async () => {
  buildWithFirebase();
  await launch('/profile');
  fireEvent.press(await screen.findByRole('button', { name: 'Privacy' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));
  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(recordError).toHaveBeenCalledTimes(1));
  expectNothingPersonal(jest.mocked(recordError).mock.lastCall[1]);
});

test("an uncaught error reaches Crashlytics' own handler without its message", async () => {
  buildWithFirebase();
  const usualHandler = ErrorUtils.getGlobalHandler();
  const crashlyticsHandler = jest.fn();
  jest
    .mocked(getCrashlytics)
    .mockImplementationOnce(() =>
      ErrorUtils.setGlobalHandler(crashlyticsHandler),
    );

  await crashReports.start();
  ErrorUtils.getGlobalHandler()(
    Object.assign(new TypeError(PERSONAL), { phone: '+966501234567' }),
    true,
  );
  ErrorUtils.getGlobalHandler()(PERSONAL, false);
  ErrorUtils.setGlobalHandler(usualHandler);

  const [[report, isFatal], [thrownText]] = crashlyticsHandler.mock.calls;
  expectNothingPersonal(report);
  expect(isFatal).toBe(true);
  expect(thrownText.message + thrownText.stack).not.toMatch(/Noura|Olaya|966/);
});
