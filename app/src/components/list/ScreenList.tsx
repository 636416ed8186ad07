import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { spacing } from '@/styles';
import { getScrollProps } from '../screen/Screen';
import { ListSeparator } from './ListSeparator';
import type { ScreenListProps } from './screenListTypes';

// In multiples of the list's height.
const WINDOW_SIZES = { searching: 1, browsing: 9 };

/** The scrolling body of a `Screen` that is one list. */
export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  width,
  gap = 'sm',
  queries = [],
  header,
  footer,
  placeholder,
  minRenderCount,
  searchKey,
  onScroll,
  contentStyle,
  ref,
  ...viewProps
}: ScreenListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const renderSeparator = useCallback(() => <ListSeparator gap={gap} />, [gap]);
  useImperativeHandle(ref, () => ({ scrollToOffset: (options) => listRef.current?.scrollToOffset(options) }));
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  return (
    <FlatList
      {...getScrollProps(queries, width, contentStyle)}
      {...viewProps}
      ref={listRef}
      data={items}
      keyExtractor={(item, index) => String(getKey(item, index))}
      renderItem={({ item, index }) => renderItem(item, index)}
      initialNumToRender={minRenderCount}
      windowSize={searchKey === undefined || isScrolled ? WINDOW_SIZES.browsing : WINDOW_SIZES.searching}
      keyboardDismissMode="on-drag"
      onScroll={({ nativeEvent: { contentOffset } }) => {
        setIsScrolled(contentOffset.y > 0);
        onScroll?.(contentOffset.y);
      }}
      ItemSeparatorComponent={renderSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingBottom: spacing[gap] }}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      ListFooterComponentStyle={{ paddingTop: spacing[gap] }}
    />
  );
}
