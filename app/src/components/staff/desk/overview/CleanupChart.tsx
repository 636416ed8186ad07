import type { CollectionDate } from '@fingerpost/domain/records/bookings';
import { formatDate } from '@fingerpost/domain/time/format';
import { useNavigate } from '@/hooks/useNavigate';
import { ChartCard } from './ChartCard';

export function CleanupChart({ collectionDates }: { collectionDates: CollectionDate[] }) {
  const { navigateTo } = useNavigate();
  const slotCount = collectionDates.reduce((sum, { slots }) => sum + slots, 0);
  const bookedCount = collectionDates.reduce((sum, { booked }) => sum + booked, 0);
  return (
    <ChartCard
      label={
        slotCount === 0
          ? 'Cleanup take-up'
          : `Cleanup take-up: ${Math.round((100 * bookedCount) / slotCount)}%`
      }
      emptyMessage={slotCount === 0 && 'There is no collection in this period or the next four weeks.'}
      groupHeading="Collection"
      series={[
        { name: 'Booked', tone: 'success' },
        { name: 'Slots', tone: 'neutral' },
      ]}
      groups={collectionDates.map(({ date, booked, slots }) => ({
        label: formatDate(date, 'shortWithYear'),
        axisLabel: formatDate(date, 'short'),
        values: [booked, slots],
      }))}
      onSelect={(dateIndex) =>
        navigateTo('StaffBookings', { status: 'booked', collection_date_id: collectionDates[dateIndex]?.id })
      }
    />
  );
}
