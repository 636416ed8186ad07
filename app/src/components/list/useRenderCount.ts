import { useState } from 'react';

// `overscan` is in window heights.
const RENDER_MODES = {
  searching: { overscan: 0, batchSize: 1 },
  browsing: { overscan: 2, batchSize: 10 },
};

/** The number of leading items that a web list renders. A new search discards those that scrolling added. */
export function useRenderCount(minRenderCount: number, searchKey: unknown) {
  const [requestedCount, setRequestedCount] = useState(0);
  const [browsedSearchKey, setBrowsedSearchKey] = useState<unknown>();
  if (browsedSearchKey !== undefined && browsedSearchKey !== searchKey) {
    setBrowsedSearchKey(undefined);
    setRequestedCount(0);
  }

  const renderCount = Math.max(minRenderCount, requestedCount);
  const isSearching = searchKey !== browsedSearchKey;
  // A lower minimum must not remove items that the user may have scrolled to.
  if (!isSearching && renderCount > requestedCount) setRequestedCount(renderCount);
  const { overscan, batchSize } = isSearching ? RENDER_MODES.searching : RENDER_MODES.browsing;
  return {
    renderCount,
    overscan,
    renderNextBatch: () => setRequestedCount(renderCount + batchSize),
    startBrowsing: () => setBrowsedSearchKey(searchKey),
  };
}
