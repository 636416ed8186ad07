import { getListFields } from '../lists/descriptions';
import type { Field } from '../lists/field';
import type { ImportListName, ImportRecord, ImportRow } from '../records/imports';
import { formatEventTimes, getEventDates } from '../rules/event-schedule';
import { formatDate } from '../time/format';
import type { TimeZone } from '../time/zone-offset';
import { quoteText } from './candidate';
import { formatCell } from './export-rows';

function describeTimes({ starts_at, ends_at, all_day = false }: ImportRecord, timeZone: TimeZone): string {
  if (!starts_at || !ends_at) return '';
  const times = { starts_at, ends_at, all_day };
  const { firstDate, lastDate } = getEventDates(times, timeZone);
  const timesText = formatEventTimes(times, timeZone);
  return firstDate === lastDate
    ? `${formatDate(firstDate, 'full')}, ${timesText.toLowerCase()}`
    : `${timesText} (${lastDate.slice(0, 4)})`;
}

/** Returns the facts that a preview shows below a record's name. */
export function describeRecord(record: ImportRecord, timeZone: TimeZone): string[] {
  const { category, address, phone, venue } = record;
  return [describeTimes(record, timeZone), venue, category, address, phone].flatMap((fact) => fact || []);
}

/** Returns one line for each change that an update makes. */
export function describeChanges(
  listName: ImportListName,
  { record, previous }: ImportRow,
  timeZone: TimeZone,
): string[] {
  const describeValue = (values: ImportRecord, entry: [string, Field]) => {
    const text = String(formatCell(values, entry, timeZone));
    return text ? quoteText(text) : 'blank';
  };
  const changes = getListFields(listName)
    .filter(([key, { kind }]) => key in previous && kind !== 'timestamp' && key !== 'all_day')
    .map(
      (entry) =>
        `${entry[1].label}: from ${describeValue(previous, entry)} to ${describeValue(record, entry)}`,
    );
  const previousTimes = describeTimes({ ...record, ...previous }, timeZone);
  return previousTimes === describeTimes(record, timeZone)
    ? changes
    : [`Moved from ${previousTimes}`, ...changes];
}
