import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FlatList, type FlatListProps, Platform } from 'react-native';

const BROWSING_WINDOW_SIZE = 9;

/** The props of a `FlatList` whose data changes with each keystroke. A change of `resetKey` scrolls it to the top. */
export function useResultListProps<Item>(resetKey: unknown) {
  const ref = useRef<FlatList<Item>>(null);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const scrollToTop = useEffectEvent(() => {
    // Scrolling forces a layout on the web, even when the list is already at its top.
    if (isBrowsing) ref.current?.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => scrollToTop(), [resetKey]);

  const listProps = {
    // Until the user scrolls or tabs into the list only its visible rows exist, and index keys reuse them.
    windowSize: isBrowsing ? BROWSING_WINDOW_SIZE : 1,
    keyExtractor: (_item, index) => String(index),
    onScroll: ({ nativeEvent }) => setIsBrowsing(nativeEvent.contentOffset.y > 0),
    // react-native-web blurs the search field on any scroll, including the reset above.
    keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  } satisfies Partial<FlatListProps<Item>>;
  // Only browsers send this, after Tab. `onFocus` would also follow a tap on a row.
  return { ref, ...listProps, onKeyUp: () => setIsBrowsing(true) };
}
