import { randomUUID } from 'node:crypto';
import type { Profile } from '@fingerpost/domain/records/account';
import type { CleanupBooking, StaffBooking } from '@fingerpost/domain/records/bookings';
import type { Owner } from '@fingerpost/domain/records/owner';
import type { NewBooking } from '@fingerpost/domain/routes/bookings';
import { checkItemsAccepted } from '@fingerpost/domain/rules/booking-items';
import { checkBookingLimit } from '@fingerpost/domain/rules/booking-limit';
import { buildBookingMessage } from '@fingerpost/domain/rules/booking-messages';
import {
  checkDateBookable,
  DATE_FULL_REFUSAL,
  DATE_UNAVAILABLE_REFUSAL,
} from '@fingerpost/domain/rules/collection-dates';
import { getAddressKey } from '@fingerpost/domain/rules/street-address';
import type { Caller } from '@fingerpost/domain/schemas/caller';
import { getToday } from '@fingerpost/domain/time/calendar';
import type { Transaction } from '../../db/executor';
import { lockBookings } from '../../db/queries/booking-lock';
import {
  findBookingsOfProfiles,
  findBookingWithHash,
  insertBooking,
  type NewBookingRow,
} from '../../db/queries/bookings';
import { claimSlots, lockCollectionDateKey } from '../../db/queries/collection-dates';
import { findCouncilOptions } from '../../db/queries/council-options';
import { enqueueMessages } from '../../db/queries/queued-messages';
import { assertAllowed, createRefusalError } from '../../errors';
import { resolveCaller, toProfileOwner } from '../callers';
import { getVillageTime, type ServiceContext } from '../context';
import { assertSameRequest } from '../idempotency';
import { computeHash } from '../secrets';
import { recordBookingActivity } from './booking-activity';
import { requireStaffBooking } from './staff-bookings';

function buildRow({ id = randomUUID(), ...content }: NewBooking, owner: Owner): NewBookingRow {
  return {
    id,
    ...content,
    ...owner,
    address_key: getAddressKey(content.address),
    request_hash: computeHash(JSON.stringify([content, owner])),
  };
}

async function assertDateAllowed(
  context: ServiceContext,
  transaction: Transaction,
  row: NewBookingRow,
): Promise<void> {
  const otherBookings = row.user_id ? await findBookingsOfProfiles(transaction, [row.user_id]) : [];
  const collectionDate = await lockCollectionDateKey(transaction, row.collection_date_id);
  if (!collectionDate) throw createRefusalError(DATE_UNAVAILABLE_REFUSAL);
  assertAllowed(checkBookingLimit(otherBookings, collectionDate.date));
  assertAllowed(checkDateBookable(collectionDate, getToday(getVillageTime(context))));
}

/** The owner's profile must be locked, which makes the limit hold under concurrent requests. */
async function storeBooking(
  context: ServiceContext,
  transaction: Transaction,
  row: NewBookingRow,
): Promise<{ booking: CleanupBooking; isRetry: boolean }> {
  await lockBookings(transaction, 'shared');
  const storedBooking = await findBookingWithHash(transaction, row.id);
  if (storedBooking) {
    assertSameRequest(storedBooking, row);
    const { request_hash, ...booking } = storedBooking;
    return { booking, isRetry: true };
  }

  const options = await findCouncilOptions(transaction);
  assertAllowed(checkItemsAccepted(row.items, options.cleanup_items));
  await assertDateAllowed(context, transaction, row);

  const booking = await insertBooking(transaction, row);
  // A concurrent request has committed this id, so the lookup above now finds it.
  if (!booking) return storeBooking(context, transaction, row);
  if (row.user_id) {
    const receipt = buildBookingMessage('requested', booking, options);
    await enqueueMessages(transaction, 'send_email', [{ ...receipt, profileId: row.user_id }]);
  }
  // Claimed last, since every other booking for this date waits from here until the commit.
  if (!(await claimSlots(transaction, row.collection_date_id, 1)))
    throw createRefusalError(DATE_FULL_REFUSAL);
  return { booking, isRetry: false };
}

export async function createBooking(
  context: ServiceContext,
  actor: Profile,
  values: NewBooking,
): Promise<CleanupBooking> {
  const row = buildRow(values, toProfileOwner(actor));
  const { booking } = await context.database.runTransaction(actor, (transaction) =>
    storeBooking(context, transaction, row),
  );
  return booking;
}

export function lodgeBooking(
  context: ServiceContext,
  actor: Profile,
  { caller, ...values }: NewBooking & { caller: Caller },
): Promise<StaffBooking> {
  return context.database.runTransaction(actor, async (transaction) => {
    const row = buildRow(values, await resolveCaller(transaction, caller));
    const { booking, isRetry } = await storeBooking(context, transaction, row);
    if (!isRetry) await recordBookingActivity(transaction, row.id, `Lodged cleanup ${booking.reference}`);
    return requireStaffBooking(transaction, row.id);
  });
}
