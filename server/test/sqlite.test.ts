import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { expect, test } from 'vitest';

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
