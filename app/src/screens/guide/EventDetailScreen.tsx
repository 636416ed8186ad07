import { EventDetails } from '@/components/guide/events/EventDetails';
import { MissingRecord } from '@/components/guide/MissingRecord';
import { Screen } from '@/components/screen/Screen';
import { usePublicList } from '@/hooks/usePublicList';
import type { ScreenProps } from '@/navigation/screenTable';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const events = usePublicList('events');
  const event = events.data?.find(({ id }) => id === route.params.id);
  if (!event) return <MissingRecord kind="event" query={events} />;
  return (
    <Screen title={event.title} queries={[events]}>
      <EventDetails event={event} />
    </Screen>
  );
}
