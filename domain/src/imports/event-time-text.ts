import type { CalendarDate, Timestamp } from '../records/common';
import type { DateOrder, ImportRecord } from '../records/imports';
import { validateInput } from '../schemas/validate';
import { timestampSchema } from '../schemas/values';
import { addDays, getStartOfDay, toCalendarDate, toClockTime, toTimestamp } from '../time/calendar';
import type { TimeZone } from '../time/zone-offset';
import { type ImportCandidate, quoteText, RowError } from './candidate';
import { parseDate } from './date-text';
import {
  combineDateAndTime,
  END_OF_DAY,
  parseTime,
  parseTimeRange,
  START_OF_DAY,
  type TimeOfDay,
} from './time-text';

export interface DateSettings {
  timeZone: TimeZone;
  dateOrder?: DateOrder;
}

interface DateTimeParts {
  /** Set instead of the other parts when the text has a UTC offset. */
  instant?: Timestamp;
  date?: CalendarDate;
  time?: TimeOfDay;
  endTime?: TimeOfDay;
}

const MAX_DATE_TIME_LENGTH = 80;

function parseTimeParts(text: string): DateTimeParts | undefined {
  const range = parseTimeRange(text);
  if (range) return { time: range.start, endTime: range.end };
  const time = parseTime(text);
  return time ? { time } : undefined;
}

/** Parses a date, a time or a time range, or a date followed by either. */
function parseDateTime(text: string, dateOrder: DateOrder | undefined): DateTimeParts {
  if (text.length > MAX_DATE_TIME_LENGTH) throw new RowError(`${quoteText(text)} is too long to be a date.`);
  const instant = validateInput(timestampSchema, text.replace(' ', 'T'));
  if (instant.isValid) return { instant: instant.value };
  const words = text.replace(/(\d)T(\d)/, '$1 $2').split(/\s+/);
  for (const index of words.keys()) {
    const timeParts = parseTimeParts(words.slice(index).join(' '));
    if (!timeParts) continue;
    return index === 0
      ? timeParts
      : { ...timeParts, date: parseDate(words.slice(0, index).join(' '), dateOrder) };
  }
  return { date: parseDate(text, dateOrder) };
}

/** A later cell overrides an earlier one, so a time column replaces the 00:00 of a date column. */
function parseCells(texts: string[], dateOrder: DateOrder | undefined): DateTimeParts {
  return Object.assign({}, ...texts.map((text) => parseDateTime(text, dateOrder)));
}

function resolveEndTime(
  startsAt: Timestamp,
  time: TimeOfDay,
  timeZone: TimeZone,
  notes: string[],
): Timestamp {
  const startDate = toCalendarDate(startsAt, timeZone);
  const sameDayEnd = combineDateAndTime(startDate, time, timeZone);
  if (sameDayEnd >= startsAt) return sameDayEnd;
  notes.push('The end time is before the start time, so it ends the next day.');
  return combineDateAndTime(addDays(startDate, 1), time, timeZone);
}

/** A date without a time is an all-day event. A time range also gives the end. */
export function readEventStart(
  texts: string[],
  { values, notes }: ImportCandidate,
  { timeZone, dateOrder }: DateSettings,
): ImportRecord {
  const { instant, date, time, endTime } = parseCells(texts, dateOrder);
  const startsAt = instant ?? (date && combineDateAndTime(date, time ?? START_OF_DAY, timeZone));
  if (!startsAt) throw new RowError(`${quoteText(texts.join(' '))} has no date.`);
  return {
    starts_at: startsAt,
    all_day: values.all_day ?? !(instant ?? time),
    ...(endTime && { ends_at: resolveEndTime(startsAt, endTime, timeZone, notes) }),
  };
}

/** A date without a time is the event's last day. A time without a date follows the start. */
export function readEventEnd(
  texts: string[],
  { values, notes }: ImportCandidate,
  { timeZone, dateOrder }: DateSettings,
): ImportRecord {
  const rangeEndTime = values.ends_at && `${toClockTime(values.ends_at, timeZone)}:00`;
  const { instant, date, time = rangeEndTime } = parseCells(texts, dateOrder);
  if (instant) return { ends_at: instant };
  if (!time && !values.all_day) notes.push('It has no end time, so it runs to the end of its last day.');
  if (date) return { ends_at: combineDateAndTime(date, time ?? END_OF_DAY, timeZone) };
  return values.starts_at && time ? { ends_at: resolveEndTime(values.starts_at, time, timeZone, notes) } : {};
}

/** Uses village time, or UTC when that would lose seconds or name the repeated hour of a DST change. */
export function formatTimestampCell(instant: Timestamp, timeZone: TimeZone): string {
  const date = toCalendarDate(instant, timeZone);
  const time = toClockTime(instant, timeZone);
  return toTimestamp(date, time, timeZone) === instant ? `${date} ${time}` : instant;
}

/** Formats an all-day event's start as its first day, or its exclusive end as its last day. */
export function formatAllDayCell(instant: Timestamp, timeZone: TimeZone, isEnd: boolean): string {
  const date = toCalendarDate(instant, timeZone);
  if (getStartOfDay(date, timeZone) !== instant) return formatTimestampCell(instant, timeZone);
  return isEnd ? addDays(date, -1) : date;
}
