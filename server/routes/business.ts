import {
  newService,
  newVenue,
  serviceChange,
  venueChange,
} from '@venue-booking/core/schemas';

import { changeVenue, getOwnedVenue } from '../services/owned-venue';
import {
  addService,
  changeService,
  retireService,
} from '../services/owned-services';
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
  route('GET /business/venue', {
    summary: "The owner's venue, also while it is paused or suspended",
    access: 'owner',
    handle: getOwnedVenue,
  }),
  route('PATCH /business/venue', {
    summary: 'Change, pause or resume the venue; no booking is altered',
    access: 'owner',
    body: venueChange,
    handle: (context, { body }) => changeVenue(context, body),
  }),
  route('POST /business/services', {
    summary: 'Offer another service',
    access: 'owner',
    status: 201,
    body: newService,
    handle: (context, { body }) => addService(context, body),
  }),
  route('PATCH /business/services/:id', {
    summary: 'Change a service for the bookings still to be made',
    access: 'owner',
    body: serviceChange,
    handle: (context, { params, body }) =>
      changeService(context, params.id, body),
  }),
  route('DELETE /business/services/:id', {
    summary: 'Retire a service, keeping its bookings',
    access: 'owner',
    status: 204,
    handle: (context, { params }) => retireService(context, params.id),
  }),
];
