import { parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { createQueueLogger } from '../db/queue-logger';
import type { ServiceContext } from '../services/context';
import { QUEUED_JOBS } from './queued-jobs';
import { SCHEDULED_JOBS } from './scheduled-jobs';

export function buildRunnerOptions(context: ServiceContext) {
  return {
    pgPool: context.database.queuePool,
    logger: createQueueLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries([
      ...Object.entries(QUEUED_JOBS).map(([name, runJob]) => [
        name,
        (payload: never) => runJob(context, payload),
      ]),
      ...SCHEDULED_JOBS.map((job) => [job.name, () => job.run(context)]),
    ]),
  } satisfies RunnerOptions;
}

export async function startRunner(context: ServiceContext): Promise<Runner> {
  const runner = await run({
    ...buildRunnerOptions(context),
    concurrency: 6,
    parsedCronItems: parseCronItems(
      SCHEDULED_JOBS.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: getScheduleOptions(name),
      })),
    ),
  });
  for (const { name } of SCHEDULED_JOBS) {
    await runner.addJob(name, {}, getScheduleOptions(name));
  }
  return runner;
}

/** The key coalesces missed ticks, and the priority puts them ahead of a backlog of messages. */
function getScheduleOptions(jobName: string) {
  return { jobKey: jobName, maxAttempts: 1, priority: -1 };
}
