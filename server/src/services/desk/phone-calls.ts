import type { Profile } from '@fingerpost/domain/records/account';
import type { PhoneListEntry } from '@fingerpost/domain/records/phone-calls';
import { recordActivity } from '../../db/queries/activity';
import { deletePhoneCallsUpTo, findPhoneList } from '../../db/queries/phone-calls';
import { createNotFoundError } from '../../errors';
import type { ServiceContext } from '../context';

export function listPhoneCalls({ database }: ServiceContext): Promise<PhoneListEntry[]> {
  return findPhoneList(database);
}

/** A message queued after `id` stays on the list, since the officer who phoned had not seen it. */
export function completePhoneCall({ database }: ServiceContext, actor: Profile, id: string): Promise<void> {
  return database.runTransaction(actor, async (transaction) => {
    const topic = await deletePhoneCallsUpTo(transaction, id);
    if (!topic) throw createNotFoundError('call');
    await recordActivity(transaction, [
      {
        subject_type: topic.report_id ? 'reports' : 'bookings',
        subject_id: topic.report_id ?? topic.booking_id,
        summary: `Phoned the caller about ${topic.reference}`,
      },
    ]);
  });
}
