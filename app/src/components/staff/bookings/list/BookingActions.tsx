import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Layout';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showErrorToast, showToast } from '@/lib/toasts';
import { useCollectBooking } from '../useCollectBooking';
import { CancelDialog } from './CancelDialog';
import { RescheduleDialog } from './RescheduleDialog';

/** The changes that staff can make to an open booking. */
export function BookingActions({ booking }: { booking: StaffBooking }) {
  const { id, reference, status } = booking;
  const [openDialog, setOpenDialog] = useState<'reschedule' | 'cancel' | null>(null);
  const { collectBooking, isCollectable, isCollecting } = useCollectBooking(booking);
  const confirmation = useRouteMutation(staffBookingRoutes.confirm, {
    onSuccess: () => showToast(`${reference} is confirmed.`),
    onError: showErrorToast,
  });
  const getButtonProps = (label: string) =>
    ({ label, accessibleName: `${label} ${reference}`, size: 'small' }) as const;
  const dialogProps = { booking, onClose: () => setOpenDialog(null) };

  return (
    <Row wrap style={{ flexShrink: 1 }}>
      {status === 'requested' && (
        <Button
          {...getButtonProps('Confirm')}
          isBusy={confirmation.isPending}
          onPress={() => confirmation.mutate({ id })}
        />
      )}
      {isCollectable && (
        <Button {...getButtonProps('Mark collected')} isBusy={isCollecting} onPress={collectBooking} />
      )}
      <Button
        {...getButtonProps('Reschedule')}
        variant="secondary"
        onPress={() => setOpenDialog('reschedule')}
      />
      <Button {...getButtonProps('Cancel')} variant="secondary" onPress={() => setOpenDialog('cancel')} />
      {openDialog === 'reschedule' && <RescheduleDialog {...dialogProps} />}
      {openDialog === 'cancel' && <CancelDialog {...dialogProps} />}
    </Row>
  );
}
