import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HOUR } from '@venue-booking/core';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';

import { onDeviceClock } from '@/services/clock';
import { navigationRef } from '@/services/navigation';

import { coldStart, launch, press, riyadh, standIn } from './support/launch';
import { notificationCentre as phone } from './support/notification-centre';

const ACCEPTED = 'Your request was accepted';
const REMINDER = 'Reminder: open your booking to check it before you go';

let venue, staff, noura, booking;

beforeEach(async () => {
  ({ venue, staff } = await standIn.registerVenue({ acceptsQueue: true }));
  noura = await standIn.signIn();
  booking = await noura.book(venue, '2027-01-07 10:00');
  phone.status = 'granted';
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

const answer = (action, body?) =>
  staff.post(`/staff/bookings/${booking.id}/${action}`, body);
const bookingsTab = (unread) =>
  screen.findByRole('tab', {
    name: unread ? `Bookings, ${unread} new` : 'Bookings',
  });
const titles = () => phone.presented.map(({ title }) => title);
const firstOf = (requests) => [...requests.values()][0];
const reaches = (name, params?) =>
  waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name,
      ...(params && { params }),
    }),
  );
const stored = (text) =>
  waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:venue-booking')).toContain(text),
  );

function setAppState(state) {
  AppState.currentState = state;
  act(() => {
    for (const [event, listener] of jest.mocked(AppState.addEventListener).mock
      .calls)
      if (event === 'change') listener(state);
  });
}

describe('an answer', () => {
  test('shows as a toast, a quiet alert and both badges, until its toast opens the booking', async () => {
    await launch('/profile', { as: noura });
    await answer('accept');

    const toast = await screen.findByText(ACCEPTED);
    await bookingsTab(1);
    expect(
      jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall,
    ).toEqual(Platform.select({ ios: [ACCEPTED] }));
    await waitFor(() => expect(phone.badge).toBe(1));
    expect(phone.presented).toMatchObject([
      {
        title: ACCEPTED,
        body: expect.stringMatching(/Palm Salon.*7 January.*29 Rajab.*10:00/),
        shouldShowBanner: false,
        shouldShowList: true,
      },
    ]);
    expect(phone.channels.has(firstOf(phone.listed).trigger.channelId)).toBe(
      Platform.OS === 'android',
    );

    fireEvent.press(toast);
    await reaches('Booking', { bookingId: booking.id });
    await waitFor(() => expect(phone.badge).toBe(0));
    expect(phone.listed.size).toBe(0);
  });

  test('is announced once, though it is still unread after a restart', async () => {
    await launch('/profile', { as: noura });
    await answer('propose', { start: riyadh('2027-01-07 12:00') });
    await bookingsTab(1);
    await stored((await noura.get('/notifications')).items[0].id);

    await coldStart('/profile');
    await bookingsTab(1);
    await answer('decline');
    await waitFor(() =>
      expect(titles()).toEqual([
        'The venue proposed another time',
        'Your request was declined',
      ]),
    );
    expect(phone.listed.size).toBe(1);
  });

  test('stays unread while the phone is locked on that very booking', async () => {
    await launch(`/bookings/${booking.id}`, { as: noura });
    setAppState('background');
    await answer('accept');

    await waitFor(() =>
      expect(phone.presented).toMatchObject([{ shouldShowBanner: true }]),
    );
    expect(screen.queryByText(ACCEPTED)).toBeNull();
    expect((await noura.get('/notifications')).unread).toBe(1);

    await waitFor(() => expect(phone.badge).toBe(1));
    setAppState('active');
    await waitFor(() => expect(phone.badge).toBe(0));
  });

  test('opens its booking when tapped with the app closed, and only that once', async () => {
    await launch('/profile', { as: noura });
    await answer('accept');
    await waitFor(() => expect(phone.listed.size).toBe(1));

    await coldStart(undefined, () => phone.tap(firstOf(phone.listed)));
    await reaches('Booking', { bookingId: booking.id });
    await coldStart();
    await screen.findByRole('tab', { name: 'Home' });
    await reaches('Home');
  });

  test('is worded in Arabic, with the chosen digits', async () => {
    await launch('/profile', { as: noura, locale: 'ar', arabicDigits: true });
    await answer('accept');
    await waitFor(() =>
      expect(phone.presented).toMatchObject([
        { title: 'قُبل طلبك', body: expect.stringMatching(/٢٩ رجب.*١٠:٠٠/) },
      ]),
    );
  });

  test('with notifications off, moves only the badge inside the app', async () => {
    await launch('/profile', { as: noura });
    fireEvent.press(
      await screen.findByRole('switch', { name: /Notifications/ }),
    );
    await stored('notificationsOn\\":false');
    await answer('accept');

    await bookingsTab(1);
    await stored('ticketCode');
    expect(screen.queryByText(ACCEPTED)).toBeNull();
    expect(phone).toMatchObject({ presented: [], badge: 0 });
    expect(phone.scheduled.size).toBe(0);
  });
});

