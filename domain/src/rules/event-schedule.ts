import type { CalendarDate } from '../records/common';
import type { VillageEvent } from '../records/guide';
import { addDays, getStartOfDay, getToday, toCalendarDate, type VillageTime } from '../time/calendar';
import { formatDate, formatTime } from '../time/format';

type EventTimes = Pick<VillageEvent, 'starts_at' | 'ends_at' | 'all_day'>;

export function getAllDayTimes(date: CalendarDate, timeZone: string): EventTimes {
  return {
    starts_at: getStartOfDay(date, timeZone),
    ends_at: getStartOfDay(addDays(date, 1), timeZone),
    all_day: true,
  };
}

/** Returns the first and last village dates that the event occupies. */
export function getEventDates({ starts_at, ends_at }: EventTimes, timeZone: string) {
  return {
    firstDate: toCalendarDate(starts_at, timeZone),
    // `ends_at` is exclusive, so an event that ends at midnight does not occupy the next date.
    lastDate: toCalendarDate(new Date(Date.parse(ends_at) - 1), timeZone),
  };
}

/** Returns the date that the event is listed under: today while it is under way. */
export function getListingDate(event: EventTimes, time: VillageTime): CalendarDate {
  return event.starts_at <= time.now.toISOString()
    ? getToday(time)
    : toCalendarDate(event.starts_at, time.timeZone);
}

/** Returns "9 am – 1 pm" or "All day", with both dates when the event spans several. */
export function formatEventTimes(event: EventTimes, timeZone: string): string {
  const { firstDate, lastDate } = getEventDates(event, timeZone);
  const startTime = formatTime(event.starts_at, timeZone);
  const endTime = formatTime(event.ends_at, timeZone);
  if (firstDate === lastDate) return event.all_day ? 'All day' : `${startTime} – ${endTime}`;
  const firstDay = formatDate(firstDate, 'medium');
  const lastDay = formatDate(lastDate, 'medium');
  return event.all_day ? `${firstDay} – ${lastDay}` : `${firstDay}, ${startTime} – ${lastDay}, ${endTime}`;
}
