import type { ScheduledJob } from './scheduled-job';

export const PARKING_JOBS: ScheduledJob[] = [];
