import { newVenue } from '@venue-booking/core/schemas';

import { registerVenue } from '../services/venue-registration';
import { route } from './route';

export const businessRoutes = [
  route('POST /business/venue', {
    summary: 'Register a venue, and become its owner',
    access: 'user',
    status: 201,
    body: newVenue,
    handle: (context, { body }) => registerVenue(context, body),
  }),
];
