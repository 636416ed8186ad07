import { type BookingFilter, staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { useNavigate } from '@/hooks/useNavigate';
import { useBreakpoints } from '@/styles';
import { Button } from '../../../base/Button';
import type { IconName } from '../../../base/Icon';
import { DownloadButton } from '../../../files/DownloadButton';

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
