import type { Backend } from '../backend';
import { listen } from '../listen';
import { scheduleJobs } from '../services/jobs';

/** Serves until the process is told to stop, and resolves to the address once it is listening. */
export async function run(backend: Backend): Promise<string> {
  const listener = await listen(backend, backend.runtime.settings);

  const stopJobs = scheduleJobs(() => backend.runtime);

  let stopping: Promise<void> | undefined;
  const stop = async (): Promise<void> => {
    await Promise.all([listener.close(), stopJobs()]);
    await backend.close();
  };
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= stop()));
  return listener.url;
}
