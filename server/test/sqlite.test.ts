import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { expect, test } from 'vitest';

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
