import { findPostgres } from '../support/postgres';
import { runFaults } from './run';

const PLAN = { writes: 10_000, kills: 20, killsPerCrash: 4 };

for (const dialect of ['sqlite', 'postgres'] as const) {
  if (dialect === 'postgres' && !findPostgres()) {
    console.log('PostgreSQL is not installed (no initdb), so it is skipped.');
    continue;
  }
  console.log(`On ${dialect}, this takes a few minutes...`);
  const report = await runFaults(dialect, PLAN);
  console.log(report);
  if ([report.lost, report.doubled, report.overCapacity].flat().length > 0)
    process.exitCode = 1;
}
