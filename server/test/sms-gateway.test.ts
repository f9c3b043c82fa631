import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { MINUTE } from '@venue-booking/core';
import { expect, onTestFinished, test } from 'vitest';

import { webhookSender } from '../services/sms';
import { type Api, describeApi } from './support/api';
import { pending } from './support/bookings';
import { outcome } from './support/client';

async function startGateway(statuses: number[]) {
  const calls = [];
  const server = createServer(async (request, response) => {
    calls.push({
      authorization: request.headers.authorization,
      body: await json(request),
    });
    response.writeHead(statuses.shift()).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return {
    calls,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`,
  };
}

async function after(api: Api, time: number) {
  api.setClock(api.now() + time);
  await Promise.all([api.runJobs(), api.runJobs()]);
  return api.texts.splice(0).map(({ to, text }) => [to, text]);
}

describeApi('the SMS webhook', (start) => {
  test('a gateway failure is reported, and the user may try again at once', async () => {
    const gateway = await startGateway([500, 202]);
    const api = await start({ sendSms: webhookSender(gateway.url, 'secret') });
    const request = { phone: '0501234567', locale: 'ar' };
    expect(outcome(await api.guest.post('/auth/otp/request', request))).toBe(
      '503 sms_failed',
    );
    await api.guest.post('/auth/otp/request', request).expect(200);

    expect(gateway.calls[1]).toEqual({
      authorization: 'Bearer secret',
      body: {
        to: '+966501234567',
        text: expect.stringMatching(/^رمز الدخول: \d{6}$/),
      },
    });
    const code = gateway.calls[1].body.text.slice(-6);
    await api.guest.post('/auth/otp/verify', { ...request, code }).expect(200);
  });
});

describeApi('SMS nudges', (start) => {
  const settings = { SMS_NUDGES: 'on', PUBLIC_URL: 'https://book.example/' };

  test("what is unread after two minutes is texted once, as a link in the reader's language", async () => {
    const api = await start({ settings });
    const [venue, customer] = [await api.venue(), await api.user()];
    await customer.patch('/me', { locale: 'ar' });
    const { id } = await pending(customer, venue, '17:00');
    expect(await after(api, 2 * MINUTE - 1)).toEqual([]);
    expect(await after(api, 1)).toEqual([
      [
        venue.owner.phone,
        'A new booking request is waiting: https://book.example/staff',
      ],
    ]);

    await venue.owner.post(`/staff/bookings/${id}/accept`).expect(200);
    expect(await after(api, 2 * MINUTE)).toEqual([
      [customer.phone, `تم قبول طلب حجزك: https://book.example/bookings/${id}`],
    ]);
    expect(await after(api, 10 * MINUTE)).toEqual([]);
  });

  test('nothing is texted that was read, switched off or already answered', async () => {
    const api = await start({ settings });
    const [venue, reader, silenced] = [
      await api.venue(),
      await api.user(),
      await api.user(),
    ];
    await silenced.patch('/me', { notificationsOn: false });
    for (const [customer, time] of [
      [reader, '16:00'],
      [silenced, '17:00'],
    ] as const) {
      const { id } = await pending(customer, venue, time);
      await venue.owner.post(`/staff/bookings/${id}/decline`).expect(200);
    }
    const { items } = (await reader.get('/notifications')).body;
    await reader
      .post('/notifications/read', { ids: [items[0].id] })
      .expect(200);
    expect(await after(api, 2 * MINUTE)).toEqual([]);
  });

  test('they are off unless the operator turns them on', async () => {
    const api = await start();
    await pending(await api.user(), await api.venue(), '17:00');
    expect(await after(api, 2 * MINUTE)).toEqual([]);
  });

  test('they stop at their own budget, and leave the one for codes whole', async () => {
    const api = await start({
      settings: { ...settings, SMS_DAILY_LIMIT: '1' },
    });
    const venue = await api.venue();
    for (const time of ['16:00', '17:00'])
      await pending(await api.user(), venue, time);
    expect(await after(api, 2 * MINUTE)).toHaveLength(1);
    await api.guest
      .post('/auth/otp/request', { phone: '0501234567' })
      .expect(200);
  });
});
