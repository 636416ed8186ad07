import type { CleanupBooking } from '../records/bookings';
import type { FieldErrors } from '../records/common';
import { formatList } from '../text';

export function checkItemsAccepted(items: string[], acceptedItems: string[]): FieldErrors | null {
  const unknownItems = items.filter((item) => !acceptedItems.includes(item));
  if (unknownItems.length === 0) return null;
  return { items: `The council does not collect ${formatList(unknownItems)}. Choose from the list.` };
}

export function describeItems({ items, volume_m3 }: CleanupBooking): string {
  return `${formatList(items)}, about ${volume_m3}\u00a0m³`;
}
