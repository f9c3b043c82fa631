import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { tokenVault } from '@/services/device/token-vault';
import { openStore } from '@/services/store/store';

import { asStored } from '../../e2e/support/device-state';
import saved from './fixtures/store-0.1.0.json';
import { coldStart } from './support/launch';

// The fixture is what release 0.1.0 wrote on a device, and is never edited.

beforeEach(async () => {
  const { key, value } = asStored(saved);
  await AsyncStorage.setItem(key, value);
  await tokenVault.write('a-token');
});

afterEach(() => jest.restoreAllMocks());

test('a store saved by release 0.1.0 opens whole', async () => {
  const { _persist, ...slices } = saved;
  expect((await openStore()).getState()).toMatchObject(slices);
});

test('its ticket shows with no server, in the language and digits that were chosen', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  await coldStart(`/bookings/${saved.personal.tickets[0].id}/ticket`);

  expect(await screen.findByText('١٧:٠٠')).toBeVisible();
  expect(screen.getByText('صالون النخيل')).toBeVisible();
  expect(screen.getByText('نورة حسن')).toBeVisible();
});
