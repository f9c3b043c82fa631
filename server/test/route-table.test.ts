import { expect, test } from 'vitest';

import { ROUTES } from '../routes';
import type { Route } from '../routes/route';
import { describeApi } from './support/api';
import { confirmed } from './support/bookings';
import { type Client, clientFor, outcome } from './support/client';
import { everyDay, TODAY } from './support/fixtures';

const DELIBERATELY_PUBLIC = [
  'GET /config',
  'GET /health',
  'GET /openapi.json',
  'GET /photos/:id/card',
  'GET /photos/:id/detail',
  'GET /queue/:venueId',
  'GET /users/:id/deletion',
  'GET /venues',
  'GET /venues/:id',
  'GET /venues/:id/days',
  'GET /venues/:id/next-slots',
  'GET /venues/:id/reviews',
  'GET /venues/:id/slots',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
];

const nameOf = ({ method, path }: Route) => `${method} ${path}`;

function call(
  client: Client,
  { method, path }: Route,
  id: string,
  data?: object,
) {
  return client[method.toLowerCase()](path.replace(/:\w+/g, id), data);
}

describeApi('the route table', (start) => {
  test('each route is deliberately public, or answers 401 to a guest and to a stale token', async () => {
    const api = await start();
    for (const client of [api.guest, clientFor(api.url, 'stale')]) {
      const open = [];
      for (const route of ROUTES)
        if ((await call(client, route, 'some-id')).status !== 401)
          open.push(nameOf(route));
      expect(open.sort()).toEqual(DELIBERATELY_PUBLIC);
    }
  });

  test("a customer is refused every staff route, and a colleague every owner's route", async () => {
    const api = await start();
    const [customer, colleague] = [
      await api.user(),
      await api.colleague((await api.venue()).id),
    ];
    for (const route of ROUTES.filter(
      (route) => nameOf(route) !== 'POST /business/venue',
    )) {
      const refused =
        { staff: [customer], business: [customer, colleague] }[
          route.path.split('/')[1]
        ] ?? [];
      for (const user of refused)
        expect(outcome(await call(user, route, 'some-id')), nameOf(route)).toBe(
          '403 forbidden',
        );
    }
  });

  test("no public answer holds a customer's phone, full name or ticket code", async () => {
    const api = await start();
    const venue = await api.venue({
      category: 'lab',
      acceptsQueue: true,
      hours: everyDay('00:00', '00:00'),
    });
    const customer = await api.user('Noura Alqahtani');
    const { id, ticketCode } = await confirmed(customer, venue, '17:00');
    await venue.owner.post(`/staff/bookings/${id}/complete`).expect(200);
    await customer
      .post('/reviews', { bookingId: id, stars: 5, text: 'Quick' })
      .expect(201);
    await customer.post(`/queue/${venue.id}/take`).expect(201);

    let everything = '';
    for (const route of ROUTES.filter(
      ({ access, method, produces }) =>
        access === 'public' && method === 'GET' && !produces,
    ))
      everything += (
        await call(api.guest, route, venue.id, {
          serviceId: venue.serviceId,
          date: TODAY,
        }).expect(200)
      ).text;
    expect(everything).toContain('Noura');
    for (const secret of [
      customer.phone.slice(4),
      venue.owner.phone.slice(4),
      'Alqahtani',
      ticketCode,
      customer.id,
      id,
    ])
      expect(everything).not.toContain(secret);
  });

  test('the OpenAPI document has every route, with the limits that validate it', async () => {
    const { paths } = (await (await start()).guest.get('/openapi.json')).body;
    for (const { method, path } of ROUTES)
      expect(paths[path.replace(/:(\w+)/g, '{$1}')]).toHaveProperty(
        method.toLowerCase(),
      );
    expect(
      paths['/bookings'].post.requestBody.content['application/json'].schema,
    ).toMatchObject({
      required: ['venueId', 'serviceId', 'start'],
    });
  });
});
