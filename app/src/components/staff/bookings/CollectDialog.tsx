import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { formatAddress } from '@fingerpost/domain/rules/street-address';
import { useEffect, useState } from 'react';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Dialog } from '@/components/base/Dialog';
import { Text } from '@/components/base/Text';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showToast } from '@/lib/toasts';

// The dialog can open with its button under the thumb, where a double tap would confirm it.
const DOUBLE_TAP_MS = 500;

export function CollectDialog({ booking, onClose }: { booking: StaffBooking; onClose(): void }) {
  const [isButtonEnabled, setIsButtonEnabled] = useState(false);
  const collection = useRouteMutation(staffBookingRoutes.collect, {
    onSuccess() {
      onClose();
      showToast(`${booking.reference} is collected.`);
    },
  });

  useEffect(() => {
    const timeout = setTimeout(() => setIsButtonEnabled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Dialog
      title={`Collected from ${formatAddress(booking.address)}?`}
      onClose={onClose}
      actions={
        <>
          <Button label="Go back" variant="secondary" onPress={onClose} />
          <Button
            label="Mark collected"
            disabled={!isButtonEnabled}
            isBusy={collection.isPending}
            onPress={() => collection.mutate({ id: booking.id })}
          />
        </>
      }
    >
      <Text>This finishes the booking and cannot be undone.</Text>
      {collection.error && <Callout role="alert" tone="danger" message={collection.error.message} />}
    </Dialog>
  );
}
