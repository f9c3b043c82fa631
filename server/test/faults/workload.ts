import { DAY, HOUR } from '@venue-booking/core';

/** What the clients were told had happened, each as the line that `compareWithLedger` expects of the database. */
export type Ledger = string[];

/** Few enough hours, shared by enough customers, that they compete for the places. */
const HOURS_ON_OFFER = 48;

const seeded = (state: number) => (below: number) =>
  (state = (state * 48271) % 2147483647) % below;

/** An endless run of one customer's visits, each a few writes by them and by the venue's staff. */
export function createVisits(
  call,
  venues,
  token: string,
  seed: number,
  ledger: Ledger,
) {
  const random = seeded(seed * 7919 + 1);
  const pick = (items) => items[random(items.length)];
  const firstHour = Math.ceil((Date.now() + 2 * DAY) / HOUR);
  const anyHour = () => (firstHour + random(HOURS_ON_OFFER)) * HOUR;
  const iso = (instant: number) => new Date(instant).toISOString();
  const held: string[] = [];

  async function step(
    who: string,
    path: string,
    action: string,
    body?: object,
  ) {
    const booking = await call(who, 'POST', path, body);
    if (booking)
      ledger.push(`${action} ${booking.id}`, `notified of ${booking.id}`);
    return booking;
  }

  async function book(venue) {
    const request = {
      venueId: venue.id,
      serviceId: pick(venue.services).id,
      start: iso(anyHour()),
    };
    const { id } = (await step(token, '/bookings', 'request', request)) ?? {};
    if (!id) return;
    const staff = (action, body?) =>
      step(venue.token, `/staff/bookings/${id}/${action}`, action, body);
    const customer = (action) =>
      step(token, `/bookings/${id}/${action}`, action.replace('-', '_'));

    await pick([
      () => staff('accept'),
      () => staff('accept'),
      () => staff('decline'),
      () => Promise.all([staff('accept'), customer('cancel')]),
      async () =>
        (await staff('propose', { start: iso(anyHour()) })) &&
        customer('accept-proposal'),
    ])();
    held.push(id);
    if (held.length > 12)
      await step(token, `/bookings/${held.shift()}/cancel`, 'cancel');
  }

  async function queue(venue) {
    const join = random(2)
      ? call(token, 'POST', `/queue/${venue.id}/take`)
      : call(venue.token, 'POST', '/staff/queue/give');
    const ticket = await join;
    if (ticket) ledger.push(`ticket ${venue.id} ${ticket.number}`);
    if (random(3) === 0) return;
    const { nowServing } = await call(
      venue.token,
      'POST',
      '/staff/queue/call-next',
    );
    if (nowServing) ledger.push(`at the desk ${venue.id} ${nowServing}`);
  }

  async function addAndPerhapsRemove(who: string, path: string, body: object) {
    const made = await call(who, 'POST', path, body);
    if (!made) return;
    const removed =
      random(8) > 0 && (await call(who, 'DELETE', `${path}/${made.id}`));
    if (!removed) ledger.push(`kept ${made.id}`);
  }

  function block(venue) {
    const start = anyHour();
    return addAndPerhapsRemove(venue.token, '/staff/blocks', {
      start: iso(start),
      end: iso(start + HOUR),
      serviceId: venue.services[0].id,
    });
  }

  const addRelative = () =>
    addAndPerhapsRemove(token, '/me/family', {
      name: 'سارة',
      relation: 'daughter',
    });

  return () =>
    pick([book, book, book, book, queue, queue, block, addRelative])(
      pick(venues),
    );
}
