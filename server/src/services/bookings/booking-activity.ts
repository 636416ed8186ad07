import type { Transaction } from '../../db/executor';
import { recordActivity } from '../../db/queries/activity';

export function recordBookingActivity(transaction: Transaction, bookingId: string | null, summary: string) {
  return recordActivity(transaction, [{ subject_type: 'bookings', subject_id: bookingId, summary }]);
}
