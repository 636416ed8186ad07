import type { ScheduledJob } from './scheduled-job';

export const RETENTION_JOBS: ScheduledJob[] = [];
