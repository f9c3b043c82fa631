import type { Booking } from '@venue-booking/core';

import type { Api, TestVenue } from './api';
import type { Client } from './client';
import { riyadh, TODAY } from './fixtures';

/** Sends a request for the venue's first service. `when` is a time in Riyadh today, or a whole instant. */
export function send(
  customer: Client,
  venue: TestVenue,
  when: string,
  more: object = {},
) {
  return customer.post('/bookings', {
    venueId: venue.id,
    serviceId: venue.serviceId,
    start: when.includes('T') ? when : riyadh(when),
    ...more,
  });
}

export async function pending(
  ...request: Parameters<typeof send>
): Promise<Booking> {
  return (await send(...request).expect(201)).body;
}

/** As its customer sees it, ticket code and all. */
export async function confirmed(
  ...request: Parameters<typeof send>
): Promise<Booking> {
  const [customer, venue] = request;
  const { id } = await pending(...request);
  await venue.owner.post(`/staff/bookings/${id}/accept`).expect(200);
  return (await customer.get(`/bookings/${id}`).expect(200)).body;
}

/** The starts of a date's slots that are listed but not available. */
export async function takenSlots(
  api: Api,
  venue: TestVenue,
  { date = TODAY, serviceId = venue.serviceId } = {},
): Promise<string[]> {
  const { body } = await api.guest
    .get(`/venues/${venue.id}/slots`, { serviceId, date })
    .expect(200);
  return body.slots.filter((slot) => !slot.available).map((slot) => slot.start);
}

/** The kinds of a user's notifications, oldest first. */
export async function notices(user: Client): Promise<string[]> {
  const { body } = await user.get('/notifications', { limit: 100 }).expect(200);
  return body.items.map(({ kind }) => kind).reverse();
}

/** A booking for today that staff have marked completed. */
export async function completed(
  ...request: Parameters<typeof send>
): Promise<Booking> {
  const booking = await confirmed(...request);
  await request[1].owner
    .post(`/staff/bookings/${booking.id}/complete`)
    .expect(200);
  return booking;
}
