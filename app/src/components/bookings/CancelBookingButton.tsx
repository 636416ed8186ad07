import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import { bookingRoutes } from '@fingerpost/domain/routes/bookings';
import { checkResidentCancellation } from '@fingerpost/domain/rules/booking-status';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useVillageTime } from '@/hooks/useVillage';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toasts';
import { Button, type ButtonProps } from '../base/Button';

/** Renders nothing once the booking can no longer be cancelled. */
export function CancelBookingButton({
  booking,
  ...buttonProps
}: { booking: CleanupBooking } & Pick<ButtonProps, 'variant' | 'size'>) {
  const today = getToday(useVillageTime());
  const cancellation = useRouteMutation(bookingRoutes.cancel, {
    onSuccess: () => showToast(`Booking ${booking.reference} is cancelled.`),
    onError: showErrorToast,
  });
  if (checkResidentCancellation(booking, today)) return null;

  async function cancelBooking(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this booking?',
      message: `The crew will not come on ${formatDate(booking.collection_date)}, and your place will be offered to someone else.`,
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ id: booking.id });
  }

  return (
    <Button
      {...buttonProps}
      label="Cancel booking"
      accessibleName={`Cancel booking ${booking.reference}`}
      isBusy={cancellation.isPending}
      onPress={cancelBooking}
    />
  );
}
