import { program } from 'commander';
import { config as loadDotEnv } from 'dotenv';

import { description, name, version } from '../package.json';
import { demo } from './commands/demo';
import { serve } from './commands/serve';
import { DatabaseUnavailable } from './models/database';
import { readSettings, SettingsError } from './settings';

loadDotEnv({ quiet: true });

program.name(name).description(description).version(version);

program
  .command('demo')
  .description('try the app on sample venues, with sign-in codes printed here')
  .action(() => demo(readSettings(process.env)));

program
  .command('serve')
  .description('run in production, with settings from the environment or .env')
  .action(() => serve(readSettings(process.env)));

await program.parseAsync().catch((error: unknown) => {
  if (error instanceof SettingsError || error instanceof DatabaseUnavailable)
    program.error(error.message);
  throw error;
});
