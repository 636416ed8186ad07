import { groundRoutes } from '@fingerpost/domain/routes/grounds';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { GROUNDS_PATH } from '@fingerpost/domain/rules/ground-alerts';
import {
  findProfileIdByUnsubscribeToken,
  findSubscriberContacts,
  upsertUnsubscribeToken,
} from '../../db/queries/ground-subscribers';
import { updateProfile } from '../../db/queries/profiles';
import { ServiceError } from '../../errors';
import type { JobPayloads } from '../../job-payloads';
import type { ServiceContext } from '../context';
import { sendQueuedMail } from '../messages/delivery';
import { generateToken } from '../secrets';
import { loadGroundAlert } from './alerts';

export function buildUnsubscribePagePath(token: string): string {
  return `${GROUNDS_PATH}/unsubscribe?${new URLSearchParams({ token })}`;
}

export async function deliverGroundEmail(
  context: ServiceContext,
  { profileId, groundIds }: JobPayloads['send_ground_email'],
): Promise<void> {
  const [subscriber] = await findSubscriberContacts(context.database, [profileId]);
  const alert = await loadGroundAlert(context, groundIds);
  if (!subscriber || !alert) return;
  const token = await context.database.runTransaction(null, (transaction) =>
    upsertUnsubscribeToken(transaction, profileId, generateToken()),
  );
  await sendQueuedMail(context, subscriber.email, {
    subject: alert.title,
    paragraphs: alert.lines,
    path: GROUNDS_PATH,
    linkLabel: 'See all grounds',
    unsubscribe: {
      pagePath: buildUnsubscribePagePath(token),
      routePath: buildRoutePath(groundRoutes.unsubscribe, { query: { token } }),
    },
  });
}

export function unsubscribeFromAlerts({ database }: ServiceContext, token: string): Promise<void> {
  return database.runTransaction(null, async (transaction) => {
    const profileId = await findProfileIdByUnsubscribeToken(transaction, token);
    if (!profileId) {
      const message = 'This link no longer works. You can sign in and turn alerts off under Grounds.';
      throw new ServiceError('notFound', 'invalid_link', message);
    }
    await updateProfile(transaction, profileId, { ground_alerts: false });
  });
}
