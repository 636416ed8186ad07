import { getListFields } from '../lists/descriptions';
import type { Field } from '../lists/field';
import type { ListName } from '../lists/names';
import type { VersionedRecord } from '../records/common';
import type { WeeklyHours } from '../records/guide';
import type { TimeZone } from '../time/zone-offset';
import { formatAllDayCell, formatTimestampCell } from './event-time-text';
import { formatWeeklyHoursCell } from './weekly-hours-text';

/** Returns a field's value as the spreadsheet cell that an import reads back. */
export function formatCell(
  record: object,
  [key, field]: [string, Field],
  timeZone: TimeZone,
): string | number {
  const { [key]: value, all_day: isAllDay } = record as Record<string, unknown>;
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return value;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field.kind === 'weeklyHours') return formatWeeklyHoursCell(value as WeeklyHours);
  const text = String(value);
  if (field.kind !== 'timestamp') return field.choices?.[text] ?? text;
  return isAllDay ? formatAllDayCell(text, timeZone, key === 'ends_at') : formatTimestampCell(text, timeZone);
}

export function buildExportTable(listName: ListName, records: VersionedRecord[], timeZone: TimeZone) {
  const fields = getListFields(listName);
  // Excel mistakes a file that starts with "ID" for its SYLK format, so that column is last.
  return {
    headings: [...fields.map(([, { label }]) => label), 'ID'],
    rows: records.map((record) => [...fields.map((field) => formatCell(record, field, timeZone)), record.id]),
  };
}
