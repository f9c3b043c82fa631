import {
  notificationsQuery,
  notificationsRead,
} from '@venue-booking/core/schemas';

import { negotiate } from '../live/negotiation';
import {
  listNotifications,
  readNotifications,
} from '../services/notifications';
import { route } from './route';

export const notificationRoutes = [
  route('GET /notifications', {
    summary: 'Notifications, newest first, and how many are unread',
    access: 'user',
    query: notificationsQuery,
    handle: (context, { query }) => listNotifications(context, query),
  }),
  route('POST /notifications/read', {
    summary: 'Mark notifications as read',
    access: 'user',
    body: notificationsRead,
    handle: (context, { body }) => readNotifications(context, body.ids),
  }),
  route('POST /hub/negotiate', {
    summary: "SignalR's optional first step, before the WebSocket at /hub",
    access: 'user',
    handle: negotiate,
  }),
];
