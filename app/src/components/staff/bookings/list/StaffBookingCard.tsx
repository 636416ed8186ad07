import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { describeBookingFlag } from '@fingerpost/domain/rules/booking-flag';
import { describeItems } from '@fingerpost/domain/rules/booking-items';
import { isBookingOpen } from '@fingerpost/domain/rules/booking-status';
import { formatAddress } from '@fingerpost/domain/rules/street-address';
import { formatDate } from '@fingerpost/domain/time/format';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { IconText } from '@/components/base/IconText';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { BOOKING_BADGES } from '@/components/bookings/bookingBadges';
import { BookingActions } from './BookingActions';

export function StaffBookingCard({ booking }: { booking: StaffBooking }) {
  const { email, caller_name, caller_phone, cancellation_reason } = booking;
  const flag = describeBookingFlag(booking);
  return (
    <Card style={styles.card}>
      <Stack gap="xs" style={styles.details}>
        <Row wrap>
          <Text variant="label" color="accentText" selectable>
            {booking.reference}
          </Text>
          <Badge {...BOOKING_BADGES[booking.status]} />
        </Row>
        <Text variant="subheading" headingLevel={2}>
          {formatAddress(booking.address)}
        </Text>
        <IconText icon="calendar-blank-outline" text={formatDate(booking.collection_date, 'full')} />
        <IconText icon="sofa-outline" text={describeItems(booking)} />
        {!!email && <IconText icon="email-outline" text={email} />}
        {!!caller_phone && <IconText icon="phone-outline" text={`${caller_name} · ${caller_phone}`} />}
        {!!cancellation_reason && <IconText icon="comment-text-outline" text={cancellation_reason} />}
        {!!flag && <Badge label={flag} icon="flag" tone="warning" />}
      </Stack>
      {isBookingOpen(booking) && <BookingActions booking={booking} />}
    </Card>
  );
}

// The actions sit beside the details where there is room, and wrap below them otherwise.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
