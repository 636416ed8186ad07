import { useWindowDimensions } from 'react-native';

const BREAKPOINTS = { compact: 380, phone: 680, desk: 900 };

export const CONTENT_WIDTHS = { narrow: 720, wide: 1160 };

export function useBreakpoints() {
  const { width, fontScale } = useWindowDimensions();
  // Large text needs the same layout as a narrow window.
  const effectiveWidth = width / Math.max(fontScale, 1);
  return {
    isCompact: effectiveWidth < BREAKPOINTS.compact,
    isPhone: effectiveWidth < BREAKPOINTS.phone,
    isDesk: effectiveWidth >= BREAKPOINTS.desk,
  };
}
