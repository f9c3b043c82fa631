import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { Linking, Modal, Platform } from 'react-native';

import { confirmedBooking } from '../../e2e/support/scenes';
import {
  coldStart,
  launch,
  press,
  riyadh,
  setOnline,
  standIn,
} from './support/launch';

async function inboxWithRequest() {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-07 17:00');
  await launch('/staff', { as: staff });
  await screen.findByText('Noura Hassan');
  return { customer, stored: () => customer.get(`/bookings/${id}`) };
}

/** Answers the phone's picker, and gives back what each of its steps was opened with. */
async function pickOnPhone(day, moment) {
  if (Platform.OS === 'ios') {
    const { props } = screen.UNSAFE_getByType(DateTimePicker);
    act(() => props.onValueChange({}, moment));
    return [props];
  }
  const open = jest.mocked(DateTimePickerAndroid.open);
  await press(/^Or choose any time/);
  for (const answer of [day, moment])
    act(() => open.mock.lastCall[0].onValueChange({}, answer));
  return open.mock.calls.map(([options]) => options);
}

test('the phone’s picker proposes a time in the venue’s zone, shown in both calendars', async () => {
  const { stored } = await inboxWithRequest();
  await press('New time');
  await screen.findByText('Tap a time to send it.');

  const day = new Date(riyadh('2027-01-09 17:00'));
  const steps = await pickOnPhone(day, new Date('2027-01-09T15:30:27.500Z'));
  const timeZoneName = 'Asia/Riyadh';
  const minimumDate = new Date(riyadh('2027-01-06 00:00'));
  expect(steps).toMatchObject(
    Platform.select({
      ios: [{ mode: 'datetime', timeZoneName, minimumDate }],
      android: [
        { mode: 'date', timeZoneName, minimumDate },
        { mode: 'time', timeZoneName, value: day, is24Hour: true },
      ],
    }),
  );
  expect(screen.getByText('Saturday, 9 January 2027 · 18:30')).toBeVisible();
  expect(screen.getByText(/^1 Sha’ban 1448 AH/)).toBeVisible();

  await press('Propose 18:30');
  await screen.findByText('Waiting for the customer');
  expect((await stored()).proposedStart).toBe('2027-01-09T15:30:00.000Z');
});

test('staff can call the customer, and accept only while online', async () => {
  const { customer, stored } = await inboxWithRequest();
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await press('Call Noura Hassan');
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${customer.phone}`);

  setOnline(false);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  await setOnline(true);
  await press('Accept');
  await screen.findByText('Your answer has been sent.');
  expect((await stored()).status).toBe('confirmed');
});

test('a reason typed before the dialog was closed is still there', async () => {
  const { stored } = await inboxWithRequest();
  await press('Decline');
  await press('Another reason', 'radio');
  fireEvent.changeText(
    screen.getByLabelText('Message to the customer'),
    'No water today',
  );
  await press('Close');

  await press('Decline');
  await press('Decline request');
  await screen.findByText('Your answer has been sent.');
  expect((await stored()).declineReason).toBe('No water today');
});

test('a booking is cancelled from the agenda, on iOS within the one modal', async () => {
  const salon = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await confirmedBooking(salon, customer, '2027-01-07 17:00');
  await launch('/staff/agenda?date=2027-01-07', { as: salon.staff });
  await press(/Noura Hassan/);
  await press(/^Cancel/);
  await press('Another reason', 'radio');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 2,
  );

  fireEvent.changeText(
    screen.getByLabelText('Message to the customer'),
    'No water today',
  );
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', { name: /^Cancel/ }).at(-1)),
  );
  await waitFor(() => expect(screen.UNSAFE_queryByType(Modal)).toBeNull());
  expect((await customer.get(`/bookings/${id}`)).status).toBe('cancelled');
});

test('the phone reopens on the side that was last used', async () => {
  await inboxWithRequest();
  await coldStart();
  await screen.findByText('Waiting for your answer');

  await press('Profile', 'tab');
  await press(/customer/i);
  await screen.findByRole('button', { name: /^Palm Salon/ });
  await coldStart();
  await screen.findByText('Palm Salon');
  expect(
    screen.queryByRole('tab', { name: /Inbox/, includeHiddenElements: true }),
  ).toBeNull();
});

describe('scanning', () => {
  async function openScanner(permission) {
    const salon = await standIn.registerVenue();
    const customer = await standIn.signIn();
    const { id, ticketCode } = await confirmedBooking(
      salon,
      customer,
      '2027-01-06 10:00',
    );
    jest
      .mocked(Camera.requestCameraPermissionsAsync)
      .mockResolvedValue(permission);
    jest.mocked(notificationAsync).mockClear();
    await launch('/staff', { as: salon.staff });
    await press('Scan ticket');
    return {
      ticket: `bk:${id}:${ticketCode}`,
      stored: () => customer.get(`/bookings/${id}`),
    };
  }

  async function show(data) {
    const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
    act(() => {
      for (let frame = 0; frame < 5; frame++)
        camera.props.onBarcodeScanned({ data });
    });
  }

  test('a code held before the camera is sent once, and each result is felt', async () => {
    const { ticket, stored } = await openScanner({ granted: true });
    await show('https://example.com');
    await screen.findByText('Ticket not valid here');
    await press('Scan next ticket');

    await show(ticket);
    await screen.findByText('Checked in');
    await show(ticket);
    await press('Scan next ticket');
    await show(ticket);

    expect(screen.getByText(/^Point the camera/)).toBeVisible();
    expect(jest.mocked(notificationAsync).mock.calls).toEqual([
      ['error'],
      ['success'],
    ]);
    expect((await stored()).status).toBe('completed');
  });

  test('a refused camera leads to Settings, or to completing the visit in the agenda', async () => {
    const { stored } = await openScanner({
      granted: false,
      canAskAgain: false,
    });
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await press('Open the agenda');
    await press(/Noura Hassan/);
    await press('Complete');
    await screen.findByText(/^Visit completed for/);
    expect((await stored()).status).toBe('completed');
  });
});
