import type { Profile } from '@fingerpost/domain/records/account';
import type { Transaction } from '../../db/executor';
import { updateProfile, upsertProfile } from '../../db/queries/profiles';

export async function grantStaffRole(transaction: Transaction, email: string): Promise<Profile> {
  const profile = await upsertProfile(transaction, email);
  await updateProfile(transaction, profile.id, { role: 'staff' });
  return { ...profile, role: 'staff' };
}
