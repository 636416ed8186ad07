import { setImmediate } from 'node:timers/promises';
import { groupItems } from '@fingerpost/domain/grouping';
import { getRowErrorMessage, type ImportCandidate } from '@fingerpost/domain/imports/candidate';
import { createRangeFilter } from '@fingerpost/domain/imports/date-range';
import { LIMITS } from '@fingerpost/domain/limits';
import type { DateRange } from '@fingerpost/domain/records/common';
import { computeHash } from '../../secrets';
import { createFileError, createOccurrenceLimitError } from '../file-errors';
import { type CalendarEvent, decodeCalendar, getText, parseCalendarEvents } from './properties';
import { createRuleExpander } from './rule-expander';
import { type CalendarContext, expandSeries, type Series } from './series';
import { createTimeZoneResolver } from './time-zones';

function getSequence(event: CalendarEvent): number {
  return Number(getText(event, 'SEQUENCE')) || 0;
}

/** Builds the series of the VEVENTs that share `uid`. A higher SEQUENCE supersedes a lower one. */
function buildSeries([uid, events]: [string, CalendarEvent[]]): Series[] {
  const revisions = events.toSorted((first, second) => getSequence(first) - getSequence(second));
  const overrides = revisions.filter((event) => event['RECURRENCE-ID']);
  const masters = revisions.filter((event) => !event['RECURRENCE-ID']);
  const latestSequence = getSequence(masters.at(-1) ?? {});
  const currentMasters = masters.filter((event) => !uid || getSequence(event) === latestSequence);
  if (uid && currentMasters.length === 1) return currentMasters.map((master) => ({ uid, master, overrides }));
  // A UID that several events share identifies none of them, and an override without a master stands alone.
  return [
    ...currentMasters.map((master) => ({ uid: '', master, overrides: [] })),
    ...overrides.map((override) => ({ uid, master: override, overrides: [override] })),
  ];
}

async function readSeries(series: Series, context: CalendarContext): Promise<ImportCandidate[]> {
  const emptyCandidate = { rowNumber: 0, problems: [], notes: [] };
  try {
    return [...(await expandSeries(series, context))].map(([originalStart, occurrence]) => ({
      ...emptyCandidate,
      ...occurrence,
      sourceKey: series.uid ? computeHash(`${series.uid}\n${originalStart}`) : undefined,
    }));
  } catch (error) {
    const values = { title: getText(series.master, 'SUMMARY') };
    return [{ ...emptyCandidate, values, problems: [getRowErrorMessage(error)] }];
  }
}

async function readEvents(events: CalendarEvent[], context: CalendarContext, timeZone: string) {
  const isInRange = createRangeFilter(context.range, timeZone);
  const candidateLists: ImportCandidate[][] = [];
  let inRangeCount = 0;
  for (const series of [...groupItems(events, (event) => getText(event, 'UID'))].flatMap(buildSeries)) {
    const candidates = await readSeries(series, context);
    candidateLists.push(candidates);
    inRangeCount += candidates.filter(
      ({ values, problems }) => problems.length > 0 || isInRange(values),
    ).length;
    if (inRangeCount > LIMITS.importRows) throw createOccurrenceLimitError();
    // Lets other requests run while a large calendar is read.
    await setImmediate();
  }
  return candidateLists.flat();
}

/** The result is unnumbered and exceeds `range`, so that `linkOccurrences` can find events that moved out of it. */
export async function readCalendar(
  data: Buffer,
  range: DateRange,
  timeZone: string,
): Promise<ImportCandidate[]> {
  const text = decodeCalendar(data);
  const events = parseCalendarEvents(text);
  if (events.length === 0) throw createFileError('This calendar has no events.');

  const resolveZone = createTimeZoneResolver(text, timeZone, range.from.slice(0, 4));
  const expander = createRuleExpander();
  try {
    return await readEvents(events, { range, resolveZone, expandRule: expander.expandRule }, timeZone);
  } finally {
    await expander.stop();
  }
}
