import type { ImportListName } from '../records/imports';
import { normalizeText } from '../text';
import { HEADING_PATTERNS } from './column-headings';

export const MAX_COLUMN_COUNT = 200;
export const HEADING_SEARCH_ROW_COUNT = 30;

// One match could be a title or an export detail, such as "Date:".
const MIN_HEADING_MATCH_COUNT = 2;
const MAX_HEADING_LENGTH = 100;

/** Also drops a parenthesized remark, as in "Phone (business hours)". */
function normalizeHeading(heading: string): string {
  return normalizeText(heading.slice(0, MAX_HEADING_LENGTH)).replace(/\(.*\)|[^a-z\d]/g, '');
}

function findPartColumn(part: string, headings: string[]): number | undefined {
  return part
    .split(' ')
    .map((pattern) => new RegExp(`^(${pattern})$`))
    .map((pattern) => headings.findIndex((heading) => pattern.test(heading)))
    .find((index) => index >= 0);
}

/** Returns the field key of each column, or null where its heading is not recognized. */
export function matchColumns(listName: ImportListName, headings: string[]): (string | null)[] {
  const unmatchedHeadings = headings.slice(0, MAX_COLUMN_COUNT).map(normalizeHeading);
  const fieldKeys = unmatchedHeadings.map((): string | null => null);
  for (const [fieldKey, parts] of Object.entries(HEADING_PATTERNS[listName])) {
    for (const part of parts) {
      const index = findPartColumn(part, unmatchedHeadings);
      if (index === undefined) continue;
      fieldKeys[index] = fieldKey;
      unmatchedHeadings[index] = '';
    }
  }
  return fieldKeys;
}

/** Returns a column's sort order within its field, so that a suburb follows its street in any file. */
export function getPartIndex(listName: ImportListName, fieldKey: string, heading: string): number {
  const parts = HEADING_PATTERNS[listName][fieldKey] ?? [];
  return Math.max(
    0,
    parts.findIndex((part) => findPartColumn(part, [normalizeHeading(heading)]) === 0),
  );
}

/** Returns the row with the most recognized headings or, without one, the first of the fullest rows. */
export function findHeadingRow<Row extends { cells: string[] }>(
  listName: ImportListName,
  rows: Row[],
): Row | undefined {
  const matchCounts = rows.map(({ cells }) => matchColumns(listName, cells).filter(Boolean).length);
  const scores =
    Math.max(...matchCounts) >= MIN_HEADING_MATCH_COUNT
      ? matchCounts
      : rows.map(({ cells }) => cells.filter(Boolean).length);
  return rows[scores.indexOf(Math.max(...scores))];
}
