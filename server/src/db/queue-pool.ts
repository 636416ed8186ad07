import { Pool } from 'pg';
import type { Logger } from '../logger';

/** graphile-worker's own pool loses its error listener before it has closed, so a cut connection would end the process. */
export function createQueuePool(url: string, logger: Logger): Pool {
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'Job queue connection lost');
  return new Pool({ connectionString: url, max: 6, keepAlive: true })
    .on('error', logConnectionError)
    .on('connect', (client) => client.on('error', logConnectionError));
}
