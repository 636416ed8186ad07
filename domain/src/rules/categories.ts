import { normalizeText } from '../text';

export interface CategoryGroup<Item> {
  name: string;
  items: Item[];
}

/** Groups by category, sorted by name. Staff type categories freely, so "Cafés" and "cafes" are one. */
export function groupByCategory<Item extends { category: string }>(items: Item[]): CategoryGroup<Item>[] {
  const spellings = [...new Set(items.map((item) => item.category))];
  const keysBySpelling = new Map(spellings.map((spelling) => [spelling, normalizeText(spelling)]));
  const groups = new Map<string | undefined, CategoryGroup<Item>>();
  for (const item of items) {
    const key = keysBySpelling.get(item.category);
    const group = groups.get(key);
    if (group) group.items.push(item);
    else groups.set(key, { name: item.category, items: [item] });
  }
  return [...groups.values()].sort((first, second) => first.name.localeCompare(second.name));
}
