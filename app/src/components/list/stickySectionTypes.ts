import type { ReactElement } from 'react';
import type { QueryState } from '@/hooks/useRouteQuery';

export interface StickySection<Item> {
  title: string;
  caption?: string;
  data: Item[];
}

export interface StickySectionListProps<Item> {
  /** The queries that pull to refresh reloads. */
  queries: QueryState<unknown>[];
  sections: StickySection<Item>[];
  renderItem(item: Item): ReactElement;
  /** Shown when there are no sections. */
  placeholder: ReactElement;
}
