import * as v from 'valibot';
import { addDays, getToday, toClockTime, toTimestamp, type VillageTime } from '../time/calendar';
import { getListFields, LIST_DESCRIPTIONS } from './descriptions';
import type { ListName, ListRecords, ListValues } from './names';
import type { FieldValues } from './record-changes';

/** Validates the fields in `keys` as the server will, including the list's cross-field rule. */
export function buildFormSchema<Name extends ListName>(listName: Name, keys: string[]) {
  const fields = getListFields(listName).filter(([key]) => keys.includes(key));
  const schema: v.GenericSchema<FieldValues> = v.object(
    Object.fromEntries(fields.map(([key, field]) => [key, field.schema])),
  );
  return v.pipe(
    schema,
    v.rawCheck(({ dataset, addIssue }) => {
      if (dataset.issues) return;
      const input = dataset.value;
      const errors = LIST_DESCRIPTIONS[listName].checkRecord?.(input as object as ListRecords[Name]);
      for (const [key, message] of Object.entries(errors ?? {}))
        addIssue({ message, path: [{ type: 'object', origin: 'value', input, key, value: input[key] }] });
    }),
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
  const defaults = getListFields(listName).map(([key, { defaultValue = null }]) => [key, defaultValue]);
  return { ...Object.fromEntries(defaults), ...suggestions[listName] };
}
