import type { ListName } from '../lists/names';

export const IMPORT_LIST_NAMES = ['businesses', 'services', 'events'] as const satisfies ListName[];

export type ImportListName = (typeof IMPORT_LIST_NAMES)[number];

export function isImportListName(name: string): name is ImportListName {
  return IMPORT_LIST_NAMES.some((listName) => listName === name);
}
