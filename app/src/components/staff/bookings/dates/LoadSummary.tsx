import type { CollectionLoad } from '@fingerpost/domain/records/bookings';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatRelativeDate } from '@fingerpost/domain/time/format';
import { Badge } from '@/components/base/Badge';
import { DateBlock } from '@/components/base/DateBlock';
import { Gauge } from '@/components/base/Gauge';
import { Row, Stack } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { useVillageTime } from '@/hooks/useVillage';
import { spacing } from '@/styles';

export function describeLoad({ booked, slots, open_volume_m3 }: CollectionLoad): string {
  if (slots === 0) return 'Closed to bookings';
  return `${booked} of ${slots} booked${open_volume_m3 > 0 ? ` · ${open_volume_m3} m³ to collect` : ''}`;
}

export function LoadSummary({ load }: { load: CollectionLoad }) {
  const today = getToday(useVillageTime());
  const { date, slots, booked, open_count, requested_count } = load;
  const isPast = date < today;
  const isFull = slots > 0 && booked === slots;
  return (
    <Stack gap="sm">
      <ListRow
        title={formatRelativeDate(date, today)}
        subtitle={describeLoad(load)}
        leading={<DateBlock date={date} />}
      >
        <Row wrap gap="xs" style={{ marginTop: spacing.xs }}>
          {isPast && open_count > 0 && (
            <Badge label={`${open_count} not collected`} icon="alert" tone="danger" />
          )}
          {!isPast && requested_count > 0 && (
            <Badge label={`${requested_count} to confirm`} icon="clock-outline" tone="info" />
          )}
          {!isPast && isFull && <Badge label="Full" icon="truck" tone="warning" />}
        </Row>
      </ListRow>
      {slots > 0 && <Gauge fraction={booked / slots} tone={isFull ? 'warning' : 'success'} />}
    </Stack>
  );
}
