import { START_OF_DAY } from '@fingerpost/domain/imports/time-text';
import type { CalendarDate, DateRange } from '@fingerpost/domain/records/common';
import { addDays, toCalendarDate, toClockTime } from '@fingerpost/domain/time/calendar';
import { parseZonedTime, toInstant, type ZonedTime } from './times';

/** Asks for the occurrences of a VEVENT, whose UID is `event`, in an inclusive range. */
export interface RuleQuery {
  eventText: string;
  from: Date;
  to: Date;
}

const LAST_SECOND = '23:59:59';
// In UTC, midnight falls after this time of day from New Zealand to Europe, and before it in the Americas.
const DATE_LINE_TIME = '10:30:00';

/** Returns the date that an UNTIL, EXDATE or RECURRENCE-ID names in the series that begins at `start`. */
export function getSeriesDate(value: ZonedTime, start: ZonedTime): CalendarDate {
  if (!value.time) return value.date;
  if (start.time)
    return value.timeZone === start.timeZone ? value.date : toCalendarDate(toInstant(value), start.timeZone);
  if (value.timeZone !== 'UTC') return value.date;
  // For an all-day series, writers give local midnight or the second before it, in UTC and with no zone.
  const nearestMidnight = addDays(value.date, value.time > DATE_LINE_TIME ? 1 : 0);
  return value.time.endsWith(':59') ? addDays(nearestMidnight, -1) : nearestMidnight;
}

/** Returns UNTIL as a wall-clock time in the zone of `start`. */
function parseUntil(text: string, start: ZonedTime): string {
  const until = parseZonedTime(text, '', () => start.timeZone);
  // Writers use the year 9999 for "never", which a zone conversion would overflow.
  if (until.date.startsWith('9999')) return until.date;
  const time =
    start.time && until.time
      ? toClockTime(toInstant(until), start.timeZone) + until.time.slice(5)
      : LAST_SECOND;
  return `${getSeriesDate(until, start)}T${time}`;
}

/** Removes UNTIL, which `buildRuleQuery` applies itself, and avoids two node-ical defects. */
function rewriteRule(parts: string[], start: ZonedTime): string {
  const findPart = (pattern: RegExp) => parts.find((part) => pattern.test(part));
  // It discards the parts that precede FREQ.
  const rewrittenParts = new Set([findPart(/^FREQ=/), ...parts.filter((part) => !part.startsWith('UNTIL='))]);
  // Unless the rule names its day, a series on the 31st drifts to the last day of a shorter month.
  if (findPart(/^FREQ=(MONTH|YEAR)LY/) && !findPart(/^BY(\w*DAY|WEEKNO)=/)) {
    const [, month, day] = start.date.split('-').map(Number);
    rewrittenParts.add(`BYMONTHDAY=${day}`);
    if (findPart(/^FREQ=YEARLY/) && !findPart(/^BYMONTH=/)) rewrittenParts.add(`BYMONTH=${month}`);
  }
  return [...rewrittenParts].join(';');
}

export function countDailyTimes(rule: string): number {
  const valueLists = rule.match(/BY(HOUR|MINUTE|SECOND)=[^;]*/gi) ?? [];
  return valueLists.reduce((count: number, list) => count * list.split(',').length, 1);
}

/**
 * Presents wall-clock times as UTC, so that a series keeps its time across DST.
 * Returns null when the series ends before the range.
 */
export function buildRuleQuery(rule: string, start: ZonedTime, { from, to }: DateRange): RuleQuery | null {
  const parts = rule.toUpperCase().split(';').filter(Boolean);
  const untilPart = parts.find((part) => part.startsWith('UNTIL='));
  const until = untilPart && parseUntil(untilPart.slice('UNTIL='.length), start);
  const rangeEnd = `${to}T${LAST_SECOND}`;
  const lastTime = until && until < rangeEnd ? until : rangeEnd;
  if (lastTime < from || lastTime < start.date) return null;

  const startText = `${start.date}T${start.time ?? START_OF_DAY}`.replace(/[-:]/g, '');
  const eventLines = ['UID:event', `DTSTART;TZID=UTC:${startText}`, `RRULE:${rewriteRule(parts, start)}`];
  return {
    eventText: ['BEGIN:VEVENT', ...eventLines, 'END:VEVENT'].join('\n'),
    from: new Date(from),
    to: new Date(`${lastTime}Z`),
  };
}
