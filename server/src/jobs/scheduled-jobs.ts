import { deleteExpiredData } from '../services/account/cleanup';
import { applyRetentionPeriod } from '../services/account/retention';
import { queueDueReminders } from '../services/bookings/reminders';
import type { ServiceContext } from '../services/context';
import { maintainJobQueue } from '../services/messages/queue-maintenance';
import { pollParkingFeed } from '../services/parking/feed-polling';
import { pruneParkingHistory } from '../services/parking/history';

interface ScheduledJob {
  name: string;
  /** A cron pattern, in UTC. */
  schedule: string;
  run(context: ServiceContext): Promise<void>;
}

/**
 * Each runs once per tick across all servers, and when a server starts, which makes up for a tick missed
 * while it was down. A failed run is not retried before the next tick.
 */
export const SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'maintain_job_queue', schedule: '* * * * *', run: maintainJobQueue },
  { name: 'poll_parking_feed', schedule: '* * * * *', run: pollParkingFeed },
  { name: 'queue_booking_reminders', schedule: '*/5 * * * *', run: queueDueReminders },
  { name: 'prune_parking_history', schedule: '40 * * * *', run: pruneParkingHistory },
  { name: 'delete_expired_data', schedule: '0 16 * * *', run: deleteExpiredData },
  { name: 'apply_retention_period', schedule: '10 16 * * *', run: applyRetentionPeriod },
];
