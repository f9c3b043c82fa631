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
  // Expo's own fetch needs a phone; this leaves Node's in its place.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
}
