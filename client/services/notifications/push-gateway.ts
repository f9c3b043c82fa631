import { type Notification, SECOND } from '@venue-booking/core';

import { notificationsApi, selectUnread } from '@/services/api/notifications';
import { notificationsDelivered } from '@/services/store/alerts';
import type { AppStore } from '@/services/store/store';

import { requestAlertPermission } from './permission';

/** How notifications reach the device. A push vendor would be a second implementation of this. */
export interface PushGateway {
  /** Asks for permission. Answers with the device's token, or null when refused. */
  register(): Promise<string | null>;
  /** Hands over each notification once, oldest first, until the returned function is called. */
  onMessage(handler: (message: Notification) => void): () => void;
}

/** With no vendor there is no address to push to, so the token only says that alerts are allowed. */
const LOCAL_TOKEN = 'local';

/** Answers come sooner, on the hub's hint. This finds what the hub does not announce. */
const POLL_INTERVAL = 30 * SECOND;

/** The older part of a backlog is left to the badge and the list. */
const MOST_AT_ONCE = 5;

/** Polls the server's unread notifications while the app is in the foreground. */
export function localPushGateway(store: AppStore): PushGateway {
  return {
    async register() {
      const permission = await requestAlertPermission(store.dispatch);
      return permission === 'granted' ? LOCAL_TOKEN : null;
    },

    onMessage(handler) {
      const stopWatching = store.subscribe(() => {
        const state = store.getState();
        const unread = selectUnread(state).data?.items ?? [];
        const { user, alerts } = state.personal;
        // For an instant after sign-out, the last person's are still in the cache.
        const fresh = unread.filter(
          ({ id, userId }) =>
            userId === user?.id && !alerts.delivered.includes(id),
        );
        if (fresh.length === 0) return;

        // A read one never comes again, so only the unread need remembering.
        store.dispatch(notificationsDelivered(unread.map(({ id }) => id)));
        for (const message of fresh.slice(0, MOST_AT_ONCE).reverse())
          handler(message);
      });

      const polling = store.dispatch(
        notificationsApi.endpoints.unread.initiate(undefined, {
          subscriptionOptions: {
            pollingInterval: POLL_INTERVAL,
            skipPollingIfUnfocused: true,
          },
        }),
      );

      return () => {
        stopWatching();
        polling.unsubscribe();
      };
    },
  };
}
