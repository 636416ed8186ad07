import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, NativeScrollEvent, View } from 'react-native';

/** Centers the open report's row in the list when it opens out of view, as after Next or a press on its pin. */
export function useOpenRowScrolling(openRowRef: RefObject<View | null>, openReportId: string | undefined) {
  const viewportRef = useRef<View>(null);
  const listRef = useRef<FlatList<DeskReport>>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    // `scrollToIndex` uses cached offsets, which the web does not update when an earlier row leaves the list.
    openRowRef.current?.measureInWindow((_rowLeft, rowTop, _rowWidth, rowHeight) =>
      viewportRef.current?.measureInWindow((_left, top, _width, height) => {
        if (rowTop >= top && rowTop + rowHeight <= top + height) return;
        const offset = scrollOffset.current + rowTop - top - (height - rowHeight) / 2;
        listRef.current?.scrollToOffset({ offset, animated: false });
      }),
    );
  }, [openRowRef, openReportId]);

  function handleScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }): void {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  return { viewportRef, listRef, handleScroll };
}
