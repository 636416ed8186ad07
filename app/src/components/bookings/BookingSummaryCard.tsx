import type { BookingStatus, CleanupBooking } from '@fingerpost/domain/records/bookings';
import { describeItems } from '@fingerpost/domain/rules/booking-items';
import { formatDate } from '@fingerpost/domain/time/format';
import { Badge } from '../base/Badge';
import { Callout } from '../base/Callout';
import { Card, Divider } from '../base/Card';
import { IconBadge } from '../base/IconBadge';
import { IconText } from '../base/IconText';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { BOOKING_BADGES } from './bookingBadges';

const HEADLINES: Record<BookingStatus, string> = {
  requested: 'We have your booking',
  confirmed: 'You are booked in',
  collected: 'All cleared away',
  cancelled: 'This cleanup is off',
};

export function BookingSummaryCard({ booking }: { booking: CleanupBooking }) {
  const isCancelled = booking.status === 'cancelled';
  return (
    <Card>
      <Stack align="center" gap="sm">
        <IconBadge
          icon={isCancelled ? 'close' : 'check'}
          tone={isCancelled ? 'neutral' : 'success'}
          size={56}
        />
        <Text variant="heading" headingLevel={2} align="center">
          {HEADLINES[booking.status]}
        </Text>
        <Stack align="center" gap="none">
          <Text variant="eyebrow">Your reference</Text>
          <Text variant="display" selectable>
            {booking.reference}
          </Text>
        </Stack>
        <Badge {...BOOKING_BADGES[booking.status]} />
      </Stack>
      <Divider />
      <Stack gap="sm">
        <IconText
          variant="body"
          icon="calendar-blank-outline"
          text={formatDate(booking.collection_date, 'full')}
        />
        <IconText variant="body" icon="map-marker-outline" text={booking.address} />
        <IconText variant="body" icon="sofa-outline" text={describeItems(booking)} />
      </Stack>
      {!!booking.cancellation_reason && (
        <Callout tone="info" title="The council’s reason" message={booking.cancellation_reason} />
      )}
    </Card>
  );
}
