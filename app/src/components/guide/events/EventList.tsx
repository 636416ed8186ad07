import { hasEventStarted } from '@fingerpost/domain/rules/event-schedule';
import { addDays, getToday } from '@fingerpost/domain/time/calendar';
import { formatDate, formatRelativeDate } from '@fingerpost/domain/time/format';
import type { EventSchedule } from '@/hooks/useEventSchedule';
import { useVillageTime } from '@/hooks/useVillage';
import { StickySectionList } from '../../list/StickySectionList';
import { EventCard } from './EventCard';
import { NoEvents } from './NoEvents';

interface EventListProps {
  schedule: EventSchedule;
  selectedId: string | undefined;
  onOpen(id: string): void;
}

export function EventList({ schedule, selectedId, onOpen }: EventListProps) {
  const time = useVillageTime();
  const today = getToday(time);
  return (
    <StickySectionList
      queries={[schedule.query]}
      sections={schedule.days.map(({ date, events }) => ({
        title: formatRelativeDate(date, today),
        caption: date <= addDays(today, 1) ? formatDate(date) : undefined,
        data: events,
      }))}
      renderItem={(event) => (
        <EventCard
          event={event}
          isInProgress={hasEventStarted(event, time.now)}
          isSelected={event.id === selectedId}
          onOpen={onOpen}
        />
      )}
      placeholder={<NoEvents schedule={schedule} />}
    />
  );
}
