import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { busyVenue } from './support/busy-venue';
import { clientFor, outcome } from './support/client';
import { install } from './support/installation';

test('a new file opens while another process is in the middle of its first write', async () => {
  const here = await install();
  const writer = new Worker(
    `const { parentPort, workerData } = require('node:worker_threads');
    const file = require('better-sqlite3')(workerData).exec('begin immediate');
    parentPort.postMessage('writing');
    setTimeout(() => file.close(), 500);`,
    { eval: true, workerData: here.file },
  );
  await once(writer, 'message');

  const api = await here.api();
  expect((await api.guest.get('/health')).status).toBe(200);
});

test('a full disk gives 503 to writes, goes on serving reads, and loses nothing acknowledged', async () => {
  const here = await install();
  const api = await here.api();
  api.setClock(Date.now());
  const { token } = await api.user();
  await api.stop();
  const server = await here.serve({}, 2000);
  const me = clientFor(server.url, token);

  let saved = 0;
  let answer = '200';
  while (answer === '200' && saved < 1000) {
    answer = outcome(
      await me.patch('/me', { displayName: `Name ${saved + 1}` }),
    );
    if (answer === '200') saved++;
  }
  expect(answer).toBe('503 unavailable');
  await me.get('/me').expect(200);

  await server.stop('SIGKILL');
  const { url } = await here.serve();
  expect((await clientFor(url, token).get('/me')).body.displayName).toBe(
    `Name ${saved}`,
  );
});

test('a deleted account leaves the files while serving, once no backup is reading them', async () => {
  const here = await install();
  const api = await here.api();
  const { customer } = await busyVenue(api);
  const [review, ...personal] = [
    'ممتاز',
    customer.phone,
    'Noura',
    'سارة',
    'First visit',
  ];
  function onDisk() {
    // Opening the files in this process would release SQLite's locks on them.
    const bytes = execFileSync('cat', [here.file, `${here.file}-wal`], {
      maxBuffer: Infinity,
    });
    return [review, ...personal].filter((text) => bytes.includes(text));
  }

  const backup = new Sqlite(here.file).exec('begin; select * from users');
  await customer.delete('/me').expect(204);
  await api.runJobs();
  expect(onDisk()).toEqual([review, ...personal]);

  backup.close();
  await api.runJobs();
  expect(onDisk()).toEqual([review]);
});
