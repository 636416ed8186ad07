import type { RunSheet, StaffBooking } from '@fingerpost/domain/records/bookings';
import { describeItems } from '@fingerpost/domain/rules/booking-items';
import { formatAddress } from '@fingerpost/domain/rules/street-address';
import { Card } from '@/components/base/Card';
import { Checkbox } from '@/components/form/Checkbox';
import { useCollectBooking } from '../useCollectBooking';

function StopCheckbox({ booking }: { booking: StaffBooking }) {
  const { collectBooking, isCollecting } = useCollectBooking(booking);
  const statusNote = booking.status === 'requested' ? ' · Not confirmed' : '';
  return (
    <Checkbox
      label={formatAddress(booking.address)}
      description={`${describeItems(booking)}\n${booking.reference}${statusNote}`}
      isChecked={booking.status === 'collected'}
      disabled={isCollecting}
      onChange={collectBooking}
    />
  );
}

export function StreetCard({ street }: { street: RunSheet['streets'][number] }) {
  return (
    <Card title={formatAddress(street.name)} gap="xs">
      {street.bookings.map((booking) => (
        <StopCheckbox key={booking.id} booking={booking} />
      ))}
    </Card>
  );
}
