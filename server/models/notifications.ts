import type { Instant } from '@venue-booking/core';

import { isPast, type PageRequest } from './keyset';
import { isAmong } from './dialect-sql';
import { rowStatement, statement, writeStatement } from './statement';
import type { Db, Row } from './tables';

export type NotificationRow = Row<'notifications'>;

export const insertNotification = writeStatement(
  (db, row: Omit<NotificationRow, 'readAt'>) =>
    db.insertInto('notifications').values({
      id: row.id,
      userId: row.userId,
      kind: row.kind,
      audience: row.audience,
      bookingId: row.bookingId,
      venueId: row.venueId,
      start: row.start,
      queueNumber: row.queueNumber,
      createdAt: row.createdAt,
      nudgeAt: row.nudgeAt,
    }),
);

/** Newest first. */
const pageOfNotifications = (
  db: Db,
  params: PageRequest & { userId: string },
) =>
  db
    .selectFrom('notifications')
    .innerJoin('venues', 'venues.id', 'notifications.venueId')
    .selectAll('notifications')
    .select(['nameAr', 'nameEn', 'timeZone'])
    .where('userId', '=', params.userId)
    .where(
      isPast(['notifications.createdAt', 'notifications.id'], 'desc', params),
    )
    .orderBy('notifications.createdAt', 'desc')
    .orderBy('notifications.id', 'desc')
    .limit(params.limit);

export const notificationsOf = statement(pageOfNotifications);

export const unreadNotificationsOf: typeof notificationsOf = statement(
  (db, params) => pageOfNotifications(db, params).where('readAt', 'is', null),
);

export const countUnread = rowStatement((db, { userId }: { userId: string }) =>
  db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('unread'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null),
);

const markingRead = (db: Db, now: Instant) =>
  db
    .updateTable('notifications')
    .set({ readAt: now, nudgeAt: null })
    .where('readAt', 'is', null);

export async function markRead(
  db: Db,
  userId: string,
  ids: string[],
  now: Instant,
): Promise<void> {
  if (ids.length === 0) return;
  await markingRead(db, now)
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
}

/** `userIds` is a list in JSON. */
export const retireBookingNews = writeStatement(
  (db, params: { bookingId: string; userIds: string; now: Instant }) =>
    markingRead(db, params.now)
      .where(isAmong(db, 'userId', params.userIds))
      .where('bookingId', '=', params.bookingId),
);

export const retireQueueNews = writeStatement(
  (db, params: { venueId: string; userId: string; now: Instant }) =>
    markingRead(db, params.now)
      .where('userId', '=', params.userId)
      .where('venueId', '=', params.venueId)
      .where('bookingId', 'is', null),
);

/** The next batch of unread notifications that are due to be texted, with their readers. */
export function nudgesDue(db: Db, now: Instant) {
  return db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('bookings', 'bookings.id', 'notifications.bookingId')
    .select([
      'notifications.id',
      'kind',
      'audience',
      'bookings.id as bookingId',
      'status',
    ])
    .select(['notifications.venueId', 'users.venueId as worksAt'])
    .select(['phone', 'locale', 'notificationsOn'])
    .where('nudgeAt', '<=', now)
    .orderBy('nudgeAt')
    .limit(20)
    .execute();
}

export type DueNudge = Awaited<ReturnType<typeof nudgesDue>>[number];

/** True for the one caller, across all processes, that gets to send it. */
export async function claimNudge(db: Db, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('notifications')
    .set({ nudgeAt: null })
    .where('id', '=', id)
    .where('nudgeAt', 'is not', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
