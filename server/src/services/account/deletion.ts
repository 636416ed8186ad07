import type { Profile } from '@fingerpost/domain/records/account';
import { redactEmail } from '../../db/queries/email-redaction';
import { erasePersonalDetails, findRecordIdsOfProfile } from '../../db/queries/erasure';
import { deleteProfile } from '../../db/queries/profiles';
import { deleteSignInCodes } from '../../db/queries/sign-in-codes';
import { deleteOpenBookingsOfProfile } from '../bookings/account-deletion';
import type { ServiceContext } from '../context';
import { assertOtherStaffRemain } from './staff-members';

export function deleteAccount({ database }: ServiceContext, actor: Profile): Promise<void> {
  const { id, email } = actor;
  return database.runTransaction(actor, async (transaction) => {
    if (transaction.actor?.role === 'staff') await assertOtherStaffRemain(transaction, id);
    await deleteOpenBookingsOfProfile(transaction, id);
    await erasePersonalDetails(transaction, await findRecordIdsOfProfile(transaction, id));
    await deleteSignInCodes(transaction, { email });
    await deleteProfile(transaction, id);
    await redactEmail(transaction, email);
  });
}
