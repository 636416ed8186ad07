import type { CalendarDate } from '../records/common';
import type { VillageEvent } from '../records/guide';
import {
  addDays,
  getIsoWeekday,
  getStartOfDay,
  getToday,
  toCalendarDate,
  type VillageTime,
} from '../time/calendar';
import { formatDate, formatTime } from '../time/format';
import type { TimeZone } from '../time/zone-offset';

const SUNDAY = 7;

type EventTimes = Pick<VillageEvent, 'starts_at' | 'ends_at' | 'all_day'>;

export function getAllDayTimes(date: CalendarDate, timeZone: TimeZone): EventTimes {
  return {
    starts_at: getStartOfDay(date, timeZone),
    ends_at: getStartOfDay(addDays(date, 1), timeZone),
    all_day: true,
  };
}

/** Returns the first and last village dates that the event occupies. */
export function getEventDates({ starts_at, ends_at }: EventTimes, timeZone: TimeZone) {
  return {
    firstDate: toCalendarDate(starts_at, timeZone),
    // `ends_at` is exclusive, so an event that ends at midnight does not occupy the next date.
    lastDate: toCalendarDate(new Date(Date.parse(ends_at) - 1), timeZone),
  };
}

export function hasEventStarted(event: EventTimes, now: Date): boolean {
  return event.starts_at <= now.toISOString();
}

/** Returns the date that the event is listed under: today while it is under way. */
export function getListingDate(event: EventTimes, time: VillageTime): CalendarDate {
  return hasEventStarted(event, time.now) ? getToday(time) : toCalendarDate(event.starts_at, time.timeZone);
}

interface EventDay<Event> {
  date: CalendarDate;
  events: Event[];
}

/** Groups `events`, which are sorted by start, by their listing date. */
export function groupEventsByDay<Event extends EventTimes>(
  events: Event[],
  today: CalendarDate,
  timeZone: TimeZone,
) {
  const startOfToday = { now: new Date(getStartOfDay(today, timeZone)), timeZone };
  const days: EventDay<Event>[] = [];
  for (const event of events) {
    const date = getListingDate(event, startOfToday);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.events.push(event);
    else days.push({ date, events: [event] });
  }
  return days;
}

/** "This week" runs from today to Sunday. */
export function isInThisWeek(date: CalendarDate, today: CalendarDate): boolean {
  return date <= addDays(today, SUNDAY - getIsoWeekday(today));
}

/** Returns "9 am – 1 pm" or "All day", with both dates when the event spans several. */
export function formatEventTimes(event: EventTimes, timeZone: TimeZone): string {
  const { firstDate, lastDate } = getEventDates(event, timeZone);
  const startTime = formatTime(event.starts_at, timeZone);
  const endTime = formatTime(event.ends_at, timeZone);
  if (firstDate === lastDate) return event.all_day ? 'All day' : `${startTime} – ${endTime}`;
  const firstDay = formatDate(firstDate, 'medium');
  if (event.all_day) return `${firstDay} – ${formatDate(lastDate, 'medium')}`;
  const endDay = formatDate(toCalendarDate(event.ends_at, timeZone), 'medium');
  return `${firstDay}, ${startTime} – ${endDay}, ${endTime}`;
}
