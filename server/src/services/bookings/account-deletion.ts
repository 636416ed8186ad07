import type { Transaction } from '../../db/executor';
import { lockBookings } from '../../db/queries/booking-lock';
import { deleteOpenBookings } from '../../db/queries/bookings';
import { lockCollectionDates, releaseSlots } from '../../db/queries/collection-dates';

/** Deletes the requested and confirmed bookings of a locked profile, and frees their slots. */
export async function deleteOpenBookingsOfProfile(
  transaction: Transaction,
  profileId: string,
): Promise<void> {
  await lockBookings(transaction, 'shared');
  const collectionDateIds = await deleteOpenBookings(transaction, profileId);
  await lockCollectionDates(transaction, collectionDateIds);
  await releaseSlots(transaction, collectionDateIds);
}
