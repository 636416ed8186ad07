import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import { isBookingOpen } from '@fingerpost/domain/rules/booking-status';
import { getAllDayTimes } from '@fingerpost/domain/rules/event-schedule';
import { addDays, getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { useNavigate } from '@/hooks/useNavigate';
import { useVillage, useVillageTime } from '@/hooks/useVillage';
import { Card } from '../base/Card';
import { Stack } from '../base/Layout';
import { ListRow } from '../base/ListRow';
import { AddToCalendarButton } from '../calendar/AddToCalendarButton';
import { CancelBookingButton } from './CancelBookingButton';
import { ExclusionsCallout } from './ExclusionsCallout';

function UpcomingSteps({ booking }: { booking: CleanupBooking }) {
  const { cleanup_instructions, utc_offsets } = useVillage();
  const { id, reference, address, collection_date: date } = booking;
  return (
    <Stack>
      <Card title="What happens next">
        <ListRow
          icon="email-check-outline"
          title={
            booking.status === 'requested' ? 'We confirm it, then remind you' : 'We remind you beforehand'
          }
          subtitle={`If plans change, you can cancel until the end of ${formatDate(addDays(date, -1))}.`}
        />
        <ListRow icon="sofa-outline" title="You put your items out" subtitle={cleanup_instructions} />
        <ListRow
          icon="truck-outline"
          title="The crew collects them"
          subtitle={`They will come on ${formatDate(date)}.`}
        />
        <ExclusionsCallout />
      </Card>
      <Stack gap="sm">
        <AddToCalendarButton
          entry={{
            id,
            title: `Council cleanup ${reference}`,
            venue: address,
            description: cleanup_instructions,
            ...getAllDayTimes(date, utc_offsets),
          }}
        />
        <CancelBookingButton booking={booking} variant="danger" />
      </Stack>
    </Stack>
  );
}

export function NextSteps({ booking }: { booking: CleanupBooking }) {
  const { navigateTo } = useNavigate();
  const today = getToday(useVillageTime());
  const isOpen = isBookingOpen(booking);
  if (isOpen && today < booking.collection_date) return <UpcomingSteps booking={booking} />;
  return (
    <Card title={isOpen && today === booking.collection_date ? 'The crew comes today' : 'Anything else?'}>
      <ListRow
        icon="phone-outline"
        title="Contact council"
        subtitle={`For a question or a missed pickup, quote ${booking.reference}.`}
        onPress={() => navigateTo('Contact')}
      />
      <ListRow icon="truck-outline" title="Book another cleanup" onPress={() => navigateTo('NewBooking')} />
    </Card>
  );
}
