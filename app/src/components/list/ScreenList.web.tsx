import { memo, useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { spacing } from '@/styles';
import { createSlots } from '../base/createSlots';
import { getScrollProps } from '../screen/Screen';
import { ListSentinel } from './ListSentinel';
import type { ScreenListProps } from './screenListTypes';
import { useRenderCount } from './useRenderCount';

const { SlotProvider, Slot } = createSlots<'content'>();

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
  queries,
  header,
  footer,
  placeholder,
  minRenderCount = 10,
  searchKey,
  onScroll,
  style,
  contentStyle,
  testID,
  ref,
}: ScreenListProps<Item>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const { renderCount, overscan, renderNextBatch, startBrowsing } = useRenderCount(minRenderCount, searchKey);
  const scrollProps = useMemo(
    () => getScrollProps(queries ?? [], width, [{ gap: spacing[gap] }, contentStyle]),
    [queries, width, gap, contentStyle],
  );

  useImperativeHandle(ref, () => ({
    scrollToOffset: ({ offset, animated }) => scrollViewRef.current?.scrollTo({ y: offset, animated }),
  }));
  useLayoutEffect(() => {
    // Scrolling forces a layout, even when the list is already at its top.
    if (scrollOffset.current > 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [searchKey]);

  const handleScroll = useLatestCallback((offset: number) => {
    scrollOffset.current = offset;
    if (offset > 0) startBrowsing();
    onScroll?.(offset);
  });

  const content = (
    <>
      {header}
      {items.length === 0 && placeholder}
      {items.slice(0, renderCount).map((item, index) => (
        <ListItem key={getKey(item, index)} item={item} index={index} renderItem={renderItem} />
      ))}
      {renderCount < items.length && (
        <ListSentinel key={renderCount} overscan={overscan} gap={spacing[gap]} onApproach={renderNextBatch} />
      )}
      {footer}
    </>
  );

  return (
    <SlotProvider value={{ content }}>
      <ScrollView
        {...scrollProps}
        ref={scrollViewRef}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        scrollEventThrottle={50}
        style={style}
        testID={testID}
      >
        <Slot name="content" />
      </ScrollView>
    </SlotProvider>
  );
}
