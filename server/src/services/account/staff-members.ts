import type { Profile, StaffMember } from '@fingerpost/domain/records/account';
import type { Transaction } from '../../db/executor';
import { recordActivity } from '../../db/queries/activity';
import { acquireTransactionLock } from '../../db/queries/locks';
import {
  findStaffMembers,
  lockProfile,
  revokeStaffRole,
  updateProfile,
  upsertProfile,
} from '../../db/queries/profiles';
import { createNotFoundError, ServiceError } from '../../errors';
import type { ServiceContext } from '../context';

export function createLastStaffError(): ServiceError {
  return new ServiceError(
    'conflict',
    'last_staff_member',
    'The council needs at least one staff member. Add a colleague first.',
  );
}

export async function grantStaffRole(transaction: Transaction, email: string): Promise<Profile> {
  const profile = await upsertProfile(transaction, email);
  await updateProfile(transaction, profile.id, { role: 'staff' });
  return { ...profile, role: 'staff' };
}

/** Holds a lock until commit, so that two staff members cannot each rely on the other remaining. */
export async function assertOtherStaffRemain(transaction: Transaction, profileId: string): Promise<void> {
  await acquireTransactionLock(transaction, 'staff_members');
  const members = await findStaffMembers(transaction);
  if (members.every((member) => member.id === profileId)) throw createLastStaffError();
}

export function listStaffMembers({ database }: ServiceContext): Promise<StaffMember[]> {
  return findStaffMembers(database);
}

export function addStaffMember(
  { database }: ServiceContext,
  actor: Profile,
  email: string,
): Promise<StaffMember> {
  return database.runTransaction(actor, async (transaction) => {
    const members = await findStaffMembers(transaction);
    if (members.some((member) => member.email === email)) {
      const message = 'That person is already a staff member.';
      throw new ServiceError('conflict', 'already_staff', message, { fields: { email: message } });
    }
    const { id } = await grantStaffRole(transaction, email);
    await recordActivity(transaction, [
      { subject_type: 'staff', subject_id: id, summary: `Gave ${email} staff access` },
    ]);
    return { id, email };
  });
}

export function removeStaffMember({ database }: ServiceContext, actor: Profile, id: string): Promise<void> {
  return database.runTransaction(actor, async (transaction) => {
    const member = await lockProfile(transaction, id);
    if (member?.role !== 'staff') throw createNotFoundError('staff member');
    await assertOtherStaffRemain(transaction, id);
    await revokeStaffRole(transaction, id);
    await recordActivity(transaction, [
      { subject_type: 'staff', subject_id: id, summary: `Removed staff access from ${member.email}` },
    ]);
  });
}
