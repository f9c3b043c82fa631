import { resolve } from 'node:path';

import { startStandIn } from '../../../e2e/support/stand-in';

/** One stand-in for each worker, so that the app under test talks to the real API over HTTP. */
export default async function startServers({ maxWorkers }) {
  const root = resolve(__dirname, '../../..');
  globalThis.standIns = await Promise.all(
    Array.from({ length: maxWorkers }, () => startStandIn(root)),
  );
  process.env.STAND_IN_URLS = globalThis.standIns
    .map(({ url }) => url)
    .join(' ');
}
