import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { QueryState } from '@/hooks/useRouteQuery';
import type { SpacingName } from '@/styles';
import type { ContentWidth } from '../screen/Screen';

export interface ScreenListHandle {
  scrollToOffset(options: { offset: number; animated: boolean }): void;
}

export interface ScreenListProps<Item> {
  items: Item[] | undefined;
  getKey(item: Item, index: number): string | number;
  renderItem(item: Item, index: number): ReactElement;
  width: ContentWidth;
  gap?: SpacingName;
  /** The queries that pull to refresh reloads. */
  queries?: QueryState<unknown>[];
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown when there are no items. */
  placeholder?: ReactElement;
  /** The number of leading items that render whether or not they are visible. */
  minRenderCount?: number;
  /**
   * For results that change with each keystroke, a value that identifies the search. The list returns to
   * its top when it changes, and renders only the visible items until the user scrolls.
   */
  searchKey?: unknown;
  onScroll?(offset: number): void;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  ref?: Ref<ScreenListHandle>;
}
