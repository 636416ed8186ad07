import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatRelativeDate } from '@fingerpost/domain/time/format';
import { useNavigate } from '@/hooks/useNavigate';
import { useVillageTime } from '@/hooks/useVillage';
import { spacing } from '@/styles';
import { Badge } from '../base/Badge';
import { Card } from '../base/Card';
import { DateBlock } from '../base/DateBlock';
import { Row } from '../base/Layout';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';
import { BOOKING_BADGES } from './bookingBadges';
import { CancelBookingButton } from './CancelBookingButton';

export function BookingCard({ booking }: { booking: CleanupBooking }) {
  const { navigateTo } = useNavigate();
  return (
    <Card>
      <ListRow
        title={formatRelativeDate(booking.collection_date, getToday(useVillageTime()))}
        subtitle={booking.address}
        leading={<DateBlock date={booking.collection_date} />}
        onPress={() => navigateTo('BookingDetail', { id: booking.id })}
      >
        <Row wrap style={{ marginTop: spacing.xs }}>
          <Badge {...BOOKING_BADGES[booking.status]} />
          <Text variant="caption">{booking.reference}</Text>
        </Row>
      </ListRow>
      <CancelBookingButton booking={booking} variant="secondary" size="small" />
    </Card>
  );
}
