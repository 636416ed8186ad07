import { groupEventsByDay, isInThisWeek } from '@fingerpost/domain/rules/event-schedule';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useMemo, useState } from 'react';
import { usePublicList } from './usePublicList';
import { useSavedIds } from './useSavedIds';
import { useVillageTime } from './useVillage';

export type EventFilter = 'all' | 'thisWeek' | 'saved';

export type EventSchedule = ReturnType<typeof useEventSchedule>;

/** The upcoming events that pass the chosen filter, grouped by day. */
export function useEventSchedule() {
  const [filter, setFilter] = useState<EventFilter>('all');
  const query = usePublicList('events');
  const { savedIds } = useSavedIds('events');
  const time = useVillageTime();
  const today = getToday(time);

  const days = useMemo(() => {
    const events = query.data?.filter(({ id }) => filter !== 'saved' || savedIds.includes(id)) ?? [];
    return groupEventsByDay(events, today, time.timeZone).filter(
      ({ date }) => filter !== 'thisWeek' || isInThisWeek(date, today),
    );
  }, [query.data, filter, savedIds, today, time.timeZone]);

  return { query, days, filter, setFilter };
}
