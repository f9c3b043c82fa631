import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { errors, fieldErrors } from './errors';
import { terms } from './terms';
import { units } from './units';

export const en = {
  auth,
  calendar,
  common,
  errors,
  fieldErrors,
  terms,
  units,
} as const;
