import { groupItems } from '../grouping';
import { LIST_DESCRIPTIONS } from '../lists/descriptions';
import type { ImportListName, ImportRecord, ImportRow } from '../records/imports';
import { type ImportCandidate, validateCandidate } from './candidate';
import { type ImportSettings, LIST_IMPORT_RULES, toMatchText } from './list-rules';
import { planRow, skipRow } from './row-plan';

/** Respells each category as it is stored or, failing that, as the file first has it in mixed case. */
function unifyCategories(candidates: ImportCandidate[], storedRecords: ImportRecord[]): void {
  const fileCategories = candidates.flatMap(({ values }) => values.category ?? []);
  const categories = new Set([
    ...storedRecords.flatMap(({ category }) => category ?? []),
    ...fileCategories.filter((category) => /^[A-Z].*[a-z]$/.test(category)),
    ...fileCategories,
  ]);
  const spellings = groupItems([...categories], toMatchText);
  for (const { values } of candidates) {
    // An exported row keeps its spelling, which lets staff correct one.
    if (values.category && !values.id) values.category = spellings.get(toMatchText(values.category))?.[0];
  }
}

/** Matches each candidate to at most one stored record, and returns one row per candidate, in order. */
export function planImport(
  listName: ImportListName,
  rawCandidates: ImportCandidate[],
  storedRecords: ImportRecord[],
  settings: ImportSettings,
): ImportRow[] {
  const { getMatchKey } = LIST_IMPORT_RULES[listName];
  const candidates = rawCandidates.map((candidate) => validateCandidate(listName, candidate));
  unifyCategories(candidates, storedRecords);

  // A match by id takes precedence over a match by key, wherever its row is in the file.
  const recordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const fileIds = new Set(candidates.map(({ values }) => values.id));
  const unmatchedRecords = groupItems(
    storedRecords.filter(({ id }) => !fileIds.has(id)),
    getMatchKey,
  );
  const rowNumbersByKey = new Map<string, number>();
  for (const { values, rowNumber } of candidates) {
    const record = recordsById.get(values.id);
    if (record) rowNumbersByKey.set(getMatchKey({ ...record, ...values }), rowNumber);
  }

  return candidates.map((candidate) => {
    const { values, problems, sourceKey, rowNumber } = candidate;
    if (problems.length > 0) return skipRow(candidate, problems);

    const recordWithId = recordsById.get(values.id);
    const matchKey = getMatchKey(values);
    const uniqueKeys = [values.id, recordWithId ? undefined : (sourceKey ?? matchKey)].filter(
      (key) => key !== undefined,
    );
    const duplicateRowNumber = uniqueKeys.map((key) => rowNumbersByKey.get(key)).find(Boolean);
    if (duplicateRowNumber) {
      const { singular } = LIST_DESCRIPTIONS[listName];
      return skipRow(candidate, [`This is a duplicate of the ${singular} in row ${duplicateRowNumber}.`]);
    }

    const matches = recordWithId ? [recordWithId] : (unmatchedRecords.get(matchKey) ?? []);
    const row = planRow(listName, candidate, matches[0], settings);
    if (row.action !== 'skip') {
      matches.shift();
      for (const key of uniqueKeys) rowNumbersByKey.set(key, rowNumber);
    }
    return row;
  });
}
