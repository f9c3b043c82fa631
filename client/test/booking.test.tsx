import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ar } from '@/locales/ar';
import { en } from '@/locales/en';
import { navigationRef } from '@/services/navigation';

import { confirmedBooking } from '../../e2e/support/scenes';
import {
  coldStart,
  everyDay,
  HAIRCUT,
  launch,
  press,
  riyadh,
  setOnline,
  standIn,
} from './support/launch';

const formPath = (venue) => `/venues/${venue.id}/book/${venue.services[0].id}`;

const stored = () => AsyncStorage.getItem('persist:venue-booking');

/** A request for 17:00 today, after the venue's answers. */
async function booked(...answers) {
  const { venue, staff } = await standIn.registerVenue();
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-06 17:00');
  for (const [action, body] of answers)
    await staff.post(`/staff/bookings/${id}/${action}`, body);
  return { venue, customer, booking: await customer.get(`/bookings/${id}`) };
}

const { fetch } = globalThis;
afterEach(() => void (globalThis.fetch = fetch));

test('a first request saves the name, is felt, and leaves the form out of the back stack', async () => {
  const { venue } = await standIn.registerVenue();
  const customer = await standIn.signIn({ name: '' });
  await launch(`${formPath(venue)}?start=${riyadh('2027-01-08 17:00')}`, {
    as: customer,
  });
  await screen.findByRole('radio', { name: '17:00', checked: true });
  fireEvent.changeText(screen.getByLabelText('Your name'), ' Noura ');
  fireEvent.changeText(screen.getByLabelText(/^Note for/), 'First visit');

  setOnline(false);
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  await setOnline(true);
  await press('Send request');

  await screen.findByRole('button', { name: 'Book another person' });
  expect(notificationAsync).toHaveBeenLastCalledWith('success');
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: 'Customer' },
  ]);
  expect((await act(() => customer.get('/bookings'))).items).toMatchObject([
    {
      personName: 'Noura',
      start: riyadh('2027-01-08 17:00'),
      note: 'First visit',
    },
  ]);
});

test.each([
  ['en', en.calendar.chooseDate, 1],
  ['ar', ar.calendar.chooseDate, -1],
])(
  'the date strip draws further days as it is scrolled, in %s',
  async (locale, label, way) => {
    const { venue } = await standIn.registerVenue();
    await launch(formPath(venue), { as: await standIn.signIn(), locale });
    const strip = await screen.findByLabelText(label);
    const days = () => screen.getAllByRole('radio', { name: /2027/ });
    const [view, tile] = [400, 80];
    fireEvent(strip, 'layout', { nativeEvent: { layout: { width: view } } });
    fireEvent(strip, 'contentSizeChange', 91 * tile, 100);
    expect(days()).toHaveLength(14);

    // A phone counts from the left edge, where Arabic has its last day.
    const start = way > 0 ? 0 : 91 * tile - view;
    fireEvent.scroll(strip, {
      nativeEvent: { contentOffset: { x: start + way * 20 * tile, y: 0 } },
    });
    expect(days()).toHaveLength(35);
  },
);

test('after the day’s last time, the next person gets the first time of the next free day', async () => {
  const { venue } = await standIn.registerVenue({
    hours: everyDay('16:00', '18:00').filter(({ day }) => day !== 4),
  });
  const customer = await standIn.signIn();
  const { id } = await customer.book(venue, '2027-01-06 17:00');
  await launch(`${formPath(venue)}?follow=${id}`, { as: customer });

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sara');
  await press('Daughter', 'radio');
  await press('Save');
  await screen.findByRole('radio', { name: 'Sara', checked: true });
  await screen.findByText('Fri, 8 Jan · 16:00');
});

test('a time taken meanwhile is felt, and the nearest ones are offered', async () => {
  const { venue } = await standIn.registerVenue();
  const rival = await standIn.signIn();
  await launch(formPath(venue), { as: await standIn.signIn() });
  await press('17:00', 'radio');
  globalThis.fetch = async (request, options) => {
    // The rival gets there while this request is on its way.
    if (request.method === 'POST' && request.url.endsWith('/bookings'))
      await rival.book(venue, '2027-01-06 17:00');
    return fetch(request, options);
  };
  await press('Send request');

  await screen.findByRole('radio', { name: '17:00, taken', disabled: true });
  expect(notificationAsync).toHaveBeenLastCalledWith('error');
  await press('18:00');
  expect(screen.getByRole('radio', { name: '18:00' })).toBeChecked();
});

test('an accepted proposal’s ticket shows after a cold start with no connection', async () => {
  const { customer, booking } = await booked([
    'propose',
    { start: riyadh('2027-01-06 18:30') },
  ]);
  await launch('/bookings', { as: customer });
  await press('Accept new time');
  await screen.findByText('Confirmed');
  const { ticketCode } = await act(() =>
    customer.get(`/bookings/${booking.id}`),
  );
  await waitFor(async () => expect(await stored()).toContain(ticketCode));

  await coldStart('/bookings', () => {
    globalThis.fetch = () => Promise.reject(new TypeError('No network'));
  });
  setOnline(false);
  await press('Show e-ticket');
  await screen.findByLabelText('QR code of your ticket');
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
    `bk:${booking.id}:${ticketCode}`,
  );
  expect(screen.getByText('18:30')).toBeVisible();
});

test('tickets beyond the first page of bookings are saved too', async () => {
  const salon = await standIn.registerVenue({
    services: [{ ...HAIRCUT, capacityPerSlot: 101 }],
  });
  const customer = await standIn.signIn();
  for (let count = 0; count < 101; count++)
    await confirmedBooking(salon, customer, '2027-01-07 17:00');
  await customer.patch('/me', { notificationsOn: false });
  await launch('/privacy', { as: customer });

  await waitFor(async () =>
    expect((await stored()).match(/ticketCode/g)).toHaveLength(101),
  );
});

test('once it is too late to cancel, the venue is a call away', async () => {
  const { customer, booking } = await booked(['accept']);
  await standIn.setClock(riyadh('2027-01-06 15:01'));
  await launch(`/bookings/${booking.id}`, { as: customer });

  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await press('Call the venue');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+966112345678');
});

test('a review needs its stars, and going back asks before its text is lost', async () => {
  const { venue, customer, booking } = await booked(['accept'], ['complete']);
  await launch(`/bookings/${booking.id}`, { as: customer });
  await press('Write review');
  fireEvent.changeText(await screen.findByLabelText(/^Your review/), 'Sharp');

  act(() => navigationRef.goBack());
  await press('Keep writing');
  await press('Submit review');
  await screen.findByText('Choose from 1 to 5 stars.');
  await press('4 stars', 'radio');
  await waitFor(() => expect(screen.queryByText(/^Choose from/)).toBeNull());
  await press('Submit review');

  await screen.findByText('History');
  await waitFor(() => expect(screen.queryByText('Write review')).toBeNull());
  expect(
    (await act(() => customer.get(`/venues/${venue.id}`))).reviews,
  ).toMatchObject([{ stars: 4, text: 'Sharp', authorName: 'Noura' }]);
});
