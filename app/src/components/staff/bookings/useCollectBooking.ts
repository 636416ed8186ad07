import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { checkStaffStatusChange } from '@fingerpost/domain/rules/booking-status';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useVillageTime } from '@/hooks/useVillage';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toasts';

export function useCollectBooking(booking: StaffBooking) {
  const refusal = checkStaffStatusChange(booking, 'collected', getToday(useVillageTime()));
  const collection = useRouteMutation(staffBookingRoutes.collect, {
    onSuccess: () => showToast(`${booking.reference} is collected.`),
    onError: showErrorToast,
  });

  async function collectBooking(): Promise<void> {
    if (refusal) return showToast(refusal.message, 'info');
    const isConfirmed = await requestConfirmation({
      title: `Collected from ${booking.address}?`,
      message: 'This finishes the booking and cannot be undone.',
      confirmLabel: 'Mark collected',
    });
    if (isConfirmed) collection.mutate({ id: booking.id });
  }

  return { collectBooking, isCollectable: refusal === null, isCollecting: collection.isPending };
}
