import type { CalendarDate, Timestamp } from '../records/common';
import { toTimestamp } from '../time/calendar';
import type { TimeZone } from '../time/zone-offset';

/** A wall-clock time as `HH:mm:ss`. `24:00:00` is the end of the day. */
export type TimeOfDay = string;

export const START_OF_DAY: TimeOfDay = '00:00:00';
export const END_OF_DAY: TimeOfDay = '24:00:00';

const TIME = /^(\d\d?)(?:[:.]([0-5]\d)(?::([0-5]\d)(?:\.0+)?)?)? ?(?:([ap])\.?m\.?)?$/i;

/** Parses "17:30", "5.30 pm" or "noon". A bare hour is ambiguous, so it gives undefined. */
export function parseTime(text: string): TimeOfDay | undefined {
  if (/^(12 ?)?(noon|midday)$/i.test(text)) return '12:00:00';
  if (/^(12 ?)?midnight$/i.test(text)) return END_OF_DAY;
  const [, hourText, minute, second = '00', meridiem] = TIME.exec(text) ?? [];
  if (meridiem ? Number(hourText) > 12 : !minute) return undefined;
  const hour = meridiem ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hourText);
  const time = `${String(hour).padStart(2, '0')}:${minute ?? '00'}:${second}`;
  return time <= END_OF_DAY ? time : undefined;
}

/** Parses "09:00-17:00", "9am to 5pm" or "6-8pm". "9-5" and "9:00-5:00" are ambiguous and give undefined. */
export function parseTimeRange(text: string): { start: TimeOfDay; end: TimeOfDay } | undefined {
  const [startText = '', endText = '', ...extraParts] = text.split(/ ?(?:[-–—]|to) ?/i);
  const end = parseTime(endText);
  if (!end || extraParts.length > 0 || /^\d[:.]\d\d$/.test(endText)) return undefined;
  // When only the end has am or pm, the start is its latest reading before the end.
  const startReadings =
    /[a-z]/i.test(endText) && /^([1-9]|1[0-2])([:.]\d\d)?$/.test(startText)
      ? [parseTime(`${startText}pm`), parseTime(`${startText}am`)].filter((time) => time && time < end)
      : [parseTime(startText)];
  const [start] = startReadings;
  return start ? { start, end } : undefined;
}

export function combineDateAndTime(date: CalendarDate, time: TimeOfDay, timeZone: TimeZone): Timestamp {
  const minuteStart = Date.parse(toTimestamp(date, time.slice(0, 5), timeZone));
  return new Date(minuteStart + Number(time.slice(6)) * 1000).toISOString();
}
