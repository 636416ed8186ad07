import type { Page } from '@fingerpost/domain/records/common';

const PAGE_SIZE = 50;

/** Reads one row more than a page holds, to learn whether another follows. The cursor is the last item's id. */
export async function readPage<Item extends { id: string | number }>(
  findRows: (limit: number) => Promise<Item[]>,
): Promise<Page<Item>> {
  const rows = await findRows(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? String(items.at(-1)?.id) : null };
}
