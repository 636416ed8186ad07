import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface StickySection<Item> {
  title: string;
  caption?: string;
  data: Item[];
}

export interface StickySectionListProps<Item> extends ScrollViewProps {
  sections: StickySection<Item>[];
  renderItem(item: Item): ReactElement;
  /** Shown when there are no sections. */
  placeholder: ReactElement;
}
