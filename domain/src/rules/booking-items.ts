import type { FieldErrors } from '../records/common';
import { formatList } from '../text';

export function checkItemsAccepted(items: string[], acceptedItems: string[]): FieldErrors | null {
  const unknownItems = items.filter((item) => !acceptedItems.includes(item));
  if (unknownItems.length === 0) return null;
  return { items: `The council does not collect ${formatList(unknownItems)}. Choose from the list.` };
}
