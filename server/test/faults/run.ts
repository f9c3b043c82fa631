import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { openDatabase, withDatabase } from '../../commands/storage';
import type { DialectName } from '../../models/database';
import { readSettings } from '../../settings';
import { type Server, startServer } from '../support/command';
import { findPostgres, startPostgres } from '../support/postgres';
import { createCaller } from './caller';
import { compareWithLedger, overCapacity } from './checks';
import { populate, startGateway } from './population';
import { createVisits, type Ledger } from './workload';

export interface Plan {
  /** The run goes on until this many have been acknowledged. */
  writes: number;
  kills: number;
  /** On PostgreSQL, the database crashes along with every so many kills. */
  killsPerCrash: number;
}

/** One server on SQLite or two on PostgreSQL, all of our own on loopback, killed in the middle of their writes. */
export async function runFaults(dialect: DialectName, plan: Plan) {
  const folder = mkdtempSync(join(tmpdir(), 'venue-booking-faults-'));
  const gateway = await startGateway();
  const postgres =
    dialect === 'postgres' ? await startPostgres(findPostgres()) : null;
  const settings = {
    DATA_DIR: folder,
    DATABASE_URL: postgres?.url ?? '',
    SMS_WEBHOOK_URL: gateway.url,
    RATE_LIMIT_PER_MINUTE: '1000000',
  };
  const servers: Server[] = [];
  const inspect = (look) =>
    withDatabase(openDatabase(readSettings(settings)), ({ db }) => look(db));
  const report = {
    kills: 0,
    crashes: 0,
    lost: [],
    doubled: [],
    overCapacity: [],
  };
  let running = true;

  try {
    while (servers.length < (postgres ? 2 : 1))
      servers.push(await startServer({ folder, settings }));
    const { venues, customers } = await populate(servers[0].url, gateway.codes);
    const { call, counts } = createCaller(() => servers.map(({ url }) => url));
    const ledger: Ledger = [];
    const checkCapacity = () =>
      inspect(async (db) =>
        report.overCapacity.push(...(await overCapacity(db, venues))),
      );

    async function keepVisiting(token: string, index: number) {
      const visit = createVisits(call, venues, token, index, ledger);
      while (running)
        await visit().catch((error) => {
          running = false;
          throw error;
        });
    }

    async function letWritesPass(count: number) {
      const target = counts.acknowledged + count;
      while (running && counts.acknowledged < target) await sleep(2);
    }

    async function causeFaults() {
      const stretch = plan.writes / (plan.kills + 1);
      while (running && report.kills < plan.kills) {
        await letWritesPass(stretch / 2);
        if (postgres && report.kills % plan.killsPerCrash === 0) {
          await postgres.restart();
          report.crashes++;
        }
        await letWritesPass(stretch / 2);
        const victim = report.kills++ % servers.length;
        await servers[victim].stop('SIGKILL');
        servers[victim] = await startServer({ folder, settings });
        await checkCapacity();
      }
      await letWritesPass(stretch);
    }

    // Every part must have ended before the servers go, even when one has failed.
    const parts = [
      causeFaults().finally(() => (running = false)),
      ...customers.map(keepVisiting),
    ];
    await Promise.allSettled(parts);
    await Promise.all(parts);

    await checkCapacity();
    await inspect(async (db) =>
      Object.assign(report, await compareWithLedger(db, ledger)),
    );
    return { ...counts, ...report };
  } finally {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await postgres?.stop();
    gateway.stop();
    rmSync(folder, { recursive: true });
  }
}
