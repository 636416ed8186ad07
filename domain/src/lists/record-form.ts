import * as v from 'valibot';
import { getFirstRepeatDate } from '../rules/event-series';
import { moveRangeToDate } from '../rules/time-range';
import { createRuleAction } from '../schemas/rule-action';
import { addDays, getToday, toClockTime, toTimestamp, type VillageTime } from '../time/calendar';
import { getListFields, LIST_DESCRIPTIONS } from './descriptions';
import { TEXT_KINDS } from './field';
import type { ListName, ListRecords, ListValues } from './names';
import type { FieldGroup, FieldValues } from './record-changes';

/** Validates the fields in `groups` as the server will, including the list's cross-field rule. */
export function buildFormSchema<Name extends ListName>(listName: Name, groups: FieldGroup[]) {
  const keys = groups.flatMap((group) => group.keys);
  const fields = getListFields(listName).filter(([key]) => keys.includes(key));
  const schema: v.GenericSchema<FieldValues> = v.object(
    Object.fromEntries(fields.map(([key, field]) => [key, field.schema])),
  );
  return v.pipe(
    schema,
    createRuleAction((values) =>
      LIST_DESCRIPTIONS[listName].checkRecord?.(values as object as ListRecords[Name]),
    ),
  );
}

/** Returns what the form for a new record starts with. */
export function buildInitialValues(listName: ListName, time: VillageTime): FieldValues {
  const today = getToday(time);
  const currentTime = toClockTime(time.now, time.timeZone);
  const buildTimestamp = (dayCount: number, clockTime: string) =>
    toTimestamp(addDays(today, dayCount), clockTime, time.timeZone);
  const suggestions: { [Name in ListName]?: ListValues<Name> } = {
    events: { starts_at: buildTimestamp(1, '10:00'), ends_at: buildTimestamp(1, '12:00') },
    offers: { valid_from: today, valid_to: addDays(today, 28) },
    notices: { starts_at: buildTimestamp(0, currentTime), ends_at: buildTimestamp(7, '17:00') },
  };
  const defaults = getListFields(listName).map(([key, { kind, defaultValue = null }]) => [
    key,
    TEXT_KINDS.includes(kind) ? '' : defaultValue,
  ]);
  return { ...Object.fromEntries(defaults), ...suggestions[listName] };
}

/** Returns what a duplicate starts with. An event moves to the next week that is still ahead. */
export function buildDuplicateValues(record: ListRecords[ListName], time: VillageTime): object {
  if (!('all_day' in record)) return record;
  return { ...record, ...moveRangeToDate(record, getFirstRepeatDate(record, time), time.timeZone) };
}
