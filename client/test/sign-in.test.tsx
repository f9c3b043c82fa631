import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { launch, standIn } from './support/launch';

test('signing in keeps the token in the secure store', async () => {
  await launch('/bookings');
  fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '٠٥٠١٢٣٤٥٦٧',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(
    await screen.findByLabelText('Verification code'),
    await standIn.codeFor('+966501234567'),
  );

  await waitFor(async () =>
    expect(await SecureStore.getItemAsync('session-token')).toEqual(
      expect.any(String),
    ),
  );
  expect(screen.queryByLabelText('Verification code')).toBeNull();
});
