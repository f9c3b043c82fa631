import { auth } from './auth';
import { browse, venue, welcome } from './browse';
import { booking, bookingForm, family, review, ticket } from './booking';
import { calendar } from './calendar';
import { common } from './common';
import { errors, fieldErrors } from './errors';
import { profile } from './profile';
import { staff } from './staff';
import { notifications } from './notifications';
import { queue } from './queue';
import { hours, places } from './places';
import { terms } from './terms';
import { units } from './units';

export const en = {
  auth,
  browse,
  booking,
  bookingForm,
  family,
  review,
  ticket,
  calendar,
  common,
  errors,
  fieldErrors,
  profile,
  staff,
  notifications,
  queue,
  hours,
  places,
  terms,
  units,
  venue,
  welcome,
} as const;
