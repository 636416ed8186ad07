import { type ImportCandidate, RowError } from '@fingerpost/domain/imports/candidate';
import type { DateRange } from '@fingerpost/domain/records/common';
import { addDays, DAY_MS } from '@fingerpost/domain/time/calendar';
import { CANCELLED_REASON, readEventDetails } from './event-details';
import { type CalendarEvent, getProperties } from './properties';
import { countDailyTimes, getSeriesDate } from './recurrence';
import type { RuleExpander } from './rule-expander';
import type { TimeZoneResolver } from './time-zones';
import { type Duration, getEventTimes, parseTimes, readSchedule, toInstant, type ZonedTime } from './times';

/** An event and the VEVENTs that replace single occurrences of it. */
export interface Series {
  uid: string;
  master: CalendarEvent;
  overrides: CalendarEvent[];
}

export interface CalendarContext {
  range: DateRange;
  resolveZone: TimeZoneResolver;
  expandRule: RuleExpander['expandRule'];
}

type Occurrence = Pick<ImportCandidate, 'values' | 'withdrawalReason'>;

/** Adds the event's length, and a day for the offset between its zone and the village's. */
function widenRange({ from, to }: DateRange, { days, milliseconds }: Duration): DateRange {
  return { from: addDays(from, -Math.ceil(days + milliseconds / DAY_MS) - 1), to: addDays(to, 1) };
}

/**
 * Returns the occurrences by original start. That is a date unless a day can hold several, and empty for an
 * event that does not repeat, so that each keeps its key when its time is changed.
 */
export async function expandSeries(
  { master, overrides }: Series,
  { range, resolveZone, expandRule }: CalendarContext,
) {
  const readTimes = (event: CalendarEvent, name: 'RDATE' | 'EXDATE' | 'RECURRENCE-ID') =>
    parseTimes(getProperties(event, name), resolveZone);
  if (master.EXRULE || overrides.some((event) => getProperties(event, 'RECURRENCE-ID')[0]?.parameters.RANGE))
    throw new RowError('It repeats in a way that cannot be imported (EXRULE or THISANDFUTURE).');

  const { start, duration } = readSchedule(master, resolveZone);
  const rules = getProperties(master, 'RRULE')
    .map(({ value }) => value)
    .filter(Boolean);
  const addedStarts = readTimes(master, 'RDATE');
  const isRepeating = rules.length + addedStarts.length + overrides.length > 0;
  const canRepeatWithinDay =
    addedStarts.length > 0 ||
    rules.some((rule) => /(HOUR|MINUTE|SECOND)LY/i.test(rule) || countDailyTimes(rule) > 1);
  const occurrences = new Map<string, Occurrence>();

  function setOccurrence(originalStart: ZonedTime, occurrence: Occurrence): void {
    const key =
      start.time && canRepeatWithinDay ? toInstant(originalStart) : getSeriesDate(originalStart, start);
    occurrences.set(isRepeating ? key : '', occurrence);
  }

  const masterDetails = readEventDetails(master);
  if (!master['RECURRENCE-ID']) {
    const ruleStarts: ZonedTime[] = [];
    for (const rule of rules)
      ruleStarts.push(...(await expandRule(rule, start, widenRange(range, duration))));
    for (const time of [start, ...ruleStarts, ...addedStarts])
      setOccurrence(time, {
        ...masterDetails,
        values: { ...masterDetails.values, ...getEventTimes(time, duration) },
      });
  }
  // With no times of its own, an excluded date affects only an event that was imported before.
  for (const time of readTimes(master, 'EXDATE'))
    setOccurrence(time, { values: {}, withdrawalReason: CANCELLED_REASON });
  for (const override of overrides) {
    // Outlook omits the properties that an override does not change.
    const details = readEventDetails({ ...master, ...override });
    details.withdrawalReason ??= masterDetails.withdrawalReason;
    for (const time of readTimes(override, 'RECURRENCE-ID')) {
      const schedule = override.DTSTART ? readSchedule(override, resolveZone) : { start: time, duration };
      const times = getEventTimes(
        schedule.start,
        (override.DTEND ?? override.DURATION) ? schedule.duration : duration,
      );
      setOccurrence(time, { ...details, values: { ...details.values, ...times } });
    }
  }
  return occurrences;
}
