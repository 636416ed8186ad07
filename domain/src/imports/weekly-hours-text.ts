import type { OpeningPeriod, WeeklyHours } from '../records/guide';
import { validateInput } from '../schemas/validate';
import { weeklyHoursSchema } from '../schemas/weekly-hours';
import { normalizeText } from '../text';
import { parseTimeRange } from './time-text';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const WEEKDAY_PATTERNS = [
  'monday|mon',
  'tuesday|tues?',
  'wednesday|wed',
  'thursday|thurs?|thu',
  'friday|fri',
  'saturday|sat',
  'sunday|sun',
];

const WEEKDAY_EXPRESSIONS = WEEKDAY_PATTERNS.map((pattern) => new RegExp(pattern));
const ANY_WEEKDAY = `(${WEEKDAY_PATTERNS.join('|')})`;
const DAYS_ENTRY = new RegExp(`^${ANY_WEEKDAY}(?: ?(?:[-–]|to) ?${ANY_WEEKDAY})?:? (.+)$`);
const CLOSED_DATE_PREFIX = 'closed ';

function findWeekdayIndex(lowerCaseText: string): number {
  return WEEKDAY_EXPRESSIONS.findIndex((expression) => expression.test(lowerCaseText));
}

export function findWeekdayLabel(lowerCaseText: string): string | undefined {
  return WEEKDAY_LABELS[findWeekdayIndex(lowerCaseText)];
}

/** Parses "mon-fri 9am-12pm, 1pm-5pm" or "sun closed". An unreadable part becomes undefined. */
function parseDaysEntry(entry: string): (OpeningPeriod | undefined)[] {
  const [, firstDay = '', lastDay = firstDay, hoursText = ''] = DAYS_ENTRY.exec(entry) ?? [];
  if (hoursText === 'closed') return [];
  const ranges = hoursText
    .replace(/^(open )?24 hours$/, '00:00-00:00')
    .split(/ ?(?:,|&|and) ?/)
    .map(parseTimeRange);
  const firstIndex = findWeekdayIndex(firstDay);
  const dayCount = ((findWeekdayIndex(lastDay) - firstIndex + 7) % 7) + 1;
  const weekdays = Array.from({ length: dayCount }, (_, offset) => ((firstIndex + offset) % 7) + 1);
  return weekdays.flatMap((weekday) =>
    ranges.map(
      (range) =>
        range && {
          weekday,
          opens: range.start.slice(0, 5),
          closes: range.end.slice(0, 5).replace(/^24/, '00'),
        },
    ),
  );
}

/** Returns undefined unless every part of `text` has exactly one reading. */
export function parseWeeklyHours(text: string): WeeklyHours | undefined {
  const entries = text.split(/[;\n]/).map(normalizeText).filter(Boolean);
  const isClosedDate = (entry: string) => entry.startsWith(CLOSED_DATE_PREFIX);
  const result = validateInput(weeklyHoursSchema, {
    periods: entries.filter((entry) => !isClosedDate(entry)).flatMap(parseDaysEntry),
    closed_dates: entries.filter(isClosedDate).map((entry) => entry.slice(CLOSED_DATE_PREFIX.length)),
  });
  return result.isValid ? result.value : undefined;
}

export function formatWeeklyHoursCell({ periods, closed_dates }: WeeklyHours): string {
  return [
    ...periods.map(({ weekday, opens, closes }) => `${WEEKDAY_LABELS[weekday - 1]} ${opens}-${closes}`),
    ...closed_dates.map((date) => `Closed ${date}`),
  ].join('; ');
}
