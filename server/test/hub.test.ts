import { once } from 'node:events';

import { expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { describeApi } from './support/api';
import { pending } from './support/bookings';
import { joinHub } from './support/hub';

function openSocket(url: string, token: string) {
  return new WebSocket(
    `${url.replace('http', 'ws')}/api/hub?access_token=${token}`,
  );
}

describeApi('the hub', (start) => {
  test('a change reaches the customer and the staff, and nobody else', async () => {
    const api = await start();
    const [venue, elsewhere, customer] = [
      await api.venue(),
      await api.venue(),
      await api.user(),
    ];
    const [own, staff, other] = await Promise.all(
      [customer, venue.owner, elsewhere.owner].map(({ token }) =>
        joinHub(api.url, token),
      ),
    );
    const { id: bookingId } = await pending(customer, venue, '17:00');
    await venue.owner.post(`/staff/bookings/${bookingId}/accept`).expect(200);
    await venue.owner.post(`/staff/bookings/${bookingId}/accept`).expect(409);
    const last = await pending(await api.user(), elsewhere, '17:00');

    for (const { changes } of [own, staff])
      await expect
        .poll(() => changes)
        .toEqual([
          { bookingId, status: 'pending' },
          { bookingId, status: 'confirmed' },
        ]);
    await expect
      .poll(() => other.changes)
      .toEqual([{ bookingId: last.id, status: 'pending' }]);
  });

  test('a connection needs a session, and closes when that ends', async () => {
    const api = await start();
    const [refusal] = await once(openSocket(api.url, 'stale'), 'error');
    expect(refusal.message).toContain('401');

    const user = await api.user();
    const { connection, closed } = await joinHub(api.url, user.token);
    await expect(connection.invoke('anything')).rejects.toThrow('no methods');
    await user.post('/auth/sign-out').expect(204);
    expect((await closed).message).toContain('The session has ended');
  });

  test('a frame that is not SignalR, or is too large, closes that socket alone', async () => {
    const api = await start();
    const { token } = await api.user();
    const handshake = '{"protocol":"json","version":1}\u001e';
    for (const frames of [
      ['null'],
      ['{"protocol":"messagepack"}'],
      [handshake, '{'],
      [handshake, 'x'.repeat(5000)],
    ]) {
      const socket = openSocket(api.url, token);
      await once(socket, 'open');
      for (const frame of frames) socket.send(frame);
      await once(socket, 'close');
    }
    await api.guest.get('/health').expect(200);
  });

  test('a user holds at most 20 connections', async () => {
    const api = await start();
    const { token } = await api.user();
    await Promise.all(
      Array.from({ length: 20 }, () => joinHub(api.url, token)),
    );
    const [refusal] = await once(openSocket(api.url, token), 'error');
    expect(refusal.message).toContain('429');
  });
});
