import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createCallError } from './call-error';

/** Counts one call for `key`, and rejects once the key is over its limit. */
export type BurstLimiter = (key: string) => Promise<void>;

export function createBurstLimiter(callsPerMinute: number): BurstLimiter {
  const limiter = new RateLimiterMemory({ points: callsPerMinute, duration: 60 });
  return async (key) => {
    try {
      await limiter.consume(key);
    } catch {
      throw createCallError('rate-limited');
    }
  };
}
