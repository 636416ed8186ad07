import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { CalendarDate } from '../records/common';
import type { DateOrder } from '../records/imports';
import { isCalendarDate } from '../time/calendar';
import { formatDate } from '../time/format';
import { quoteText, RowError } from './candidate';

const NUMERIC_DATE = /(?:^|\s)(\d\d?)[/.-](\d\d?)[/.-]\d\d/;
const NUMERIC_PATTERNS: Record<DateOrder, string> = { day_first: 'd M yyyy', month_first: 'M d yyyy' };

/** Returns the order that a file's numeric dates prove, and whether any date is ambiguous without one. */
export function detectDateOrder(texts: string[]): { dateOrder?: DateOrder; isAmbiguous: boolean } {
  const dates = texts.flatMap((text) => {
    const match = NUMERIC_DATE.exec(text);
    return match ? [{ first: Number(match[1]), second: Number(match[2]) }] : [];
  });
  const hasDayFirst = dates.some(({ first }) => first > 12);
  const hasMonthFirst = dates.some(({ second }) => second > 12);
  if (hasDayFirst !== hasMonthFirst)
    return { dateOrder: hasDayFirst ? 'day_first' : 'month_first', isAmbiguous: false };
  return {
    isAmbiguous: dates.some(({ first, second }) => first !== second && Math.max(first, second) <= 12),
  };
}

/** Reduces "Sat, 4th of Sept. 27" to "4 sep 2027". */
function normalizeDateText(text: string): string {
  return text
    .toLowerCase()
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\b(of|at)\b/g, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/^(?!\d{4})(\w+ \w+) (\d\d)$/, '$1 20$2');
}

function selectPatterns(text: string, dateOrder: DateOrder | undefined): string[] {
  if (/^\d{4} /.test(text)) return ['yyyy M d', 'yyyy MMMM d'];
  if (!/ \d{4}$/.test(text)) return [];
  if (/[a-z]{3}/.test(text)) return ['d MMMM yyyy', 'MMMM d yyyy'];
  return dateOrder ? [NUMERIC_PATTERNS[dateOrder]] : Object.values(NUMERIC_PATTERNS);
}

export function parseDate(text: string, dateOrder: DateOrder | undefined): CalendarDate {
  if (isCalendarDate(text)) return text;
  if (/^\d{5}([.,]\d+)?$/.test(text))
    throw new RowError(`${quoteText(text)} is a spreadsheet’s day number. Format the column as a date.`);
  const normalizedText = normalizeDateText(text);
  const [date, otherDate = date] = selectPatterns(normalizedText, dateOrder)
    .map((pattern) => parse(normalizedText, pattern, 0))
    .filter(isValid)
    .map((reading) => lightFormat(reading, 'yyyy-MM-dd'));
  if (!date || !otherDate)
    throw new RowError(`${quoteText(text)} is not a date or time. Write it like 13 March 2027 5:30 pm.`);
  if (date === otherDate) return date;
  throw new RowError(
    `${quoteText(text)} could be ${formatDate(date, 'short')} or ${formatDate(otherDate, 'short')}. Choose the date order.`,
  );
}
