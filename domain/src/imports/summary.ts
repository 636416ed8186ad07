import { LIST_DESCRIPTIONS } from '../lists/descriptions';
import type { ImportAction, ImportListName, ImportRow } from '../records/imports';
import { formatCount, formatNumber } from '../text';

export function countActions(rows: ImportRow[]): Record<ImportAction, number> {
  const counts = { create: 0, update: 0, unchanged: 0, skip: 0 };
  for (const { action } of rows) counts[action] += 1;
  return counts;
}

export function isWritten({ action }: ImportRow): boolean {
  return action === 'create' || action === 'update';
}

export function isMissingPin({ action, record }: ImportRow): boolean {
  return action !== 'skip' && record.lat === null;
}

/** Returns "1 business" or "12 businesses". */
export function formatRecordCount(listName: ImportListName, count: number): string {
  return formatCount(count, LIST_DESCRIPTIONS[listName].singular, listName);
}

export function describeOutcome(rows: ImportRow[]): string {
  const { create, update, skip } = countActions(rows);
  return `${formatNumber(create)} added, ${formatNumber(update)} changed, ${formatNumber(skip)} skipped`;
}
