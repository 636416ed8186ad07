import type { ScheduledJob } from './scheduled-job';

export const BOOKING_JOBS: ScheduledJob[] = [];
