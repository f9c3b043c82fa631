import { expect, test } from 'vitest';

import { type Api, describeApi } from './support/api';
import { notices } from './support/bookings';
import { outcome, tally } from './support/client';
import { everyDay, riyadh } from './support/fixtures';

const TOMORROW = '2027-01-08';

async function openLab(api: Api, changes = {}) {
  api.setClock(riyadh('15:00'));
  const lab = await api.venue({
    category: 'lab',
    acceptsQueue: true,
    ...changes,
  });
  const path = `/queue/${lab.id}`;
  return {
    ...lab,
    path,
    callNext: () => lab.owner.post('/staff/queue/call-next').expect(200),
    /** New customers, who take their numbers one after another. */
    async line(count: number) {
      const customers = [];
      while (customers.length < count) {
        const customer = await api.user();
        await customer.post(`${path}/take`).expect(201);
        customers.push(customer);
      }
      return customers;
    },
  };
}

describeApi('the lab queue', (start) => {
  test('number 3 has two ahead, and is called by the second press', async () => {
    const api = await start();
    const lab = await openLab(api);
    const [first, second] = await lab.line(2);
    const me = await api.user();
    const events = [];
    api.runtime.events.on(
      'event',
      ({ to, ...event }) => to.includes(me.id) && events.push(event),
    );

    expect((await me.post(`${lab.path}/take`)).body).toEqual({
      number: 3,
      status: 'waiting',
      peopleAhead: 2,
    });
    expect((await lab.callNext()).body).toEqual({
      nowServing: 1,
      called: [1, 2],
      waiting: 1,
    });
    expect((await lab.callNext()).body).toEqual({
      nowServing: 2,
      called: [2, 3],
      waiting: 0,
    });

    const mine = { number: 3, status: 'called', peopleAhead: 0 };
    expect((await me.get(lab.path)).body).toEqual({
      open: true,
      nowServing: 2,
      waiting: 0,
      mine,
    });
    expect((await me.get('/me/queue')).body.items).toMatchObject([
      { ...mine, nowServing: 2, venue: { id: lab.id } },
    ]);
    expect((await first.get(lab.path)).body.mine).toBeNull();
    expect((await api.guest.get(lab.path)).body.mine).toBeNull();

    expect(await notices(first)).toEqual(['queue_called']);
    expect(await notices(second)).toEqual(['queue_called', 'queue_called']);
    const changed = { name: 'queueChanged', payload: { venueId: lab.id } };
    expect(events).toEqual([
      changed,
      changed,
      { name: 'queueCalled', payload: { venueId: lab.id, number: 3 } },
      changed,
    ]);
  });

  test('100 simultaneous takes give 1 to 100', async () => {
    const api = await start();
    const lab = await openLab(api);
    const customers = await Promise.all(
      Array.from({ length: 100 }, () => api.user()),
    );
    const taken = await Promise.all(
      customers.map((customer) =>
        customer.post(`${lab.path}/take`).expect(201),
      ),
    );
    expect(taken.map(({ body }) => body.number).sort((a, b) => a - b)).toEqual(
      customers.map((_, index) => index + 1),
    );
  });

  test('a user holds one number, and a number that was given up is not reused', async () => {
    const api = await start();
    const lab = await openLab(api);
    const me = await api.user();
    const takes = await Promise.all(
      [1, 2, 3].map(() => me.post(`${lab.path}/take`)),
    );
    expect(tally(takes)).toEqual({ 201: 1, '409 already_queued': 2 });

    expect((await me.post(`${lab.path}/leave`)).body).toMatchObject({
      number: 1,
      status: 'left',
    });
    expect(outcome(await me.post(`${lab.path}/leave`))).toBe('404 not_found');
    expect(
      (await lab.owner.post('/staff/queue/give').expect(201)).body.number,
    ).toBe(2);
    expect((await me.post(`${lab.path}/take`)).body).toMatchObject({
      number: 3,
      peopleAhead: 1,
    });
  });

  test('each is told once when three are ahead, or when the count drops past three', async () => {
    const api = await start();
    const lab = await openLab(api);
    const line = await lab.line(8);
    const toldNear = async () =>
      (await Promise.all(line.map(notices))).map(
        (kinds) => kinds.filter((kind) => kind === 'queue_near').length,
      );

    expect(await toldNear()).toEqual([0, 0, 0, 1, 0, 0, 0, 0]);
    await lab.callNext();
    expect(await toldNear()).toEqual([0, 0, 0, 1, 1, 1, 0, 0]);
    await line[2].post(`${lab.path}/leave`).expect(200);
    expect(await toldNear()).toEqual([0, 0, 0, 1, 1, 1, 1, 0]);
  });

  test('a retried "Call next" advances once', async () => {
    const api = await start();
    const lab = await openLab(api);
    await lab.line(3);
    const presses = await Promise.all(
      [1, 2, 3].map(() => lab.callNext().set('Idempotency-Key', 'press')),
    );
    expect(presses.map(({ body }) => body.nowServing)).toEqual([1, 1, 1]);
    expect((await lab.owner.get('/staff/queue')).body).toEqual(presses[0].body);
  });

  test('numbers restart at midnight, behind those still waiting', async () => {
    const api = await start();
    const lab = await openLab(api, { hours: everyDay('00:00', '00:00') });
    api.setClock(riyadh('23:59'));
    await lab.line(2);
    api.setClock(riyadh('00:00', TOMORROW));
    const me = await api.user();
    expect((await me.post(`${lab.path}/take`)).body).toMatchObject({
      number: 1,
      peopleAhead: 2,
    });
    await lab.callNext();
    expect((await lab.callNext()).body.called).toEqual([2, 1]);
  });

  test('no number is given while closed, paused, or where there is no queue', async () => {
    const api = await start();
    const lab = await openLab(api);
    const barber = await api.venue();
    const [holder] = await lab.line(1);
    const me = await api.user();
    expect(outcome(await me.post(`/queue/${barber.id}/take`))).toBe(
      '409 queue_closed',
    );

    api.setClock(riyadh('21:00'));
    expect(outcome(await me.post(`${lab.path}/take`))).toBe('409 queue_closed');
    expect(outcome(await lab.owner.post('/staff/queue/give'))).toBe(
      '409 queue_closed',
    );

    api.setClock(riyadh('16:00'));
    await lab.owner.patch('/business/venue', { paused: true }).expect(200);
    expect(outcome(await me.post(`${lab.path}/take`))).toBe('404 not_found');
    expect(outcome(await me.get(lab.path))).toBe('404 not_found');
    expect((await holder.get(lab.path)).body).toMatchObject({
      open: false,
      mine: { number: 1 },
    });
  });

  test('a leftover ends an hour after closing, whether or not the job has run', async () => {
    const api = await start();
    const lab = await openLab(api);
    const [me] = await lab.line(1);
    await lab.owner
      .patch('/business/venue', { hours: everyDay('09:00', '22:00') })
      .expect(200);

    api.setClock(riyadh('22:59'));
    expect((await me.get(lab.path)).body.mine).toMatchObject({ number: 1 });
    api.setClock(riyadh('23:00'));
    expect((await me.get(lab.path)).body).toMatchObject({
      waiting: 0,
      mine: null,
    });
    expect((await me.get('/me/queue')).body.items).toEqual([]);

    await api.runJobs();
    expect(
      await api.db.selectFrom('queueTickets').select('status').execute(),
    ).toEqual([{ status: 'left' }]);
  });
});
