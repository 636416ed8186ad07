import type { CleanupBooking } from '../records/bookings';
import { formatList } from '../text';
import { createFieldRefusal, type Refusal } from './refusal';

export function checkItemsAccepted(items: string[], acceptedItems: string[]): Refusal | null {
  const unknownItems = items.filter((item) => !acceptedItems.includes(item));
  if (unknownItems.length === 0) return null;
  return createFieldRefusal(
    'items',
    `The council’s list does not have ${formatList(unknownItems)}. Choose from ${formatList(acceptedItems)}.`,
  );
}

export function describeItems({ items, volume_m3 }: CleanupBooking): string {
  return `${formatList(items)}, about ${volume_m3}\u00a0m³`;
}
