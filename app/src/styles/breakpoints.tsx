import { createContext, type ReactNode, use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from './fontScale';

const BREAKPOINTS = { largeText: 270, compact: 380, phone: 680, desk: 900 };

export const CONTENT_WIDTHS = { narrow: 720, wide: 1160 };

const BreakpointsContext = createContext({
  /** Only about two words fit on a line, so nothing can sit beside text. */
  isLargeText: false,
  isCompact: false,
  isPhone: true,
  isDesk: false,
});

/** Watches the window for every component, so that a resize re-renders them only at a breakpoint. */
export function BreakpointsProvider({ children }: { children: ReactNode }) {
  // Large text needs the same layout as a narrow window.
  const effectiveWidth = useWindowDimensions().width / Math.max(useFontScale(), 1);
  const isLargeText = effectiveWidth < BREAKPOINTS.largeText;
  const isCompact = effectiveWidth < BREAKPOINTS.compact;
  const isPhone = effectiveWidth < BREAKPOINTS.phone;
  const isDesk = effectiveWidth >= BREAKPOINTS.desk;
  const breakpoints = useMemo(
    () => ({ isLargeText, isCompact, isPhone, isDesk }),
    [isLargeText, isCompact, isPhone, isDesk],
  );
  return <BreakpointsContext value={breakpoints}>{children}</BreakpointsContext>;
}

export function useBreakpoints() {
  return use(BreakpointsContext);
}
