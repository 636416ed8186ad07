import { useSyncExternalStore } from 'react';

const DEFAULT_ROOT_FONT_SIZE = 16;

function measureFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

// Cached, since measuring forces a style recalculation.
let fontScale = measureFontScale();
addEventListener('resize', () => (fontScale = measureFontScale()));

function subscribeToResize(listener: () => void): () => void {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

/** The browser's font size setting, which react-native-web always reports as 1. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToResize, () => fontScale);
}

/** A CSS length that follows the browser's font size. react-native-web accepts it in place of a number. */
export function toScalableSize(size: number, maxScale?: number): string {
  const length = `${size / DEFAULT_ROOT_FONT_SIZE}rem`;
  return maxScale ? `min(${length}, ${size * maxScale}px)` : length;
}
