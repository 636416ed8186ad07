import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import { createQueueLogger } from '../db/queue-logger';
import type { ServiceContext } from '../services/context';
import { QUEUED_JOBS } from './queued-jobs';
import { SCHEDULED_JOBS } from './scheduled-jobs';

const RESTART_DELAY_MS = 5_000;

export function buildRunnerOptions(context: ServiceContext) {
  return {
    connectionString: context.settings.DATABASE_URL,
    logger: createQueueLogger(context.logger),
    noHandleSignals: true,
    // Only batched releases are retried; an unbatched one that loses its connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries([
      ...Object.entries(QUEUED_JOBS).map(([name, runJob]) => [
        name,
        (payload: never) => runJob(context, payload),
      ]),
      ...SCHEDULED_JOBS.map((job) => [job.name, () => job.run(context)]),
    ]),
  } satisfies RunnerOptions;
}

async function startRunner(context: ServiceContext): Promise<Runner> {
  const runner = await run({
    ...buildRunnerOptions(context),
    concurrency: 6,
    maxPoolSize: 6,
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

/** Runs jobs until the returned function is called. A runner exits after a long database outage, so it is replaced. */
export async function startJobs(context: ServiceContext): Promise<() => Promise<void>> {
  let runner = await startRunner(context);
  let isStopping = false;

  async function superviseRunner(): Promise<void> {
    while (!isStopping) {
      try {
        await Promise.allSettled([runner.promise]);
        if (!isStopping) runner = await startRunner(context);
      } catch (error) {
        context.logger.warn({ err: error }, 'Job runner could not restart');
        await sleep(RESTART_DELAY_MS);
      }
    }
    // Stops a runner whose restart overlapped the shutdown. `stop` rejects if it has already stopped.
    await Promise.allSettled([runner.stop()]);
  }

  const supervision = superviseRunner();
  return async () => {
    isStopping = true;
    await Promise.allSettled([runner.stop(), supervision]);
  };
}
