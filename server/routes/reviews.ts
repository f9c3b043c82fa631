import { newReview } from '@venue-booking/core/schemas';

import { writeReview } from '../services/reviews';
import { route } from './route';

export const reviewRoutes = [
  route('POST /reviews', {
    summary: 'Review a completed booking, once',
    access: 'user',
    status: 201,
    body: newReview,
    handle: (context, { body }) => writeReview(context, body),
  }),
];
