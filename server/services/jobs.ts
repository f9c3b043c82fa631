import {
  setImmediate as yieldToRequests,
  setTimeout as sleep,
} from 'node:timers/promises';

import { SECOND } from '@venue-booking/core';

import { recordExpiries, sendReminders } from './booking-jobs';
import type { Runtime } from './context';
import { sendNudges } from './nudges';
import { prune } from './pruning';
import { endLeftovers } from './queue-line';
import { wipeErased } from './wiping';

/** Every process runs every job, so each must be safe to run twice at once. True asks to be run again for the next batch. */
type Job = (runtime: Runtime) => Promise<boolean | void>;

/** Spares searches the work. On an idle server, it also notices a restore before new changes can hide it. */
async function followVenues({ venueIndex }: Runtime): Promise<boolean> {
  await venueIndex.catchUp();
  return venueIndex.readAhead();
}

const JOBS: Job[] = [
  recordExpiries,
  sendReminders,
  endLeftovers,
  sendNudges,
  prune,
  wipeErased,
  followVenues,
];

const PAUSE = 5 * SECOND;

/** A job that fails is logged, and keeps no other from running. */
export async function runDueJobs(
  runtime: Runtime,
  stop?: AbortSignal,
): Promise<void> {
  for (const job of JOBS) {
    try {
      while (!stop?.aborted && (await job(runtime))) await yieldToRequests();
    } catch (err) {
      runtime.log.error({ err, job: job.name }, 'a job failed');
    }
  }
}

/** Runs the jobs every few seconds. The function that it returns stops them. */
export function scheduleJobs(runtime: () => Runtime): () => Promise<void> {
  const stop = new AbortController();
  const { signal } = stop;
  async function loop(): Promise<void> {
    while (!signal.aborted) {
      await runDueJobs(runtime(), signal);
      await sleep(PAUSE, undefined, { signal }).catch(() => {});
    }
  }

  const looping = loop();
  return () => {
    stop.abort();
    return looping;
  };
}
