import { type HubEvents, SECOND } from '@venue-booking/core';

import { serverUrl } from '@/services/api/address';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 30 * SECOND;

interface HubOptions {
  token: string;
  handlers: Record<keyof HubEvents, () => void>;
  onConnected(): void;
  onDisconnected(): void;
}

/** Doubles with each failure, and is spread out so that a restarted server is not met by everyone at once. */
export function retryDelay(failures: number, random = Math.random()): number {
  const wait = Math.min(FIRST_WAIT * 2 ** failures, LONGEST_WAIT);
  return (wait * (1 + random)) / 2;
}

/**
 * Keeps a connection to the hub until the returned function is called. The library's own
 * reconnection is left off: it gives up after 42 seconds, and never retries a failed first start.
 */
export function joinHub({
  token,
  handlers,
  onConnected,
  onDisconnected,
}: HubOptions): () => void {
  let left = false;
  let failures = 0;
  let hangUp: (() => void) | undefined;

  function retry(): void {
    if (left) return;
    const timer = setTimeout(attempt, retryDelay(failures++));
    hangUp = () => clearTimeout(timer);
  }

  function attempt(): void {
    connect().catch(retry);
  }

  async function connect(): Promise<void> {
    const { HttpTransportType, HubConnectionBuilder, LogLevel } =
      await import('@microsoft/signalr');
    if (left) return;

    const connection = new HubConnectionBuilder()
      .withUrl(serverUrl('/api/hub'), {
        accessTokenFactory: () => token,
        transport: HttpTransportType.WebSockets,
        skipNegotiation: true,
      })
      .configureLogging(LogLevel.None)
      .build();
    for (const [event, handler] of Object.entries(handlers))
      connection.on(event, handler);
    connection.onclose(() => {
      if (!left) onDisconnected();
      retry();
    });
    hangUp = () => void connection.stop();

    await connection.start();
    failures = 0;
    if (!left) onConnected();
  }

  attempt();
  return () => {
    left = true;
    hangUp?.();
  };
}
