import { type BookingFilter, staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { Button } from '@/components/base/Button';
import type { IconName } from '@/components/base/Icon';
import { DownloadButton } from '@/components/files/DownloadButton';
import { useNavigate } from '@/hooks/useNavigate';
import { useBreakpoints } from '@/styles';

export function HeaderActions({ filter }: { filter: BookingFilter }) {
  const { navigateTo } = useNavigate();
  const { isCompact } = useBreakpoints();
  // Without icons the three buttons fit one row of a small phone.
  const getButtonProps = (label: string, icon: IconName) =>
    ({ label, icon: isCompact ? undefined : icon, variant: 'inverse', size: 'small' }) as const;

  return (
    <>
      <Button
        {...getButtonProps('Lodge', 'phone-plus-outline')}
        accessibleName="Lodge a booking"
        onPress={() => navigateTo('StaffLodgeBooking')}
      />
      <Button
        {...getButtonProps('Dates', 'calendar-blank-outline')}
        onPress={() => navigateTo('StaffCollectionDates')}
      />
      <DownloadButton
        {...getButtonProps('Export', 'download')}
        route={staffBookingRoutes.export}
        input={{ query: filter }}
      />
    </>
  );
}
