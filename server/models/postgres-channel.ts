import { SECOND } from '@venue-booking/core';
import pg from 'pg';

import type { Channel, ChannelListener } from './database';

const CHANNEL = 'venue_booking';
const RECONNECT_DELAY = SECOND;

/** LISTEN and NOTIFY on a connection of their own, which reopens itself. A process does not hear its own messages. */
export async function openPostgresChannel(
  config: pg.ClientConfig,
  listener: ChannelListener,
): Promise<Channel> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const opening = (client = new pg.Client({
      ...config,
      application_name: 'venue-booking events',
    }));
    // Every failure also ends the connection, which is where it is handled.
    opening.on('error', () => {});
    await opening.connect();
    const { rows } = await opening.query('select pg_backend_pid() as pid');
    opening.on('notification', ({ processId, payload }) => {
      if (payload && processId !== rows[0].pid) listener.onMessage(payload);
    });
    await opening.query(`listen ${CHANNEL}`);
    opening.once('end', reconnectLater);
  }

  function reconnectLater(): void {
    if (closed) return;
    retry = setTimeout(
      () => connect().then(listener.onGap, reconnectLater),
      RECONNECT_DELAY,
    );
  }

  await connect();
  return {
    async send(message) {
      await client.query('select pg_notify($1, $2)', [CHANNEL, message]);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
