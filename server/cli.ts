#!/usr/bin/env node
import { program } from 'commander';
import { config as loadDotEnv } from 'dotenv';

import { description, name, version } from '../package.json';
import { backup, restore } from './commands/backup';
import { copyToPostgres } from './commands/copy-to-postgres';
import { demo } from './commands/demo';
import { serve } from './commands/serve';
import {
  existing,
  openDatabase,
  openDemoDatabase,
  withDatabase,
} from './commands/storage';
import { printVenues, setSuspended } from './commands/venues';
import { type Database, DatabaseUnavailable } from './models/database';
import { OperatorError } from './operator-error';
import { readSettings, type Settings } from './settings';

loadDotEnv({ quiet: true });
const settings = (): Settings => readSettings(process.env);

program.name(name).description(description).version(version);

program
  .command('demo')
  .description('try the app on sample venues, with sign-in codes printed here')
  .action(() => demo(settings()));

program
  .command('serve')
  .description('run in production, with settings from the environment or .env')
  .action(() => serve(settings()));

const venues = program
  .command('venues')
  .description('list, suspend and restore venues')
  .option('--demo', "work on the demo's database");

function withVenues(
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const open = venues.opts().demo ? openDemoDatabase : openDatabase;
  return withDatabase(open(settings(), existing), work);
}

venues
  .command('list')
  .description("print each venue's id, state, category, phone and names")
  .action(() => withVenues(printVenues));

venues
  .command('suspend <id>')
  .description(
    'hide a venue and stop its new requests; its owner cannot undo this',
  )
  .action((id: string) =>
    withVenues((database) => setSuspended(database, id, true)),
  );

venues
  .command('restore <id>')
  .description('lift a suspension')
  .action((id: string) =>
    withVenues((database) => setSuspended(database, id, false)),
  );

program
  .command('backup <file>')
  .description('copy the SQLite database, photos included, even while serving')
  .action((file: string) => backup(settings(), file));

program
  .command('restore <file>')
  .description(
    'put a backup in place of the SQLite database, keeping the old one',
  )
  .action((file: string) => restore(settings(), file));

program
  .command('copy-to-postgres')
  .description('copy the SQLite database into the empty one at DATABASE_URL')
  .action(() => copyToPostgres(settings()));

await program.parseAsync().catch((error: Error) => {
  // An error with a code is the disk's or the database's, and its stack would not help an operator.
  if (
    error instanceof OperatorError ||
    error instanceof DatabaseUnavailable ||
    'code' in error
  )
    program.error(error.message);
  throw error;
});
