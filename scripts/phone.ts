import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { expo } from './expo';

const { HOST = '0.0.0.0', PORT = '3000' } = process.env;

const address =
  HOST === '0.0.0.0'
    ? Object.values(networkInterfaces())
        .flat()
        .find((each) => each?.family === 'IPv4' && !each.internal)?.address
    : HOST;
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? (address && `http://${address}:${PORT}`);

if (!apiUrl) {
  console.error(
    'This computer is on no network that a phone could reach. Join one, or set EXPO_PUBLIC_API_URL.',
  );
  process.exit(1);
}

const demo = spawn(
  process.execPath,
  ['--import', 'tsx', 'server/cli.ts', 'demo'],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST, PORT },
  },
);

// Neither half is of use without the other.
process.on('exit', () => demo.kill());
process.on('SIGTERM', () => process.exit());
demo.on('exit', (code) => process.exit(code));

console.log(`The phone will reach the API at ${apiUrl}.`);
await expo(['start', HOST === '127.0.0.1' ? '--localhost' : '--lan'], {
  EXPO_PUBLIC_API_URL: apiUrl,
});
process.exit();
