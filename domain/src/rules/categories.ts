import { groupItems } from '../grouping';
import { normalizeText } from '../text';

export interface CategoryGroup<Item> {
  name: string;
  items: Item[];
}

/** Groups by category, sorted by name. Staff type categories freely, so "Cafés" and "cafes" are one. */
export function groupByCategory<Item extends { category: string }>(items: Item[]): CategoryGroup<Item>[] {
  const spellings = [...new Set(items.map((item) => item.category))];
  const keysBySpelling = new Map(spellings.map((spelling) => [spelling, normalizeText(spelling)]));
  const groups = groupItems(items, (item) => keysBySpelling.get(item.category) ?? '');
  // The keys ignore case and accents already. `localeCompare` would first load a collator.
  return [...groups]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, group]) => ({ name: group[0].category, items: group }));
}
