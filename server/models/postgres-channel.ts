import { SECOND } from '@venue-booking/core';
import pg from 'pg';

import type { Channel, ChannelListener } from './database';

const CHANNEL = 'venue_booking';
const RECONNECT_DELAY = SECOND;
const SEND_TIMEOUT = 10 * SECOND;

/** LISTEN and NOTIFY on a connection of their own, which reopens itself. A process does not hear its own messages. */
export async function openPostgresChannel(
  config: pg.ClientConfig,
  listener: ChannelListener,
): Promise<Channel> {
  let listening: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const client = new pg.Client({
      ...config,
      application_name: 'venue-booking events',
      query_timeout: SEND_TIMEOUT,
    });
    // Every failure also ends the connection, which is where it is handled.
    client.on('error', () => {});
    await client.connect();
    const { rows } = await client.query('select pg_backend_pid() as pid');
    client.on('notification', ({ processId, payload }) => {
      if (payload && processId !== rows[0].pid) listener.onMessage(payload);
    });
    await client.query(`listen ${CHANNEL}`);
    if (closed) return client.end();
    listening = client.once('end', reconnectLater);
  }

  function reconnectLater(): void {
    listening = undefined;
    if (closed) return;
    retry = setTimeout(
      () => connect().then(listener.onGap, reconnectLater),
      RECONNECT_DELAY,
    );
  }

  await connect();
  return {
    async send(message) {
      // A client that failed to connect would keep the query waiting for ever.
      if (!listening) throw new Error('The events connection is down');
      await listening.query('select pg_notify($1, $2)', [CHANNEL, message]);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await listening?.end();
    },
  };
}
