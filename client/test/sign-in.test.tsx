import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { pressHardwareBack } from './support/hardware-back';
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

async function reachCodeStep() {
  fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '0501234567',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return screen.findByLabelText('Verification code');
}

test('the fields open the right keypads, and the code can be filled in from the text', async () => {
  await launch('/bookings');
  expect((await screen.findByLabelText('Mobile number')).props).toMatchObject({
    inputMode: 'tel',
    autoComplete: 'tel',
  });
  expect((await reachCodeStep()).props).toMatchObject({
    inputMode: 'numeric',
    autoComplete: Platform.OS === 'android' ? 'sms-otp' : 'one-time-code',
  });
});

test('with Arabic-Indic digits, typing on after a wrong code starts a new one', async () => {
  await launch('/bookings', { locale: 'ar', arabicDigits: true });
  fireEvent.changeText(
    await screen.findByLabelText('رقم الجوال'),
    '0501234567',
  );
  fireEvent.press(screen.getByRole('button', { name: 'إرسال الرمز' }));
  const code = await screen.findByLabelText('رمز التحقق');
  const right = await standIn.codeFor('+966501234567');
  fireEvent.changeText(code, right === '111111' ? '٢٢٢٢٢٢' : '١١١١١١');
  await screen.findByRole('alert');

  fireEvent.changeText(code, `${code.props.value}٧`);
  expect(code).toHaveDisplayValue('٧');
});

test('going back leads from the code to the number, and then to the venue', async () => {
  const goBack = () =>
    Platform.OS === 'android'
      ? pressHardwareBack()
      : fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  const { venue } = await standIn.registerVenue();
  await launch(`/venues/${venue.id}`);
  fireEvent.press(await screen.findByRole('button', { name: 'Book Haircut' }));
  await reachCodeStep();

  goBack();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '0501234567',
  );
  goBack();
  expect(
    await screen.findByRole('button', { name: 'Book Haircut' }),
  ).toBeVisible();
  expect(screen.queryByLabelText('Mobile number')).toBeNull();
});

test('a sign-in left open in another tab does not take the back button', async () => {
  const { venue } = await standIn.registerVenue();
  await launch();
  fireEvent.press(await screen.findByRole('tab', { name: 'Bookings' }));
  await reachCodeStep();
  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  fireEvent.press(await screen.findByText(venue.name.en));
  await screen.findByRole('button', { name: 'Book Haircut' });

  pressHardwareBack();
  expect(screen.queryByRole('button', { name: 'Book Haircut' })).toBeNull();
});
