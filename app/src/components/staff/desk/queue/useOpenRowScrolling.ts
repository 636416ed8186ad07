import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import type { ScreenListHandle } from '@/components/list/screenListTypes';

/** Centers the open report's row in the list when it opens out of view, as after Next or a press on its pin. */
export function useOpenRowScrolling(openRowRef: RefObject<View | null>, openReportId: string | undefined) {
  const viewportRef = useRef<View>(null);
  const listRef = useRef<ScreenListHandle>(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    openRowRef.current?.measureInWindow((_rowLeft, rowTop, _rowWidth, rowHeight) =>
      viewportRef.current?.measureInWindow((_left, top, _width, height) => {
        if (rowTop >= top && rowTop + rowHeight <= top + height) return;
        const offset = scrollOffset.current + rowTop - top - (height - rowHeight) / 2;
        listRef.current?.scrollToOffset({ offset, animated: false });
      }),
    );
  }, [openRowRef, openReportId]);

  function handleScroll(offset: number): void {
    scrollOffset.current = offset;
  }

  return { viewportRef, listRef, handleScroll };
}
