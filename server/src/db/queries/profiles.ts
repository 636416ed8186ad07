import type { Profile, StaffMember } from '@fingerpost/domain/records/account';
import { profileEntity } from '../entities/account';
import type { Executor, Transaction } from '../executor';

/** Raw SQL, because every signed-in write runs it and the query builder costs more than the query. */
export async function lockProfile({ manager }: Executor, id: string): Promise<Profile | null> {
  const [profile] = await manager.query<Profile[]>('SELECT * FROM profiles WHERE id = $1 FOR NO KEY UPDATE', [
    id,
  ]);
  return profile ?? null;
}

export function findProfile({ manager }: Executor, id: string): Promise<Profile | null> {
  return manager.findOneBy(profileEntity, { id });
}

/** Returns the locked profile of `email`, creating a resident if there is none. */
export async function upsertProfile({ manager, now }: Transaction, email: string): Promise<Profile> {
  const [profile] = await manager.query<[Profile]>(
    `INSERT INTO profiles (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET role = profiles.role
     RETURNING *`,
    [email, now],
  );
  return profile;
}

export async function updateProfile(
  { manager }: Transaction,
  id: string,
  values: Partial<Profile>,
): Promise<void> {
  await manager.update(profileEntity, { id }, values);
}

export async function deleteProfile({ manager }: Transaction, id: string): Promise<void> {
  await manager.delete(profileEntity, { id });
}

export async function removePushTokens({ manager }: Transaction, pushTokens: string[]): Promise<void> {
  await manager.query('UPDATE profiles SET push_token = NULL WHERE push_token = ANY($1)', [pushTokens]);
}

export function findStaffMembers({ manager }: Executor): Promise<StaffMember[]> {
  return manager.find(profileEntity, {
    select: { id: true, email: true },
    where: { role: 'staff' },
    order: { email: 'ASC' },
  });
}

/** Also unassigns the person's open reports, which nobody would otherwise pick up. */
export async function revokeStaffRole(transaction: Transaction, id: string): Promise<void> {
  await updateProfile(transaction, id, { role: 'resident' });
  await transaction.manager.query(
    'UPDATE reports SET assignee_id = NULL WHERE assignee_id = $1 AND closed_at IS NULL',
    [id],
  );
}
