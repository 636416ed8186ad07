import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import type { Owner } from '@fingerpost/domain/records/owner';
import { type BookingEvent, buildBookingMessage } from '@fingerpost/domain/rules/booking-messages';
import type { Transaction } from '../../db/executor';
import { findCouncilOptions } from '../../db/queries/council-options';
import { queueNotifications } from '../messages/notifications';

export async function notifyResidents(
  transaction: Transaction,
  event: BookingEvent,
  bookings: (CleanupBooking & Pick<Owner, 'caller_phone'>)[],
): Promise<void> {
  const options = await findCouncilOptions(transaction);
  await queueNotifications(
    transaction,
    bookings
      // A caller can see that the pile is gone, so a collection is not worth a phone call.
      .filter((booking) => event !== 'collected' || booking.user_id !== null)
      .map((booking) => ({
        recipient: booking,
        topic: { booking_id: booking.id },
        content: buildBookingMessage(event, booking, options),
      })),
  );
}
