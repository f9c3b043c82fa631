import type { Api } from './api';
import { completed, confirmed, pending } from './bookings';
import { riyadh } from './fixtures';
import { picture, upload } from './pictures';

/** A venue at 09:30 that has one of everything. */
export async function busyVenue(api: Api) {
  api.setClock(riyadh('09:30'));
  const venue = await api.venue({ acceptsQueue: true });
  const { owner } = venue;
  const customer = await api.user();
  const created = async (request) => (await request.expect(201)).body;

  const visit = await completed(customer, venue, '10:00');
  await created(
    customer.post('/reviews', { bookingId: visit.id, stars: 5, text: 'ممتاز' }),
  );
  await created(
    customer.post(`/queue/${venue.id}/take`).set('Idempotency-Key', 'take'),
  );
  const member = await created(
    customer.post('/me/family', { name: 'سارة', relation: 'daughter' }),
  );
  return {
    ...venue,
    customer,
    member,
    visit,
    colleague: await api.colleague(venue.id),
    ticket: await confirmed(customer, venue, '14:00'),
    request: await pending(customer, venue, '16:00', {
      familyMemberId: member.id,
      note: 'First visit',
    }),
    block: await created(
      owner.post('/staff/blocks', {
        start: riyadh('18:00'),
        end: riyadh('19:00'),
      }),
    ),
    photo: await created(upload(owner, await picture().png().toBuffer())),
    invitation: await created(
      owner.post('/business/team/invitations', { phone: customer.phone }),
    ),
  };
}

export type BusyVenue = Awaited<ReturnType<typeof busyVenue>>;

/** The id of everything in it that a path or a body can name. */
export function idsIn(venue: BusyVenue): string[] {
  const parts = Object.values(venue).flatMap((part) => part?.id ?? []);
  return [...new Set([venue.id, venue.serviceId, ...parts])];
}
