import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inject, onTestFinished } from 'vitest';

import type { DialectName } from '../../models/database';
import { hasPostgres, startApi } from './api';
import { runCommand, startServer } from './command';
import { createDatabase } from './postgres';

export const DIALECTS: DialectName[] = hasPostgres
  ? ['sqlite', 'postgres']
  : ['sqlite'];

/** An empty folder and database for the real command, removed when the test ends. */
export async function install(dialect: DialectName = 'sqlite') {
  const folder = mkdtempSync(join(tmpdir(), 'venue-booking-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, 'data'));
  const file = join(folder, 'data', 'venue-booking.sqlite');
  const settings: Record<string, string> =
    dialect === 'postgres'
      ? { DATABASE_URL: await createDatabase(inject('postgresUrl')) }
      : {};

  return {
    folder,
    file,
    settings,
    run: (...args: string[]) => runCommand({ folder, settings }, ...args),
    /** A server in the test's own process, with its held clock, on the same database. */
    api: () =>
      startApi(dialect, {
        settings: { ...settings, RATE_LIMIT_PER_MINUTE: '1000000' },
        file,
      }),
    async serve(more = {}, fileBlocks?: number) {
      const server = await startServer({
        folder,
        fileBlocks,
        settings: { ...settings, ...more },
      });
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    },
  };
}
