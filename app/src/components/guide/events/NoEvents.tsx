import type { EventFilter, EventSchedule } from '@/hooks/useEventSchedule';
import { Button } from '../../base/Button';
import { ListPlaceholder } from '../../base/ListPlaceholder';

const MESSAGES: Record<EventFilter, { title: string; message: string }> = {
  all: {
    title: 'No upcoming events',
    message: 'Check back soon, or subscribe to get new events in your calendar.',
  },
  thisWeek: { title: 'No upcoming events this week', message: 'Nothing is listed between now and Sunday.' },
  saved: { title: 'No saved events', message: 'Tap the heart on an event to keep it here.' },
};

export function NoEvents({ schedule: { query, filter, setFilter } }: { schedule: EventSchedule }) {
  return (
    <ListPlaceholder query={query} icon="calendar-blank-outline" {...MESSAGES[filter]}>
      {filter !== 'all' && (
        <Button label="Show all events" variant="secondary" onPress={() => setFilter('all')} />
      )}
    </ListPlaceholder>
  );
}
