import { capRetryDelays, deleteExhaustedJobs, unlockAbandonedJobs } from '../../db/queries/job-queue';
import { deleteFinishedMessages } from '../../db/queries/queued-messages';
import type { ServiceContext } from '../context';

export function maintainJobQueue({ database }: ServiceContext): Promise<void> {
  return database.runTransaction(null, async (transaction) => {
    await unlockAbandonedJobs(transaction);
    await deleteExhaustedJobs(transaction);
    await deleteFinishedMessages(transaction);
    await capRetryDelays(transaction);
  });
}
