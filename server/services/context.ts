import type { Instant } from '@venue-booking/core';
import type { Logger } from 'pino';

import type { EventBus, LiveEvent } from '../live/event-bus';
import type { Database, Transaction } from '../models/database';
import type { Db } from '../models/tables';
import type { UserRow } from '../models/users';
import type { VenueIndex } from '../models/venue-index';
import type { Settings } from '../settings';
import type { SmsSender } from './sms';
import type { VenueCard } from './venue-card';

/** What a running server is made of. */
export interface Runtime {
  settings: Settings;
  database: Database;
  clock: () => Instant;
  sendSms: SmsSender;
  log: Logger;
  events: EventBus;
  venueIndex: VenueIndex<VenueCard>;
}

/** What every service is given first. */
export interface Context {
  runtime: Runtime;
  db: Db;
  now: Instant;
}

/** Inside a transaction: `db` is that transaction, and the only way to the database. */
export interface Writing extends Context, Transaction {
  /** Sends the event once the transaction has committed. */
  emit(event: LiveEvent): void;
}

export interface AsVisitor {
  user: UserRow | null;
}

export interface AsUser {
  user: UserRow;
}

export interface AsStaff {
  user: UserRow & { venueId: string };
}

export function reading(runtime: Runtime): Context {
  return { runtime, db: runtime.database.db, now: runtime.clock() };
}

export async function transact<Result>(
  runtime: Runtime,
  work: (context: Writing) => Promise<Result>,
): Promise<Result> {
  const { result, events } = await runtime.database.transaction(
    async ({ db, enqueue }) => {
      const events: LiveEvent[] = [];
      const emit = (event: LiveEvent): void => void events.push(event);
      const now = runtime.clock();
      return {
        result: await work({ runtime, db, enqueue, now, emit }),
        events,
      };
    },
  );
  runtime.events.publish(events);
  return result;
}
