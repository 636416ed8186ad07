import type { ServiceContext } from '../services/context';

/** A job that runs once per tick across all servers. A failed run is not retried before the next tick. */
export interface ScheduledJob {
  name: string;
  /** A cron pattern, in UTC. */
  schedule: string;
  runsAtStart?: boolean;
  run(context: ServiceContext): Promise<void>;
}
