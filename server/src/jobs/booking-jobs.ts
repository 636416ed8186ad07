import { queueDueReminders } from '../services/bookings/reminders';
import type { ScheduledJob } from './scheduled-job';

export const BOOKING_JOBS: ScheduledJob[] = [
  { name: 'queue_booking_reminders', schedule: '*/5 * * * *', runsAtStart: true, run: queueDueReminders },
];
