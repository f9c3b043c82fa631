import { auth } from './auth';
import { calendar } from './calendar';
import { common } from './common';
import { errors, fieldErrors } from './errors';
import { profile } from './profile';
import { staff } from './staff';
import { notifications } from './notifications';
import { queue } from './queue';
import { terms } from './terms';
import { units } from './units';

export const en = {
  auth,
  calendar,
  common,
  errors,
  fieldErrors,
  profile,
  staff,
  notifications,
  queue,
  terms,
  units,
} as const;
