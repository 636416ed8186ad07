import { deleteExpiredData } from '../services/account/cleanup';
import { applyRetentionPeriod } from '../services/account/retention';
import type { ScheduledJob } from './scheduled-job';

export const RETENTION_JOBS: ScheduledJob[] = [
  { name: 'delete_expired_data', schedule: '0 16 * * *', run: deleteExpiredData },
  { name: 'apply_retention_period', schedule: '10 16 * * *', run: applyRetentionPeriod },
];
