import { existsSync } from 'node:fs';
import type { IncomingMessage, RequestListener } from 'node:http';
import type { Duplex } from 'node:stream';
import { fileURLToPath } from 'node:url';

import { createApp } from './http/app';
import { type MessageClasses, messageClassesFor } from './http/message-classes';
import { EventBus } from './live/event-bus';
import { Hub } from './live/hub';
import { migrate } from './models/migrations';
import { VenueIndex } from './models/venue-index';
import type { Runtime } from './services/context';
import { createRateLimit } from './services/rate-limit';
import { cardOf } from './services/venue-card';

const WEB_BUILD = fileURLToPath(new URL('../dist/web', import.meta.url));

export interface Handlers {
  messageClasses?: MessageClasses;
  handleRequest: RequestListener;
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
}

/** The whole server but its socket. */
export interface Backend extends Handlers {
  runtime: Runtime;
  close(): Promise<void>;
}

/** Takes over the database: migrates it now, and closes it at the end. */
export async function createBackend(
  parts: Omit<Runtime, 'events' | 'venueIndex'>,
): Promise<Backend> {
  const { database, log } = parts;
  const runtime: Runtime = {
    ...parts,
    events: new EventBus(log),
    venueIndex: new VenueIndex(database.db, cardOf),
  };
  const rateLimit = createRateLimit(parts.settings.RATE_LIMIT_PER_MINUTE);
  const app = createApp(
    runtime,
    rateLimit,
    existsSync(WEB_BUILD) ? WEB_BUILD : undefined,
  );

  await migrate(database);
  await runtime.venueIndex.catchUp();
  await runtime.events.connect(database);
  const hub = new Hub(runtime, rateLimit);

  return {
    runtime,
    messageClasses: messageClassesFor(app),
    handleRequest: app,
    handleUpgrade: (...upgrade) => void hub.accept(...upgrade),
    async close() {
      hub.close();
      await runtime.events.close();
      await database.close();
    },
  };
}
