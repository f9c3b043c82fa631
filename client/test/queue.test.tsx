import { screen } from '@testing-library/react-native';
import { SECOND } from '@venue-booking/core';

import { retryDelay } from '@/services/live/hub';

import { launch, press, setOnline, standIn } from './support/launch';

test('a number is taken, called and served, and the screen follows each step', async () => {
  const { venue, staff } = await standIn.registerVenue({ acceptsQueue: true });
  const callNext = () => staff.post('/staff/queue/call-next');
  await staff.post('/staff/queue/give');
  await launch(`/venues/${venue.id}/queue`, { as: await standIn.signIn() });

  await press('Take number');
  await screen.findByText('1 ahead');
  await callNext();
  await screen.findByText('Called: you are next');
  await callNext();
  await screen.findByText('Called: it’s your turn');
  await callNext();
  await screen.findByText('Number 2 is no longer in the queue.');

  setOnline(false);
  expect(screen.getByRole('button', { name: 'Take number' })).toBeDisabled();
});

test('a held number shows in My bookings, and can be given up', async () => {
  const { venue } = await standIn.registerVenue({ acceptsQueue: true });
  const noura = await standIn.signIn();
  await noura.post(`/queue/${venue.id}/take`);
  await launch('/bookings', { as: noura });

  await press(/Nobody waiting ahead/);
  await press('Leave');
  await press('Leave the queue');
  await screen.findByRole('button', { name: 'Take number' });
  expect(await noura.get('/me/queue')).toEqual({ items: [] });
});

test('a number whose reply was lost can be given up, and another taken at once', async () => {
  const { venue } = await standIn.registerVenue({ acceptsQueue: true });
  const noura = await standIn.signIn();
  await standIn.fault('POST', `/api/queue/${venue.id}/take`, 'drop-reply');
  await launch(`/venues/${venue.id}/queue`, { as: noura });

  await press('Take number');
  await press('Leave');
  await press('Leave the queue');
  await press('Take number');
  await screen.findByRole('button', { name: 'Leave' });
  expect((await noura.get(`/queue/${venue.id}`)).mine.number).toBe(2);
});

test('the wait before trying the hub again doubles up to half a minute, and is spread out', () => {
  const seconds = (random) =>
    [0, 1, 2, 3, 4, 5, 10_000].map(
      (failures) => retryDelay(failures, random) / SECOND,
    );
  expect(seconds(1)).toEqual([1, 2, 4, 8, 16, 30, 30]);
  expect(seconds(0)).toEqual([0.5, 1, 2, 4, 8, 15, 15]);
});
