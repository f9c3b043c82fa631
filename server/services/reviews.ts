import type { Review } from '@venue-booking/core';
import type { newReview } from '@venue-booking/core/schemas';
import type { InferOutput } from 'valibot';

import { insertReview } from '../models/reviews';
import { newId } from '../models/tables';
import { updateVenue } from '../models/venues';
import type { AsUser, Writing } from './context';
import { lockOwnBooking } from './customer-bookings';
import { Refusal } from './refusal';
import { reviewView } from './venue-views';

export async function writeReview(
  context: Writing & AsUser,
  input: InferOutput<typeof newReview>,
): Promise<Review> {
  const { db, now, user } = context;
  const { venue, booking } = await lockOwnBooking(context, input.bookingId);
  const { venueId, customerId, status } = booking;
  if (venueId === user.venueId) throw new Refusal('forbidden');
  if (status !== 'completed') throw new Refusal('wrong_state');

  const review = await insertReview(db, {
    ...input,
    id: newId(),
    venueId,
    customerId,
    createdAt: now,
  });
  if (!review) throw new Refusal('already_reviewed');
  // Whole numbers are kept, so the mean is exact however many there are.
  await updateVenue(db, venueId, {
    ratingCount: venue.ratingCount + 1,
    starsTotal: venue.starsTotal + review.stars,
  });
  return reviewView({
    ...review,
    displayName: user.displayName,
    deletedAt: null,
  });
}
