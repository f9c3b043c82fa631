import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

const exec = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const NOBODY = 65534;

/** The folder that holds this machine's PostgreSQL server programs, if it has them. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) =>
        join(DEBIAN_VERSIONS, version, 'bin'),
      )
    : [];
  const initdb = [...(process.env.PATH ?? '').split(delimiter), ...debian]
    .map((folder) => join(folder, 'initdb'))
    .find((path) => existsSync(path));
  return initdb && dirname(realpathSync(initdb));
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface Postgres {
  url: string;
  /** Crashes the server and starts it again on the same port. */
  restart(whileDown?: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** A server of our own on loopback, in a temporary folder. It is durable unless `settings` say otherwise. */
export async function startPostgres(
  programs: string,
  settings: string[] = [],
): Promise<Postgres> {
  const folder = mkdtempSync(join(tmpdir(), 'venue-booking-postgres-'));
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (asUser.uid) chownSync(folder, NOBODY, NOBODY);
  const data = join(folder, 'data');
  const run = (program: string, ...args: string[]) =>
    exec(join(programs, program), ['-D', data, ...args], {
      ...asUser,
      cwd: folder,
    });

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'password',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    ...settings,
  ];
  const start = [
    '-w',
    '-l',
    join(folder, 'log'),
    '-o',
    options.map((option) => `-c ${option}`).join(' '),
  ];
  await run('pg_ctl', ...start, 'start');

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    async restart(whileDown) {
      await run('pg_ctl', '-m', 'immediate', 'stop');
      try {
        await whileDown?.();
      } finally {
        await run('pg_ctl', ...start, 'start');
      }
    },
    async stop() {
      await run('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on the server, and gives its address. */
export async function createDatabase(serverUrl: string): Promise<string> {
  const name = `db_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name} template template0`);
  await client.end();
  return new URL(name, serverUrl).href;
}
