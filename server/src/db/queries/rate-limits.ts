import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Executor } from '../executor';

/** The limiter takes its own pool connection, so it must not be used inside a transaction. */
export function createRateLimitStore(
  { manager }: Executor,
  name: string,
  maxCount: number,
  windowSeconds: number,
) {
  return new RateLimiterPostgres({
    storeClient: manager.dataSource,
    storeType: 'typeorm',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
}
