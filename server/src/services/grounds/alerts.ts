import {
  buildGroundAlert,
  type GroundAlert,
  GROUNDS_PATH,
  groupSubscribers,
} from '@fingerpost/domain/rules/ground-alerts';
import type { Transaction } from '../../db/executor';
import { findSubscriberContacts, findSubscribers } from '../../db/queries/ground-subscribers';
import { findGrounds } from '../../db/queries/grounds';
import { enqueueJobs } from '../../db/queries/job-queue';
import { removePushTokens } from '../../db/queries/profiles';
import { MAX_PUSH_BATCH_SIZE, PushBatchError, type PushBatchResult } from '../../gateways/push';
import type { JobPayloads } from '../../job-payloads';
import { trackConnection } from '../connection-tracking';
import { getVillageTime, type ServiceContext } from '../context';

function splitIntoBatches(ids: string[]): string[][] {
  return Array.from({ length: Math.ceil(ids.length / MAX_PUSH_BATCH_SIZE) }, (_, index) =>
    ids.slice(index * MAX_PUSH_BATCH_SIZE, (index + 1) * MAX_PUSH_BATCH_SIZE),
  );
}

function enqueueAlertBatches(
  transaction: Transaction,
  audiences: JobPayloads['send_ground_alerts'][],
): Promise<void> {
  const batches = audiences.flatMap(({ groundIds, profileIds }) =>
    splitIntoBatches(profileIds).map((batch) => ({ groundIds, profileIds: batch })),
  );
  return enqueueJobs(transaction, 'send_ground_alerts', batches);
}

export async function queueGroundAlerts(transaction: Transaction, groundIds: string[]): Promise<void> {
  await enqueueAlertBatches(transaction, groupSubscribers(await findSubscribers(transaction), groundIds));
}

/** Jobs hold only ids, so that a delayed alert states the current status. Returns null if the grounds were deleted. */
export async function loadGroundAlert(
  context: ServiceContext,
  groundIds: string[],
): Promise<GroundAlert | null> {
  const grounds = await findGrounds(context.database, groundIds);
  return grounds.length > 0 ? buildGroundAlert(grounds, getVillageTime(context)) : null;
}

async function pushAlert(
  context: ServiceContext,
  tokens: string[],
  { title, lines }: GroundAlert,
): Promise<PushBatchResult> {
  const { push } = context.gateways;
  if (!push || tokens.length === 0) return { goneTokens: [], failedTokens: [] };
  try {
    return await trackConnection(context, 'push', () =>
      push.sendBatch(tokens, title, lines.join('\n'), GROUNDS_PATH),
    );
  } catch (error) {
    if (error instanceof PushBatchError) return error.result;
    throw error;
  }
}

/** Pushes to one batch, then queues an email for each subscriber without a usable token and a retry for each failure. */
export async function deliverGroundAlerts(
  context: ServiceContext,
  { profileIds, groundIds }: JobPayloads['send_ground_alerts'],
): Promise<void> {
  const alert = await loadGroundAlert(context, groundIds);
  if (!alert) return;
  const subscribers = await findSubscriberContacts(context.database, profileIds);
  const tokens = subscribers.flatMap(({ push_token }) => push_token ?? []);
  const { goneTokens, failedTokens } = await pushAlert(context, tokens, alert);
  // A failed job is retried with backoff, whereas a new one would run at once.
  if (failedTokens.length === profileIds.length) throw new Error('Every push in the batch failed.');

  const retryProfileIds = subscribers
    .filter(({ push_token }) => push_token && failedTokens.includes(push_token))
    .map(({ id }) => id);
  const emails = subscribers
    .filter(({ push_token }) => !context.gateways.push || !push_token || goneTokens.includes(push_token))
    .map(({ id }) => ({ profileId: id, groundIds }));
  await context.database.runTransaction(null, async (transaction) => {
    await removePushTokens(transaction, goneTokens);
    await enqueueJobs(transaction, 'send_ground_email', emails);
    await enqueueAlertBatches(transaction, [{ profileIds: retryProfileIds, groundIds }]);
  });
}
