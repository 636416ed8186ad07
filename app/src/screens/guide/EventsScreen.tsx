import { Chip, ChipGroup } from '@/components/base/Chip';
import type { Option } from '@/components/base/SegmentedControl';
import { SubscribeButton } from '@/components/calendar/SubscribeButton';
import { EventDetails } from '@/components/guide/events/EventDetails';
import { EventList } from '@/components/guide/events/EventList';
import { DetailPane } from '@/components/screen/DetailPane';
import { Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { type EventFilter, useEventSchedule } from '@/hooks/useEventSchedule';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import type { ScreenProps } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

const FILTER_OPTIONS: Option<EventFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'thisWeek', label: 'This week', icon: 'calendar-week' },
  { value: 'saved', label: 'Saved', icon: 'heart-outline' },
];

export function EventsScreen({ route }: ScreenProps<'Events'>) {
  const { isDesk } = useBreakpoints();
  const schedule = useEventSchedule();
  const openEvent = useOpenRecord('EventDetail');
  const events = isDesk ? schedule.days.flatMap((day) => day.events) : [];
  const selectedEvent = events.find(({ id }) => id === route.params?.selected) ?? events[0];

  return (
    <Screen
      title="Events"
      width="wide"
      queries={[schedule.query]}
      isScrollable={false}
      actions={<SubscribeButton />}
      toolbar={
        <ChipGroup label="Show" role="radiogroup" isScrollable>
          {FILTER_OPTIONS.map(({ value, label, icon }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              icon={icon}
              isSelected={value === schedule.filter}
              onPress={() => schedule.setFilter(value)}
            />
          ))}
        </ChipGroup>
      }
    >
      <SplitView
        list={
          <EventList
            key={schedule.filter}
            schedule={schedule}
            selectedId={selectedEvent?.id}
            onOpen={openEvent}
          />
        }
        detail={
          selectedEvent && (
            <DetailPane
              key={selectedEvent.id}
              label={selectedEvent.title}
              shouldTakeFocus={selectedEvent.id === route.params?.selected}
            >
              <EventDetails event={selectedEvent} />
            </DetailPane>
          )
        }
      />
    </Screen>
  );
}
