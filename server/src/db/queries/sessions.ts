import type { Profile, Role } from '@fingerpost/domain/records/account';
import { sessionEntity, type SessionRow } from '../entities/account';
import type { Executor, Transaction } from '../executor';

export async function insertSession(
  { manager, now }: Transaction,
  tokenHash: string,
  profileId: string,
): Promise<void> {
  await manager.insert(sessionEntity, { token_hash: tokenHash, profile_id: profileId, last_used_at: now });
}

export async function findSessionProfile({ manager }: Executor, tokenHash: string) {
  const [row] = await manager.query<(Profile & Pick<SessionRow, 'last_used_at'>)[]>(
    `SELECT profiles.*, last_used_at
     FROM sessions JOIN profiles ON profiles.id = profile_id
     WHERE token_hash = $1`,
    [tokenHash],
  );
  return row;
}

export async function touchSession({ manager, now }: Transaction, tokenHash: string): Promise<void> {
  await manager.update(sessionEntity, { token_hash: tokenHash }, { last_used_at: now });
}

/** Clears it from any earlier session on the same phone, whose expiry would otherwise remove it. */
export async function assignPushTokenToSession(
  { manager }: Transaction,
  tokenHash: string,
  pushToken: string,
): Promise<void> {
  await manager.update(sessionEntity, { push_token: pushToken }, { push_token: null });
  await manager.update(sessionEntity, { token_hash: tokenHash }, { push_token: pushToken });
}

/** Also removes each profile's push token if a deleted session registered it. */
async function deleteSessionsWhere(
  { manager }: Transaction,
  condition: string,
  parameters: unknown[],
): Promise<void> {
  await manager.query(
    `WITH deleted AS (
       DELETE FROM sessions USING profiles WHERE profiles.id = profile_id AND ${condition}
       RETURNING profile_id, sessions.push_token)
     UPDATE profiles SET push_token = NULL FROM deleted
     WHERE profiles.id = deleted.profile_id AND profiles.push_token = deleted.push_token`,
    parameters,
  );
}

export function deleteSession(transaction: Transaction, tokenHash: string): Promise<void> {
  return deleteSessionsWhere(transaction, 'token_hash = $1', [tokenHash]);
}

export function deleteIdleSessions(transaction: Transaction, idleDays: Record<Role, number>): Promise<void> {
  return deleteSessionsWhere(
    transaction,
    `last_used_at < $1::timestamptz - ($2::json ->> role)::integer * interval '24 hours'`,
    [transaction.now, idleDays],
  );
}
