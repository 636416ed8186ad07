import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from '../logger';

/** Forwards the job queue's warnings and errors without their metadata, which holds job payloads. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
  });
}
