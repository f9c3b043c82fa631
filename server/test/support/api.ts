import type { Venue } from '@venue-booking/core';
import { describe, inject, onTestFinished } from 'vitest';

import { createBackend } from '../../backend';
import { listen } from '../../listen';
import { createLog } from '../../log';
import type { DialectName } from '../../models/database';
import { openPostgres } from '../../models/postgres';
import { openSqlite } from '../../models/sqlite';
import { findOrCreateUser, updateUser } from '../../models/users';
import { transact } from '../../services/context';
import { runDueJobs } from '../../services/jobs';
import { startSession } from '../../services/sessions';
import type { SmsSender, TextMessage } from '../../services/sms';
import { readSettings } from '../../settings';
import { clientFor } from './client';
import { riyadh, venueInput } from './fixtures';
import { createDatabase } from './postgres';

interface Options {
  /** As they would stand in the environment. */
  settings?: Record<string, string>;
  sendSms?: SmsSender;
  /** Where SQLite keeps the database, when not in memory. */
  file?: string;
}

/** A real server on an empty database, with a held clock. It stops when the test ends. */
export async function startApi(dialect: DialectName, options: Options = {}) {
  const settings = readSettings({ PORT: '0', ...options.settings });
  const databaseUrl =
    dialect === 'postgres'
      ? (settings.DATABASE_URL ??
        (await createDatabase(inject('postgresUrl') ?? '')))
      : undefined;
  const texts: TextMessage[] = [];
  const logLines: string[] = [];
  let now = Date.parse(riyadh('08:00'));
  let usersMade = 0;

  const backend = await createBackend({
    settings,
    database: databaseUrl
      ? openPostgres(databaseUrl)
      : openSqlite(options.file ?? ':memory:'),
    clock: () => now,
    sendSms: options.sendSms ?? (async (text) => void texts.push(text)),
    log: createLog('info', { write: (line) => logLines.push(line) }),
  });
  const { runtime } = backend;
  const { url, close } = await listen(backend, settings);
  let stopped: Promise<void> | undefined;
  const stop = () => (stopped ??= close().then(backend.close));
  onTestFinished(async ({ task }) => {
    await stop();
    if (task.result?.state === 'fail')
      for (const line of logLines)
        if (line.includes('"err"')) console.error(line);
  });

  /** A new signed-in user, made without a code so that no sign-in limit is spent. */
  async function user(displayName: string | null = 'Noura Al Harbi') {
    const phone = `+96655${String(++usersMade).padStart(7, '0')}`;
    return transact(runtime, async (writing) => {
      const { id } = await findOrCreateUser(writing.db, {
        phone,
        locale: 'en',
        createdAt: now,
      });
      await updateUser(writing.db, id, { displayName });
      const token = await startSession(writing, id);
      return { id, phone, token, ...clientFor(url, token) };
    });
  }

  return {
    url,
    stop,
    databaseUrl,
    runtime,
    db: runtime.database.db,
    /** Oldest first. */
    texts,
    logLines,
    guest: clientFor(url),
    user,
    users: (count: number) =>
      Promise.all(Array.from({ length: count }, () => user())),
    now: () => now,
    /** Moves the clock, and runs no job. */
    setClock(instant: string | number) {
      now = new Date(instant).getTime();
    },
    runJobs: () => runDueJobs(runtime),

    /** Registers `venueInput(changes)` under a new owner. */
    async venue(changes: object = {}) {
      const owner = await user('Khalid Owner');
      const { body } = await owner
        .post('/business/venue', venueInput(changes))
        .expect(201);
      const venue: Venue = body;
      return { ...venue, owner, serviceId: body.services[0].id as string };
    },

    /** A new member of the venue's staff who is not its owner. */
    async colleague(venueId: string) {
      const colleague = await user('Salem Colleague');
      await updateUser(runtime.database.db, colleague.id, {
        venueId,
        staffSince: now,
      });
      return colleague;
    },
  };
}

export type Api = Awaited<ReturnType<typeof startApi>>;
export type TestVenue = Awaited<ReturnType<Api['venue']>>;

export const hasPostgres = inject('postgresUrl') !== null;

/** Declares the suite once for each database. */
export function describeApi(
  title: string,
  suite: (start: (options?: Options) => Promise<Api>) => void,
) {
  describe(`${title}, on SQLite`, () =>
    suite((options) => startApi('sqlite', options)));
  describe.runIf(hasPostgres)(`${title}, on PostgreSQL`, () =>
    suite((options) => startApi('postgres', options)),
  );
}
