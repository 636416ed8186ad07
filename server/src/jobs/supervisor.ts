import { setTimeout as sleep } from 'node:timers/promises';
import { isDatabaseUnavailableError } from '../db/driver-errors';
import type { ServiceContext } from '../services/context';
import { startRunner } from './runner';

const RESTART_DELAY_MS = 5_000;

/**
 * graphile-worker 0.17 does not await a job's release, and its batched alternative hangs after one
 * failure. The job stays locked until `maintainJobQueue` frees it, so the process need not exit.
 */
function ignoreLostConnection(reason: unknown): void {
  if (!(reason instanceof Error && isDatabaseUnavailableError(reason))) throw reason;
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

  process.on('unhandledRejection', ignoreLostConnection);
  const supervision = superviseRunner();
  return async () => {
    isStopping = true;
    await Promise.allSettled([runner.stop(), supervision]);
    process.off('unhandledRejection', ignoreLostConnection);
  };
}
