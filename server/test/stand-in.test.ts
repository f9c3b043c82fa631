import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { listen } from '../listen';
import { readSettings } from '../settings';
import { createStandIn } from '../stand-in/stand-in';
import { startApi } from './support/api';
import { notices } from './support/bookings';
import { clientFor, outcome } from './support/client';
import { riyadh, venueInput } from './support/fixtures';

let standIn, listener, controls;

beforeAll(async () => {
  const settings = readSettings({ PORT: '0' });
  standIn = await createStandIn(settings);
  listener = await listen(standIn, settings);
  controls = supertest(listener.url);
});

afterAll(() => Promise.all([listener.close(), standIn.close()]));

beforeEach(async () => {
  await controls.post('/stand-in/reset').send({ sample: false }).expect(200);
  await controls
    .put('/stand-in/clock')
    .send({ now: riyadh('08:00') })
    .expect(200);
});

/** The same number signs in in every test, which a reset's empty limits allow. */
async function ownerWithRequest() {
  const [guest, phone] = [clientFor(listener.url), '+966501234567'];
  await guest.post('/auth/otp/request', { phone }).expect(200);
  const [{ code }] = (await controls.get(`/stand-in/messages?phone=${phone}`))
    .body.items;
  const user = clientFor(
    listener.url,
    (await guest.post('/auth/otp/verify', { phone, code })).body.token,
  );
  const { body: venue } = await user
    .post('/business/venue', venueInput())
    .expect(201);
  const request = {
    venueId: venue.id,
    serviceId: venue.services[0].id,
    start: riyadh('10:00'),
  };
  return {
    user,
    send: () => user.post('/bookings', request).set('Idempotency-Key', 'one'),
  };
}

test('a reset empties it, or brings the samples back', async () => {
  const listed = async () =>
    (await controls.get('/api/venues')).body.items.length;
  expect(await listed()).toBe(0);
  await controls.post('/stand-in/reset').send({ sample: true }).expect(200);
  expect(await listed()).toBe(20);
});

test('moving the clock runs the jobs that are due, and sets the Date header', async () => {
  const { user, send } = await ownerWithRequest();
  await send().expect(201);
  await controls
    .put('/stand-in/clock')
    .send({ now: riyadh('10:00') })
    .expect(200);
  expect(await notices(user)).toEqual(['requested', 'expired']);
  expect((await user.get('/health')).headers.date).toBe(
    'Thu, 07 Jan 2027 07:00:00 GMT',
  );
});

test('faults strike the next calls in order, and only a dropped reply does the work', async () => {
  const { user, send } = await ownerWithRequest();
  const order = (fault: string, times = 1) =>
    controls
      .post('/stand-in/faults')
      .send({ method: 'POST', path: '/api/bookings', fault, times })
      .expect(200);
  const bookings = async () =>
    (await user.get('/bookings').expect(200)).body.items;

  await order('409', 2);
  await order('401');
  for (const refusal of [
    '409 slot_taken',
    '409 slot_taken',
    '401 unauthorized',
  ])
    expect(outcome(await send())).toBe(refusal);
  await order('timeout');
  await expect(send().timeout(1500)).rejects.toThrow('Timeout');
  expect(await bookings()).toEqual([]);

  await order('drop-reply');
  await expect(send()).rejects.toThrow('socket hang up');
  expect(await bookings()).toEqual([(await send().expect(201)).body]);
});

test('the real server has none of the controls', async () => {
  const { url } = await startApi('sqlite');
  await supertest(url).post('/stand-in/reset').send({}).expect(404);
  await supertest(url).get('/stand-in/messages').expect(404);
});
