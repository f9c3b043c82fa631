import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLIENT = fileURLToPath(new URL('../client', import.meta.url));
const EXPO_CLI = createRequire(`${CLIENT}/`).resolve('expo/bin/cli');

/** Runs Expo's command line on the app, without its calls to Expo's own servers. */
export async function expo(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: CLIENT,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
  process.on('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode) throw new Error(`expo ${args[0]} exited with code ${exitCode}`);
}
