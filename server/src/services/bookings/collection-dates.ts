import type { Profile } from '@fingerpost/domain/records/account';
import type { CollectionDate, CollectionLoad, RunSheet } from '@fingerpost/domain/records/bookings';
import type { WeeklyRun } from '@fingerpost/domain/routes/staff-bookings';
import { PAST_DATE_MESSAGE } from '@fingerpost/domain/rules/collection-date-edits';
import { groupByStreet } from '@fingerpost/domain/rules/street-address';
import { formatCount } from '@fingerpost/domain/text';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { listWeeklyDates } from '@fingerpost/domain/time/weeks';
import { recordActivity } from '../../db/queries/activity';
import { findCollectionLoads, insertMissingCollectionDates } from '../../db/queries/collection-dates';
import { findListRecord } from '../../db/queries/list-records';
import { findStaffBookings } from '../../db/queries/staff-bookings';
import { createNotFoundError, createValidationError } from '../../errors';
import { getVillageTime, type ServiceContext } from '../context';

export function listCollectionLoads({ database }: ServiceContext): Promise<CollectionLoad[]> {
  return findCollectionLoads(database);
}

export async function loadRunSheet(
  { database }: ServiceContext,
  collectionDateId: string,
): Promise<RunSheet> {
  const collectionDate = await findListRecord(database, 'collection-dates', collectionDateId);
  if (!collectionDate) throw createNotFoundError('collection date');
  const bookings = await findStaffBookings(database, { collection_date_id: collectionDateId });
  return {
    collection_date: collectionDate,
    streets: groupByStreet(bookings.filter(({ status }) => status !== 'cancelled')),
  };
}

/** Returns the dates that were added. Those that already exist keep their slots. */
export function addWeeklyRun(
  context: ServiceContext,
  actor: Profile,
  { date, slots, week_count }: WeeklyRun,
): Promise<CollectionDate[]> {
  if (date <= getToday(getVillageTime(context))) throw createValidationError({ date: PAST_DATE_MESSAGE });
  return context.database.runTransaction(actor, async (transaction) => {
    const addedDates = await insertMissingCollectionDates(
      transaction,
      listWeeklyDates(date, week_count),
      slots,
    );
    if (addedDates.length > 0) {
      const summary = `Added ${formatCount(addedDates.length, 'collection date')}, starting ${formatDate(date, 'full')}`;
      await recordActivity(transaction, [{ subject_type: 'collection-dates', subject_id: null, summary }]);
    }
    return addedDates;
  });
}
