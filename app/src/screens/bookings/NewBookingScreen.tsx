import { bookingRoutes } from '@fingerpost/domain/routes/bookings';
import { QueryView } from '@/components/base/QueryView';
import type { BookingValues } from '@/components/bookings/form/BookingFields';
import { NewBookingForm } from '@/components/bookings/form/NewBookingForm';
import { Screen } from '@/components/screen/Screen';
import { useDraft } from '@/hooks/useDraft';
import { usePublicList } from '@/hooks/usePublicList';
import { useRouteQuery } from '@/hooks/useRouteQuery';

export function NewBookingScreen() {
  const draft = useDraft<BookingValues>('booking');
  const bookings = useRouteQuery(bookingRoutes.list, {});
  const dates = usePublicList('collection-dates');
  return (
    <Screen title="New booking" subtitle="Household cleanup" width="wide" queries={[dates, bookings]}>
      <QueryView query={draft.query}>
        {() => <NewBookingForm draft={draft} bookings={bookings.data} />}
      </QueryView>
    </Screen>
  );
}
