import type { Profile } from '@fingerpost/domain/records/account';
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

export async function updateSession(
  { manager }: Transaction,
  tokenHash: string,
  values: Partial<SessionRow>,
): Promise<void> {
  await manager.update(sessionEntity, { token_hash: tokenHash }, values);
}

/** Also removes the profile's push token if this session registered it. */
export async function deleteSession({ manager }: Transaction, tokenHash: string): Promise<void> {
  await manager.query(
    `WITH deleted AS (DELETE FROM sessions WHERE token_hash = $1 RETURNING profile_id, push_token)
     UPDATE profiles SET push_token = NULL FROM deleted
     WHERE profiles.id = deleted.profile_id AND profiles.push_token = deleted.push_token`,
    [tokenHash],
  );
}
