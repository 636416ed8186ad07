import { maintainJobQueue } from '@fingerpost/server/services/messages/queue-maintenance';
import { expect, test } from '@playwright/test';
import { runDrill } from '../drills/drill';

/** Ages the queue instead of waiting minutes for locks and retry delays to expire, as the full drill does. */
async function advanceQueueTime(install) {
  await install.runSql(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '1 minute', run_at = now()
     WHERE id IN (SELECT id FROM graphile_worker._private_jobs FOR UPDATE SKIP LOCKED)`,
  );
  await maintainJobQueue(install.context);
}

test('nothing is lost or doubled while servers, connections, mail and push fail', async () => {
  const { figures, violations } = await runDrill({
    seed: 1,
    operationCount: 400,
    killCount: 2,
    onDeliveryPoll: advanceQueueTime,
  });

  expect(figures.retries).toBeGreaterThan(0);
  expect(Object.entries(violations).filter(([, count]) => count > 0)).toEqual([]);
});
