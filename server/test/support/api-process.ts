import { createBackend } from '../../backend';
import { listen } from '../../listen';
import { createLog } from '../../log';
import { openPostgres } from '../../models/postgres';
import { runDueJobs } from '../../services/jobs';
import { readSettings } from '../../settings';

// An API process of its own. Each message from its parent sets its clock and runs the jobs that are due.
const [databaseUrl, startedAt] = process.argv.slice(2);
let now = Number(startedAt);

const settings = readSettings({ PORT: '0' });
const backend = await createBackend({
  settings,
  database: openPostgres(databaseUrl),
  clock: () => now,
  sendSms: async () => {},
  log: createLog('error'),
});

process.on('disconnect', () => process.exit());
process.on('message', async (instant: number) => {
  now = instant;
  await runDueJobs(backend.runtime);
  process.send('done');
});
process.send((await listen(backend, settings)).url);
