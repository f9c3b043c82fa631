import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { clientFor } from '../support/client';
import { everyDay, serviceInput, venueInput } from '../support/fixtures';

const VENUES = 4;
const CUSTOMERS = 24;

/** An SMS gateway on loopback that remembers each number's latest code. */
export async function startGateway() {
  const codes = new Map<string, string>();
  const server = createServer(async (request, response) => {
    const { to, text } = await json(request);
    codes.set(to, /\d{6}/.exec(text)[0]);
    response.end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    codes,
    stop: () => server.close(),
  };
}

/** Signs in customers and owners, and registers venues that never close, so that the hour does not matter. */
export async function populate(url: string, codes: Map<string, string>) {
  const guest = clientFor(url);
  const tokens = [];
  for (let index = 0; index < VENUES + CUSTOMERS; index++) {
    const phone = `+966501000${100 + index}`;
    await guest.post('/auth/otp/request', { phone }).expect(200);
    const { body } = await guest
      .post('/auth/otp/verify', { phone, code: codes.get(phone) })
      .expect(200);
    tokens.push(body.token);
  }

  const venue = venueInput({
    timeZone: 'UTC',
    hours: everyDay('00:00', '00:00'),
    acceptsQueue: true,
    maxConcurrent: 3,
    services: [
      serviceInput({ capacityPerSlot: 3 }),
      serviceInput({ durationMin: 30 }),
    ],
  });
  const venues = [];
  for (const token of tokens.splice(0, VENUES)) {
    const { body } = await clientFor(url, token)
      .post('/business/venue', venue)
      .expect(201);
    venues.push({ ...body, token });
  }
  return { venues, customers: tokens };
}
