import { memo, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '@/styles';
import { getScrollProps } from '../screen/Screen';
import { ListSentinel } from './ListSentinel';
import type { ScreenListProps } from './screenListTypes';

const RENDER_MODES = {
  searching: { overscan: 0, batchSize: 1 },
  browsing: { overscan: 2, batchSize: 10 },
};

type ListItemProps<Item> = { item: Item; index: number } & Pick<ScreenListProps<Item>, 'renderItem'>;

// Memoized, so that a new batch does not render the earlier ones again.
const ListItem = memo(function ListItem<Item>({ item, index, renderItem }: ListItemProps<Item>) {
  return renderItem(item, index);
});

/**
 * Renders more items as it scrolls. react-native-web's `FlatList` waits for an idle callback that Chromium
 * can withhold, and does not measure a row again when it moves.
 */
export function ScreenList<Item>({
  items = [],
  getKey,
  renderItem,
  width,
  gap = 'sm',
  queries = [],
  header,
  footer,
  placeholder,
  minRenderCount = 10,
  searchKey,
  onScroll,
  contentStyle,
  ref,
  ...viewProps
}: ScreenListProps<Item>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [requestedCount, setRequestedCount] = useState(0);
  const [scrolledSearchKey, setScrolledSearchKey] = useState<unknown>();
  if (scrolledSearchKey !== undefined && scrolledSearchKey !== searchKey) {
    setScrolledSearchKey(undefined);
    setRequestedCount(0);
  }
  const renderCount = Math.max(minRenderCount, requestedCount);
  const isSearching = searchKey !== undefined && scrolledSearchKey === undefined;
  const { overscan, batchSize } = isSearching ? RENDER_MODES.searching : RENDER_MODES.browsing;

  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset, animated }) => scrollViewRef.current?.scrollTo({ y: offset, animated }),
  }));
  useLayoutEffect(() => {
    // Scrolling forces a layout, even when the list is already at its top.
    if (scrollOffset.current > 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [searchKey]);

  function handleScroll(offset: number): void {
    scrollOffset.current = offset;
    if (offset > 0) setScrolledSearchKey(searchKey);
    onScroll?.(offset);
  }

  return (
    <ScrollView
      {...getScrollProps(queries, width, [{ gap: spacing[gap] }, contentStyle])}
      {...viewProps}
      ref={scrollViewRef}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}
    >
      {header}
      {items.length === 0 && placeholder}
      {items.slice(0, renderCount).map((item, index) => (
        <ListItem key={getKey(item, index)} item={item} index={index} renderItem={renderItem} />
      ))}
      {renderCount < items.length && (
        <ListSentinel
          key={renderCount}
          overscan={overscan}
          onApproach={() => setRequestedCount(renderCount + batchSize)}
        />
      )}
      {footer}
    </ScrollView>
  );
}
