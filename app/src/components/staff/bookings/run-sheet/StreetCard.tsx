import type { RunSheet, StaffBooking } from '@fingerpost/domain/records/bookings';
import { describeItems } from '@fingerpost/domain/rules/booking-items';
import { checkStaffStatusChange } from '@fingerpost/domain/rules/booking-status';
import { formatAddress } from '@fingerpost/domain/rules/street-address';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useState } from 'react';
import { Card } from '@/components/base/Card';
import { Checkbox } from '@/components/form/Checkbox';
import { useVillageTime } from '@/hooks/useVillage';
import { showToast } from '@/lib/toasts';
import { CollectDialog } from '../CollectDialog';

function StopCheckbox({ booking }: { booking: StaffBooking }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const refusal = checkStaffStatusChange(booking, 'collected', getToday(useVillageTime()));
  const statusNote = booking.status === 'requested' ? ' · Not confirmed' : '';
  return (
    <>
      <Checkbox
        label={formatAddress(booking.address)}
        description={`${describeItems(booking)}\n${booking.reference}${statusNote}`}
        isChecked={booking.status === 'collected'}
        onChange={() => (refusal ? showToast(refusal.message, 'info') : setIsDialogOpen(true))}
      />
      {isDialogOpen && <CollectDialog booking={booking} onClose={() => setIsDialogOpen(false)} />}
    </>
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
