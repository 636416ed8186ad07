import { format } from 'date-fns/format';
import type { CalendarDate, ClockTime, Timestamp } from '../records/common';
import { formatCount } from '../text';
import {
  countDaysBetween,
  DAY_MS,
  getToday,
  HOUR_MS,
  MINUTE_MS,
  toCalendarDate,
  toClockTime,
  type VillageTime,
} from './calendar';
import type { TimeZone } from './zone-offset';

const DATE_PATTERNS = {
  full: 'EEEE d MMMM yyyy',
  long: 'EEEE d MMMM',
  medium: 'EEE d MMM',
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  month: 'MMM',
  day: 'd',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function formatDate(date: CalendarDate, style: DateStyle = 'long'): string {
  // Local noon is on the same date in every process time zone.
  return format(new Date(`${date}T12:00:00`), DATE_PATTERNS[style]);
}

/** Returns "Today", "Tomorrow", "Yesterday" or the date, with its year when that is not the current one. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
  style: DateStyle = 'long',
): string {
  const relativeName = RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
  if (relativeName) return relativeName;
  const year = date.slice(0, 4);
  return today.startsWith(year) ? formatDate(date, style) : `${formatDate(date, style)} ${year}`;
}

/** Returns "9 am" or "5:30 pm". */
export function formatClockTime(time: ClockTime): string {
  const [hourText, minuteText] = time.split(':');
  const hour = Number(hourText);
  return `${hour % 12 || 12}${minuteText === '00' ? '' : `:${minuteText}`} ${hour < 12 ? 'am' : 'pm'}`;
}

export function formatTime(instant: Date | Timestamp, timeZone: TimeZone): string {
  return formatClockTime(toClockTime(instant, timeZone));
}

/** Returns "today at 9 am" or "Sat 16 Jan at 9 am", for use inside a sentence. */
export function formatDateTime(instant: Date | Timestamp, time: VillageTime): string {
  const day = formatRelativeDate(toCalendarDate(instant, time.timeZone), getToday(time), 'medium');
  const isRelativeName = [...RELATIVE_DAY_NAMES.values()].includes(day);
  return `${isRelativeName ? day.toLowerCase() : day} at ${formatTime(instant, time.timeZone)}`;
}

/** Returns "just now", "2 min ago", "3 hours ago" or "12 days ago". */
export function formatAge(instant: Date | Timestamp, now: Date): string {
  const ageMs = now.getTime() - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
