import type { BookingStatus, RunSheet } from '@fingerpost/domain/records/bookings';
import { formatCount } from '@fingerpost/domain/text';
import { Card } from '@/components/base/Card';
import { Gauge } from '@/components/base/Gauge';
import { ListRow } from '@/components/base/ListRow';
import { ConfirmAllButton } from '../dates/ConfirmAllButton';

const listStops = ({ streets }: RunSheet) => streets.flatMap((street) => street.bookings);

export function describeRun(runSheet: RunSheet): string {
  const stops = listStops(runSheet);
  const volume = stops.reduce((total, stop) => total + stop.volume_m3, 0);
  return `${formatCount(stops.length, 'stop')} in ${formatCount(runSheet.streets.length, 'street')} · ${volume} m³`;
}

export function RunSummaryCard({ runSheet }: { runSheet: RunSheet }) {
  const stops = listStops(runSheet);
  const countStops = (status: BookingStatus) => stops.filter((stop) => stop.status === status).length;
  return (
    <Card gap="sm">
      <ListRow
        icon="truck-outline"
        title={`${countStops('collected')} of ${stops.length} collected`}
        subtitle={describeRun(runSheet)}
      />
      <Gauge fraction={countStops('collected') / stops.length} tone="success" />
      <ConfirmAllButton
        collectionDateId={runSheet.collection_date.id}
        requestedCount={countStops('requested')}
      />
    </Card>
  );
}
