import type { Locale, User } from '@venue-booking/core';

import { flag } from '../models/tables';
import { updateUser, type UserRow } from '../models/users';
import type { AsUser, Writing } from './context';
import { iso } from './iso';

export function userView(user: UserRow): User {
  return {
    id: user.id,
    phone: user.phone,
    displayName: user.displayName,
    locale: user.locale,
    role: user.venueId === null ? 'customer' : 'staff',
    venueId: user.venueId,
    isOwner: user.isOwner === 1,
    notificationsOn: user.notificationsOn === 1,
    createdAt: iso(user.createdAt),
  };
}

export async function changeProfile(
  { db, user }: Writing & AsUser,
  change: { displayName?: string; locale?: Locale; notificationsOn?: boolean },
): Promise<User> {
  const notificationsOn = change.notificationsOn ?? user.notificationsOn === 1;
  return userView(
    await updateUser(db, user.id, {
      ...change,
      notificationsOn: flag(notificationsOn),
    }),
  );
}
