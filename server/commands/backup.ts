import {
  closeSync,
  copyFileSync,
  chmodSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  mkdtempSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { openSqlite } from '../models/sqlite';
import {
  isWholeDatabase,
  requireUnused,
  writeSnapshot,
} from '../models/sqlite-files';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { existing, sqlitePath, withDatabase } from './storage';

const OWNER_ONLY = 0o600;

function requireSqlite({ DATABASE_URL }: Settings): void {
  if (DATABASE_URL)
    throw new OperatorError(
      'DATABASE_URL is set, so the data is in PostgreSQL. Use pg_dump and pg_restore, which cover the photos too.',
    );
}

/** The file gets its name only once it is whole and on disk, so an interruption leaves no half of one. */
async function writeWhole(
  path: string,
  write: (draft: string) => Promise<void> | void,
): Promise<void> {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const folder = mkdtempSync(`${path}.draft-`);
  try {
    const draft = join(folder, 'draft');
    await write(draft);
    chmodSync(draft, OWNER_ONLY);
    const descriptor = openSync(draft, 'r+');
    fsyncSync(descriptor);
    closeSync(descriptor);
    renameSync(draft, path);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export async function backup(settings: Settings, file: string): Promise<void> {
  requireSqlite(settings);
  const [source, target] = [existing(sqlitePath(settings)), resolve(file)];
  if (existsSync(target))
    throw new OperatorError(`${target} exists already. Give another name.`);

  await writeWhole(target, (draft) => writeSnapshot(source, draft));
  console.log(`Backed up to ${target}`);
}

/** Moves a database out of the way, with the log of its latest writes. */
function setAside(path: string): void {
  const kept = `${path}.replaced-${new Date().toISOString().replace(/\W/g, '')}`;
  for (const suffix of ['', '-wal', '-shm'])
    if (existsSync(path + suffix)) renameSync(path + suffix, kept + suffix);
  if (existsSync(kept))
    console.log(`The database that was there is kept as ${kept}`);
}

export async function restore(settings: Settings, file: string): Promise<void> {
  requireSqlite(settings);
  const [source, target] = [existing(resolve(file)), sqlitePath(settings)];

  await writeWhole(target, async (draft) => {
    copyFileSync(source, draft);
    chmodSync(draft, OWNER_ONLY);
    if (!isWholeDatabase(draft))
      throw new OperatorError(
        `${source} is damaged, or is not a backup of this program. Nothing was changed.`,
      );
    await withDatabase(openSqlite(draft));
    requireUnused(target);
    setAside(target);
  });
  console.log(`Restored from ${source}`);
}
