import { RateLimiterRes } from 'rate-limiter-flexible';
import { createRateLimitStore } from '../db/queries/rate-limits';
import { ServiceError } from '../errors';
import type { ServiceContext } from './context';
import { computeHash } from './secrets';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** Shown to the user; it names the limit. */
  message: string;
}

/**
 * Counts one use of `limit` by `key` across all server processes, or throws when it is exceeded.
 * Returns a function that takes the use back. Call it outside transactions.
 */
export async function consumeRateLimit(
  { database }: ServiceContext,
  limit: RateLimit,
  key: string,
): Promise<() => Promise<unknown>> {
  const store = createRateLimitStore(database, limit.name, limit.maxCount, limit.windowSeconds);
  // Hashing keeps addresses out of the table and keys within the column's length.
  const keyHash = computeHash(key);
  const refundUse = () => store.reward(keyHash);
  try {
    await store.consume(keyHash);
    return refundUse;
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    await refundUse();
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ServiceError('rateLimited', 'rate_limited', limit.message, { retryAfterSeconds });
  }
}
