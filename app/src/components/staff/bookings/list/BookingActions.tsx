import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { checkStaffStatusChange } from '@fingerpost/domain/rules/booking-status';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Layout';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useVillageTime } from '@/hooks/useVillage';
import { showErrorToast, showToast } from '@/lib/toasts';
import { CollectDialog } from '../CollectDialog';
import { CancelDialog } from './CancelDialog';
import { RescheduleDialog } from './RescheduleDialog';

/** The changes that staff can make to an open booking. */
export function BookingActions({ booking }: { booking: StaffBooking }) {
  const { id, reference, status } = booking;
  const [openDialog, setOpenDialog] = useState<'collect' | 'reschedule' | 'cancel' | null>(null);
  const isCollectable = checkStaffStatusChange(booking, 'collected', getToday(useVillageTime())) === null;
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
        <Button {...getButtonProps('Mark collected')} onPress={() => setOpenDialog('collect')} />
      )}
      <Button
        {...getButtonProps('Reschedule')}
        variant="secondary"
        onPress={() => setOpenDialog('reschedule')}
      />
      <Button {...getButtonProps('Cancel')} variant="secondary" onPress={() => setOpenDialog('cancel')} />
      {openDialog === 'collect' && <CollectDialog {...dialogProps} />}
      {openDialog === 'reschedule' && <RescheduleDialog {...dialogProps} />}
      {openDialog === 'cancel' && <CancelDialog {...dialogProps} />}
    </Row>
  );
}
