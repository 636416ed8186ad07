import * as v from 'valibot';
import { formatList } from '../text';
import { getListFields } from './descriptions';
import type { Field } from './field';
import type { ListName } from './names';

export type FieldValues = Record<string, unknown>;

/** One or more fields that change together. Its first key identifies it. */
export interface FieldGroup {
  label: string;
  keys: [string, ...string[]];
}

// Combining parts of these from two people's edits would give a value that neither entered.
const COMPOUND_GROUPS: FieldGroup[] = [
  { label: 'Pin', keys: ['lat', 'lng'] },
  { label: 'Dates', keys: ['starts_at', 'ends_at', 'all_day'] },
];

export function getFieldGroups(listName: ListName): FieldGroup[] {
  const fields = new Map(getListFields(listName));
  const compoundGroups = COMPOUND_GROUPS.filter(({ keys }) => keys.every((key) => fields.has(key)));
  const groups = [...fields].map(
    ([key, { label }]): FieldGroup =>
      compoundGroups.find(({ keys }) => keys.includes(key)) ?? { label, keys: [key] },
  );
  return [...new Set(groups)];
}

// Parsing makes equivalent values identical: it trims text, turns blank into null and orders object keys.
function serializeValue({ schema }: Field, value: unknown): string {
  return JSON.stringify(v.safeParse(schema, value).output);
}

/** Returns the groups in which `after` differs from `before`. A key that `after` lacks is unchanged. */
export function findChangedGroups(listName: ListName, before: object, after: object): FieldGroup[] {
  const [beforeValues, afterValues] = [before as FieldValues, after as FieldValues];
  const changedKeys = getListFields(listName)
    .filter(([key]) => key in after)
    .filter(
      ([key, field]) => serializeValue(field, beforeValues[key]) !== serializeValue(field, afterValues[key]),
    )
    .map(([key]) => key);
  return getFieldGroups(listName).filter(({ keys }) => keys.some((key) => changedKeys.includes(key)));
}

export function selectGroupValues(groups: FieldGroup[], values: object): FieldValues {
  const keys = groups.flatMap((group) => group.keys);
  return Object.fromEntries(Object.entries(values).filter(([key]) => keys.includes(key)));
}

/**
 * Merges two edits of `base`. `values` is `mine` plus their changes to the other groups.
 * `contestedValues` holds their values for the groups that both changed differently.
 */
export function mergeEdits(
  listName: ListName,
  { base, mine, theirs }: Record<'base' | 'mine' | 'theirs', object>,
) {
  const theirGroups = findChangedGroups(listName, base, theirs).filter(({ keys }) => keys[0] in mine);
  const myChanges = selectGroupValues(findChangedGroups(listName, base, mine), mine);
  const contestedGroups = findChangedGroups(listName, theirs, selectGroupValues(theirGroups, myChanges));
  return {
    values: { ...mine, ...selectGroupValues(theirGroups, theirs), ...myChanges },
    contestedValues: selectGroupValues(contestedGroups, theirs),
    theirGroups,
  };
}

/** Returns "phone and pin", for use inside a sentence. */
export function formatGroupLabels(groups: FieldGroup[]): string {
  return formatList(groups.map(({ label }) => label.charAt(0).toLowerCase() + label.slice(1)));
}
