import type { StaffBooking } from '../records/bookings';
import { formatList } from '../text';

export function describeBookingFlag({
  is_third_for_address,
  is_third_for_resident,
}: StaffBooking): string | null {
  const subjects = [
    ...(is_third_for_address ? ['address'] : []),
    ...(is_third_for_resident ? ['resident'] : []),
  ];
  return subjects.length === 0 ? null : `Third in 12 months for this ${formatList(subjects)}`;
}
