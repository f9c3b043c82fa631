import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { expo } from './expo';

const address = Object.values(networkInterfaces())
  .flat()
  .find(
    (candidate) => candidate?.family === 'IPv4' && !candidate.internal,
  )?.address;
const port = process.env.PORT ?? '3000';
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? (address && `http://${address}:${port}`);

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
    env: { ...process.env, HOST: '0.0.0.0', PORT: port },
  },
);

console.log(`The phone will reach the API at ${apiUrl}.`);
try {
  await expo(['start', '--lan', '--port', '8081'], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
} finally {
  demo.kill();
}
