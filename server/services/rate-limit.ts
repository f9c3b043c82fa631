import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { rateLimited } from './refusal';

/** Counts one request by a user or an address, and refuses it when that is one too many. */
export type RateLimit = (caller: string) => Promise<unknown>;

export function createRateLimit(perMinute: number): RateLimit {
  const limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  return (caller) =>
    limiter.consume(caller).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw rateLimited(msBeforeNext);
    });
}
