import type { Profile } from '@fingerpost/domain/records/account';
import type { ProfileChanges } from '@fingerpost/domain/routes/account';
import type { Transaction } from '../../db/executor';
import { acquireTransactionLock } from '../../db/queries/locks';
import { removePushTokens, updateProfile } from '../../db/queries/profiles';
import { assignPushTokenToSession } from '../../db/queries/sessions';
import type { ServiceContext } from '../context';
import { computeHash } from '../secrets';

/** Takes `pushToken` from whichever profile had it, and ties it to the session so that signing out removes it. */
async function claimPushToken(
  transaction: Transaction,
  sessionToken: string,
  pushToken: string,
): Promise<void> {
  await acquireTransactionLock(transaction, pushToken);
  await removePushTokens(transaction, [pushToken]);
  await assignPushTokenToSession(transaction, computeHash(sessionToken), pushToken);
}

export function saveProfile(
  { database }: ServiceContext,
  actor: Profile,
  sessionToken: string,
  changes: ProfileChanges,
): Promise<Profile> {
  return database.runTransaction(actor, async (transaction) => {
    if (changes.push_token) await claimPushToken(transaction, sessionToken, changes.push_token);
    const profile = { ...actor, ...transaction.actor, ...changes };
    const { push_token, ground_alerts, alert_ground_ids } = profile;
    await updateProfile(transaction, actor.id, { push_token, ground_alerts, alert_ground_ids });
    return profile;
  });
}
