import { once } from 'node:events';
import { createServer } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@venue-booking/core';

import type { Handlers } from './backend';
import { OperatorError } from './operator-error';
import type { Settings } from './settings';

/** Longer than a reverse proxy keeps an idle connection, so that it never reuses one that we closed. */
const KEEP_ALIVE = 65 * SECOND;
const SHUTDOWN_GRACE = 10 * SECOND;
const IDLE_CHECK = 20;

export interface Listener {
  url: string;
  /** Stops taking requests, and gives those under way time to finish. */
  close(): Promise<void>;
}

export async function listen(
  { messageClasses, handleRequest, handleUpgrade }: Handlers,
  { HOST, PORT }: Pick<Settings, 'HOST' | 'PORT'>,
): Promise<Listener> {
  let underWay = 0;
  const server = createServer(
    { ...messageClasses, keepAliveTimeout: KEEP_ALIVE },
    (request, response) => {
      underWay++;
      response.on('close', () => underWay--);
      handleRequest(request, response);
    },
  ).on('upgrade', handleUpgrade);

  await once(server.listen(PORT, HOST), 'listening').catch(({ code }) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `PORT ${PORT} is already in use; stop what is using it, or set another`
        : `Cannot listen on HOST ${HOST} and PORT ${PORT} (${code})`,
    );
  });

  const { port } = server.address() as AddressInfo;
  const host = ['0.0.0.0', '::'].includes(HOST) ? '127.0.0.1' : HOST;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    async close() {
      server.close();
      const deadline = Date.now() + SHUTDOWN_GRACE;
      while (underWay > 0 && Date.now() < deadline) {
        await sleep(IDLE_CHECK);
        server.closeIdleConnections();
      }
      server.closeAllConnections();
    },
  };
}
