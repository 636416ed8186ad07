import type { CalendarDate, ClockTime } from '../records/common';
import type { OpeningPeriod } from '../records/guide';
import { addDays, countDaysBetween } from '../time/calendar';
import { formatClockTime, formatDate } from '../time/format';
import { DAYS_PER_WEEK, type LocalTime, type OpeningStatus } from './opening-hours';

const MIDNIGHT = '00:00';
const ALWAYS_OPEN_LABEL = 'Open 24 hours';

function formatClosingTime(time: ClockTime): string {
  return time === MIDNIGHT ? 'midnight' : formatClockTime(time);
}

/** Returns "", " tomorrow", " Monday" or " Mon 18 Jan". */
function formatDaySuffix(date: CalendarDate, now: LocalTime): string {
  const dayCount = countDaysBetween(now.date, date);
  if (dayCount === 0) return '';
  if (dayCount === 1) return ' tomorrow';
  return ` ${formatDate(date, dayCount < DAYS_PER_WEEK ? 'weekday' : 'medium')}`;
}

/** Returns "Open until 5 pm", "Opens 9 am Monday" or "Open 24 hours". */
export function formatOpeningStatus({ isOpen, changesAt }: OpeningStatus, now: LocalTime): string {
  if (!changesAt) return isOpen ? ALWAYS_OPEN_LABEL : 'Closed';
  const { date, time } = changesAt;
  if (!isOpen) return `Opens ${formatClockTime(time)}${formatDaySuffix(date, now)}`;

  const isTonight = date === addDays(now.date, 1) && time < now.time;
  // People count midnight as the end of the day before.
  const spokenDate = time === MIDNIGHT ? addDays(date, -1) : date;
  return `Open until ${formatClosingTime(time)}${isTonight ? '' : formatDaySuffix(spokenDate, now)}`;
}

/** Returns "9 am – 5 pm". */
export function formatOpeningPeriod({ opens, closes }: OpeningPeriod): string {
  if (opens === MIDNIGHT && closes === MIDNIGHT) return ALWAYS_OPEN_LABEL;
  return `${formatClockTime(opens)} – ${formatClosingTime(closes)}`;
}
