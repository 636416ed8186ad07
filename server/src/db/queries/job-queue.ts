import type { JobName, JobPayloads } from '../../job-payloads';
import type { Transaction } from '../executor';

// With `MAX_RETRY_DELAY` this outlasts an outage of several days.
const MAX_JOB_ATTEMPTS = 3_000;
const MAX_RETRY_DELAY = '2 minutes';
// Gateway timeouts end every job well before this, so an older lock is abandoned.
const MAX_JOB_DURATION = '2 minutes';
// Lower runs first and the default is 0, so a village-wide alert never delays a personal message.
const JOB_PRIORITIES: Partial<Record<JobName, number>> = { send_ground_alerts: 1, send_ground_email: 2 };

/** Queues one job for each payload. The jobs run only if the transaction commits. */
export async function enqueueJobs<Name extends JobName>(
  { manager }: Transaction,
  name: Name,
  payloads: JobPayloads[Name][],
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: name,
    payload,
    priority: JOB_PRIORITIES[name],
    max_attempts: MAX_JOB_ATTEMPTS,
    // The queue's public view omits payloads, so the key is what `deleteFinishedMessages` matches.
    job_key: 'messageId' in payload ? payload.messageId : null,
  }));
  await manager.query(
    `SELECT count(*) FROM graphile_worker.add_jobs(
       ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)))`,
    [JSON.stringify(specs)],
  );
}

/** Unlocks the jobs left by a killed process or a lost connection, which the queue would hold for four hours. */
export async function unlockAbandonedJobs({ manager }: Transaction): Promise<void> {
  // `locked_by` names a whole process. Scheduled jobs, this one included, have one attempt and are
  // ignored, or a single server would always appear to hold a fresh lock.
  await manager.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs WHERE max_attempts > 1
       GROUP BY locked_by HAVING max(locked_at) < now() - $1::interval))`,
    [MAX_JOB_DURATION],
  );
}

/** Caps the queue's exponential backoff, which reaches six hours, so that delivery resumes soon after an outage. */
export async function capRetryDelays({ manager }: Transaction): Promise<void> {
  await manager.query(
    `SELECT count(*) FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts > 0 AND run_at > now() + $1::interval),
       run_at := now() + $1::interval)`,
    [MAX_RETRY_DELAY],
  );
}

export async function deleteExhaustedJobs({ manager }: Transaction): Promise<void> {
  await manager.query(
    `SELECT count(*) FROM graphile_worker.complete_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`,
  );
}
