import { useWindowDimensions } from 'react-native';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

// Typical heights, in points. The bars are the title, the search field, the filters and the tabs.
const BARS_HEIGHT = 280;
const KEYBOARD_HEIGHT = 300;

/** Estimates how many search results fit on the screen, so that a keystroke renders them in one frame. */
export function useVisibleResultCount(resultHeight: number): number {
  const windowHeight = useWindowDimensions().height;
  // Browsers report no keyboard, and shrink the window instead.
  const keyboardHeight = useIsKeyboardVisible() ? KEYBOARD_HEIGHT : 0;
  return Math.max(1, Math.ceil((windowHeight - keyboardHeight - BARS_HEIGHT) / resultHeight));
}
