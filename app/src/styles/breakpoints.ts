import { useWindowDimensions } from 'react-native';
import { useFontScale } from './fontScale';

const BREAKPOINTS = { largeText: 270, compact: 380, phone: 680, desk: 900 };

export const CONTENT_WIDTHS = { narrow: 720, wide: 1160 };

export function useBreakpoints() {
  // Large text needs the same layout as a narrow window.
  const effectiveWidth = useWindowDimensions().width / Math.max(useFontScale(), 1);
  return {
    /** Only about two words fit on a line, so nothing can sit beside text. */
    isLargeText: effectiveWidth < BREAKPOINTS.largeText,
    isCompact: effectiveWidth < BREAKPOINTS.compact,
    isPhone: effectiveWidth < BREAKPOINTS.phone,
    isDesk: effectiveWidth >= BREAKPOINTS.desk,
  };
}
