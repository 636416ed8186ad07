import { getListFields, LIST_DESCRIPTIONS } from '../lists/descriptions';
import type { ListDescription } from '../lists/field';
import type { ImportListName, ImportRecord, ImportRow } from '../records/imports';
import { formatList } from '../text';
import type { ImportCandidate } from './candidate';
import { type ImportSettings, LIST_IMPORT_RULES } from './list-rules';
import { formatWeeklyHoursCell } from './weekly-hours-text';

export function skipRow({ rowNumber, values }: ImportCandidate, problems: string[]): ImportRow {
  return { row_number: rowNumber, action: 'skip', record: values, previous: {}, problems, notes: [] };
}

function getDefaultValues(listName: ImportListName): ImportRecord {
  return Object.fromEntries(getListFields(listName).map(([key, { defaultValue }]) => [key, defaultValue]));
}

/** Returns a primitive, so that two values can be compared with `===`. */
function getComparableValue(record: ImportRecord, key: string): unknown {
  if (key === 'weekly_hours' && record.weekly_hours) return formatWeeklyHoursCell(record.weekly_hours);
  return record[key as keyof ImportRecord];
}

function findRecordProblems(listName: ImportListName, record: ImportRecord): string[] {
  const missingFields = getListFields(listName).filter(
    ([key]) => record[key as keyof ImportRecord] === undefined,
  );
  if (missingFields.length > 0)
    return [`It has no value for ${formatList(missingFields.map(([, { label }]) => label))}.`];
  const { checkRecord } = LIST_DESCRIPTIONS[listName] as ListDescription<ImportRecord>;
  const refusal = checkRecord?.(record);
  return refusal ? [refusal.message] : [];
}

/** Decides what one validated candidate does to its matching record, if it has one. */
export function planRow(
  listName: ImportListName,
  candidate: ImportCandidate,
  stored: ImportRecord | undefined,
  settings: ImportSettings,
): ImportRow {
  const { rowNumber, values, notes, withdrawalReason } = candidate;
  if (withdrawalReason) {
    values.published = false;
    if (!stored) return skipRow(candidate, [withdrawalReason]);
    notes.push(withdrawalReason);
  }
  for (const runStep of LIST_IMPORT_RULES[listName].completionSteps)
    runStep(candidate, stored ?? {}, settings);
  if (candidate.problems.length > 0) return skipRow(candidate, candidate.problems);

  const record = stored
    ? { ...stored, ...values, id: stored.id }
    : { ...getDefaultValues(listName), ...values };
  const problems = findRecordProblems(listName, record);
  if (problems.length > 0) return skipRow(candidate, problems);

  const row = { row_number: rowNumber, record, problems, notes };
  if (!stored) return { action: 'create', ...row, previous: {} };
  const replacedEntries = Object.entries(stored).filter(
    ([key]) => getComparableValue(stored, key) !== getComparableValue(record, key),
  );
  const action = replacedEntries.length > 0 ? 'update' : 'unchanged';
  return { action, ...row, previous: Object.fromEntries(replacedEntries) };
}
