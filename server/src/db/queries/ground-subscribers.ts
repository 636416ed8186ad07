import type { Profile } from '@fingerpost/domain/records/account';
import type { Subscriber } from '@fingerpost/domain/rules/ground-alerts';
import type { Executor, Transaction } from '../executor';

export function findSubscribers({ manager }: Executor): Promise<Subscriber[]> {
  return manager.query('SELECT id, alert_ground_ids FROM profiles WHERE ground_alerts');
}

/** Omits the profiles that were deleted or have turned alerts off. */
export function findSubscriberContacts(
  { manager }: Executor,
  profileIds: string[],
): Promise<Pick<Profile, 'id' | 'email' | 'push_token'>[]> {
  return manager.query('SELECT id, email, push_token FROM profiles WHERE ground_alerts AND id = ANY($1)', [
    profileIds,
  ]);
}

/** Stores `newToken` unless the profile already has one, and returns the stored token. */
export async function upsertUnsubscribeToken(
  { manager }: Transaction,
  profileId: string,
  newToken: string,
): Promise<string> {
  const [{ token }] = await manager.query<[{ token: string }]>(
    `INSERT INTO unsubscribe_tokens (profile_id, token) VALUES ($1, $2)
     ON CONFLICT (profile_id) DO UPDATE SET token = unsubscribe_tokens.token
     RETURNING token`,
    [profileId, newToken],
  );
  return token;
}

export async function findProfileIdByUnsubscribeToken(
  { manager }: Executor,
  token: string,
): Promise<string | undefined> {
  const [row] = await manager.query<{ profile_id: string }[]>(
    'SELECT profile_id FROM unsubscribe_tokens WHERE token = $1',
    [token],
  );
  return row?.profile_id;
}