test('a request alerts staff, and a tap opens their inbox', async () => {
  await launch('/profile', { as: staff });
  await waitFor(() => expect(titles()).toEqual(['New booking request']));
  await bookingsTab(0);

  act(() => phone.tap(firstOf(phone.listed)));
  await reaches('Inbox');
  await waitFor(() => expect(phone.badge).toBe(0));
});

describe('permission', () => {
  beforeEach(() => {
    phone.status = 'undetermined';
  });

  test('is asked for once a request is sent, and not before', async () => {
    const salma = await standIn.signIn({ name: 'Salma' });
    await launch(`/venues/${venue.id}/book/${venue.services[0].id}`, {
      as: salma,
    });
    fireEvent.press(await screen.findByRole('radio', { name: /^15:00/ }));
    expect(phone.prompts).toBe(0);

    await press('Send request');
    await waitFor(() => expect(phone.prompts).toBe(1));
  });

  test('is asked for with the first number taken, and not again', async () => {
    phone.answer = 'denied';
    await launch(`/venues/${venue.id}/queue`, { as: noura });
    await press('Take number');
    await waitFor(() => expect(phone.prompts).toBe(1));

    await screen.findByText('Your number');
    await noura.post(`/queue/${venue.id}/leave`);
    setAppState('active');
    await press('Take number');
    await screen.findByText('Your number');
    expect(phone.prompts).toBe(1);
  });

  test('once refused, leaves the toast and the badge, and leads to the settings', async () => {
    phone.answer = 'denied';
    await launch('/profile', { as: noura });
    await press('Allow alerts');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await answer('accept');
    await screen.findByText(ACCEPTED);
    await bookingsTab(1);
    await stored('ticketCode');
    expect([phone.presented, phone.scheduled.size]).toEqual([[], 0]);

    phone.status = 'granted';
    setAppState('active');
    await waitFor(() => expect(phone.scheduled.size).toBe(1));
  });
});

describe('the reminder', () => {
  const due = () => Date.parse(booking.start) - 3 * HOUR;
  const scheduled = (count) =>
    waitFor(() => expect(phone.scheduled.size).toBe(count));

  beforeEach(() => staff.post(`/staff/bookings/${booking.id}/accept`));

  test("is scheduled three hours ahead, and is not doubled by the server's", async () => {
    await launch('/profile', { as: noura });
    await scheduled(1);
    const reminder = firstOf(phone.scheduled);
    expect(reminder.trigger).toMatchObject({
      type: 'date',
      date: onDeviceClock(due()),
    });
    await stored(reminder.identifier);

    await phone.present(reminder);
    await standIn.setClock(new Date(due()).toISOString());
    await coldStart('/profile');
    await bookingsTab(2);
    expect(screen.queryByText(REMINDER)).toBeNull();
    expect(
      phone.presented.filter(({ title }) => title === REMINDER),
    ).toMatchObject([{ shouldShowBanner: true, shouldPlaySound: true }]);

    act(() => phone.tap(reminder));
    await reaches('Booking', { bookingId: booking.id });
  });

  test("is the server's when the phone learnt of the ticket too late", async () => {
    await standIn.setClock(riyadh('2027-01-07 08:00'));
    await launch('/profile', { as: noura });
    await screen.findByText(REMINDER);
    expect(phone.scheduled.size).toBe(0);
  });

  test('is not set for a booking confirmed within three hours of its start', async () => {
    const soon = await noura.book(venue, '2027-01-06 11:00');
    await staff.post(`/staff/bookings/${soon.id}/accept`);
    await launch('/profile', { as: noura });
    await scheduled(1);
    expect(firstOf(phone.scheduled).identifier).toContain(booking.id);
  });

  test('is withdrawn when the venue cancels', async () => {
    await launch('/profile', { as: noura });
    await scheduled(1);
    await answer('cancel', { reason: 'closed_then' });
    await scheduled(0);
  });

  test('goes on sign-out, with the alerts and the badge', async () => {
    await launch('/profile', { as: noura });
    await scheduled(1);
    await waitFor(() =>
      expect([phone.badge, phone.listed.size]).toEqual([1, 1]),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await scheduled(0);
    await waitFor(() =>
      expect([phone.badge, phone.listed.size]).toEqual([0, 0]),
    );
  });
});
