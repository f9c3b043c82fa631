import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.ts', import.meta.url));
const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Where a command runs, and its whole environment: nothing of the developer's own reaches it. */
export interface Installation {
  folder: string;
  settings: Record<string, string>;
  /** Files stop growing at this many blocks of 512 bytes, as if the disk were full. */
  fileBlocks?: number;
}

function launch(
  { folder, settings, fileBlocks }: Installation,
  args: string[],
) {
  const limit = fileBlocks
    ? ['/bin/sh', '-c', `ulimit -f ${fileBlocks} && exec "$@"`, 'sh']
    : [];
  const [program, ...rest] = [
    ...limit,
    process.execPath,
    '--import',
    TSX,
    CLI,
    ...args,
  ];
  const child = spawn(program, rest, {
    cwd: folder,
    env: { PORT: '0', ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return { child, ended, output: () => output };
}

/** Runs `venue-booking` to its end. */
export function runCommand(installation: Installation, ...args: string[]) {
  return launch(installation, args).ended;
}

/** Starts `venue-booking serve`, and resolves once it is listening. */
export async function startServer({ settings, ...where }: Installation) {
  // Unless a test gives a gateway of its own, it sends no text and this is never called.
  const SMS_WEBHOOK_URL = 'http://gateway.invalid';
  const { child, ended, output } = launch(
    { ...where, settings: { SMS_WEBHOOK_URL, ...settings } },
    ['serve'],
  );
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function watch() {
      const [, address] = /Listening on (http:[\w/.:]+)"/.exec(output()) ?? [];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    });
    ended.then(() => reject(new Error(`The server stopped: ${output()}`)));
  });

  return {
    url,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
