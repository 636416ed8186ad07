interface ListSentinelProps {
  /** How early `onApproach` is called, in window heights before the sentinel would be visible. */
  overscan: number;
  /** The list's gap between items, in pixels. */
  gap: number;
  onApproach(): void;
}

/**
 * Web only. Follows the rendered items while more remain, and is tall enough for a fling to continue into.
 * It calls `onApproach` once, so give it a new `key` after each batch.
 */
export function ListSentinel({ overscan, gap, onApproach }: ListSentinelProps) {
  function observeSentinel(sentinel: HTMLDivElement) {
    const observer = new IntersectionObserver(
      (entries) => entries.some((entry) => entry.isIntersecting) && onApproach(),
    );
    observer.observe(sentinel);
    return () => observer.disconnect();
  }
  return (
    <div
      ref={observeSentinel}
      style={{
        // It touches the last item, so that a wholly visible item is never the last one.
        marginTop: `calc(${-100 * overscan}vh - ${gap}px)`,
        height: `${100 * (overscan + 1)}vh`,
        overflowAnchor: 'none',
        pointerEvents: 'none',
      }}
    />
  );
}
