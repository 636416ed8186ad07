import { hasEventStarted } from '@fingerpost/domain/rules/event-schedule';
import { addDays, getToday } from '@fingerpost/domain/time/calendar';
import { formatDate, formatRelativeDate } from '@fingerpost/domain/time/format';
import { SectionList } from 'react-native';
import type { EventSchedule } from '@/hooks/useEventSchedule';
import { useVillageTime } from '@/hooks/useVillage';
import { getScrollProps } from '../../screen/Screen';
import { StickyHeading } from '../StickyHeading';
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
    <SectionList
      {...getScrollProps([schedule.query], 'wide')}
      initialNumToRender={12}
      windowSize={3}
      stickySectionHeadersEnabled
      sections={schedule.days.map(({ date, events }) => ({ key: date, date, data: events }))}
      renderSectionHeader={({ section: { date } }) => (
        <StickyHeading
          title={formatRelativeDate(date, today)}
          caption={date <= addDays(today, 1) ? formatDate(date) : undefined}
        />
      )}
      renderItem={({ item: event }) => (
        <EventCard
          event={event}
          isInProgress={hasEventStarted(event, time.now)}
          isSelected={event.id === selectedId}
          onOpen={onOpen}
        />
      )}
      ListEmptyComponent={<NoEvents schedule={schedule} />}
    />
  );
}
