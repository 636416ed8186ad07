import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { formatCount } from '@fingerpost/domain/text';
import { Button } from '@/components/base/Button';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toasts';

export function ConfirmAllButton({
  collectionDateId,
  requestedCount,
}: {
  collectionDateId: string;
  requestedCount: number;
}) {
  const confirmation = useRouteMutation(staffBookingRoutes.confirmAll, {
    onSuccess: ({ confirmed_count }) => showToast(`${formatCount(confirmed_count, 'booking')} confirmed.`),
    onError: showErrorToast,
  });
  if (requestedCount === 0) return null;

  async function confirmAllBookings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Confirm ${formatCount(requestedCount, 'booking')}?`,
      message: 'This confirms every request for the date, flagged ones too, and tells each resident.',
      confirmLabel: 'Confirm all',
    });
    if (isConfirmed) confirmation.mutate({ id: collectionDateId });
  }

  return (
    <Button label="Confirm all" size="small" isBusy={confirmation.isPending} onPress={confirmAllBookings} />
  );
}
