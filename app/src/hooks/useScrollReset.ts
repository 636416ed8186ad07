import { useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';

/** Returns the ref of a list that scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: unknown) {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
