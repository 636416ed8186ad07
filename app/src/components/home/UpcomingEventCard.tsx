import type { VillageEvent } from '@fingerpost/domain/records/guide';
import { formatEventTimes, getEventDates, getListingDate } from '@fingerpost/domain/rules/event-schedule';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { useNavigate } from '@/hooks/useNavigate';
import { useVillageTime } from '@/hooks/useVillage';
import { Card } from '../base/Card';
import { DateBlock } from '../base/DateBlock';
import { IconText } from '../base/IconText';
import { Chevron, ListRow } from '../base/ListRow';

export function UpcomingEventCard({ event }: { event: VillageEvent }) {
  const { navigateTo } = useNavigate();
  const time = useVillageTime();
  const date = getListingDate(event, time);
  const { firstDate, lastDate } = getEventDates(event, time.timeZone);
  const times = formatEventTimes(event, time.timeZone);
  const dayName = date === getToday(time) ? 'Today' : formatDate(date, 'weekday');

  return (
    <Card onPress={() => navigateTo('EventDetail', { id: event.id })}>
      <ListRow
        title={event.title}
        subtitle={firstDate === lastDate ? `${dayName} · ${times}` : times}
        leading={<DateBlock date={date} />}
        trailing={<Chevron />}
      >
        {event.venue !== '' && <IconText icon="map-marker-outline" text={event.venue} color="accentText" />}
      </ListRow>
    </Card>
  );
}
