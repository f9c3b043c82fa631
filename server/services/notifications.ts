import { MINUTE, type NotificationPage } from '@venue-booking/core';

import {
  countUnread,
  insertNotification,
  markRead,
  type NotificationRow,
  notificationsOf,
  unreadNotificationsOf,
} from '../models/notifications';
import { newId } from '../models/tables';
import type { AsUser, Context, Writing } from './context';
import { iso, isoOrNull } from './iso';
import { pageOf, type PageQuery, pageRequest } from './paging';
import { found } from './refusal';
import { hasNudgeText } from './texts';

const NUDGE_DELAY = 2 * MINUTE;

type Notice = Pick<NotificationRow, 'kind' | 'audience' | 'venueId'> &
  Partial<Pick<NotificationRow, 'bookingId' | 'start' | 'queueNumber'>>;

export function notify(
  context: Writing,
  userIds: readonly string[],
  notice: Notice,
): void {
  const { runtime, now } = context;
  const nudges = runtime.settings.SMS_NUDGES && hasNudgeText(notice.kind);
  for (const userId of userIds)
    insertNotification(context, {
      id: newId(),
      userId,
      bookingId: null,
      start: null,
      queueNumber: null,
      createdAt: now,
      nudgeAt: nudges ? now + NUDGE_DELAY : null,
      ...notice,
    });
}

export async function listNotifications(
  { db, user }: Context & AsUser,
  query: PageQuery & { unread?: 'true' | undefined },
): Promise<NotificationPage> {
  const userId = user.id;
  const find = query.unread ? unreadNotificationsOf : notificationsOf;
  const rows = await find(db, {
    userId,
    ...pageRequest(query, 'desc'),
  });
  const { items, nextCursor } = pageOf(rows, query, (row) => row.createdAt);
  const hasAllUnread = query.unread && !query.cursor && !nextCursor;
  return {
    items: items.map((row) => ({
      id: row.id,
      userId,
      kind: row.kind,
      audience: row.audience,
      bookingId: row.bookingId,
      venueId: row.venueId,
      venueName: { ar: row.nameAr, en: row.nameEn },
      timeZone: row.timeZone,
      start: isoOrNull(row.start),
      queueNumber: row.queueNumber,
      createdAt: iso(row.createdAt),
      readAt: isoOrNull(row.readAt),
    })),
    nextCursor,
    unread: hasAllUnread
      ? items.length
      : found(await countUnread(db, { userId })).unread,
  };
}

/** Ids that are unknown, pruned or someone else's are passed over. */
export async function readNotifications(
  { db, now, user }: Writing & AsUser,
  ids: string[],
): Promise<{ unread: number }> {
  await markRead(db, user.id, ids, now);
  return found(await countUnread(db, { userId: user.id }));
}
