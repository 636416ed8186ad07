export { BreakpointsProvider, CONTENT_WIDTHS, useBreakpoints } from './breakpoints';
export { useFontScale } from './fontScale';
export { createStyleCache } from './styleCache';
export {
  type ColorName,
  createStyles,
  darkTheme,
  lightTheme,
  type Theme,
  ThemeContext,
  useColor,
  useTheme,
  useTintStyles,
} from './theme';
export type { Tone } from './tokens/colors';
export { radius } from './tokens/radius';
export { MIN_TARGET_SIZE, spacing, type SpacingName } from './tokens/spacing';
export { FONT_NAMES, getTextStyle, MAX_FONT_SCALES, type TextVariant, typography } from './tokens/typography';
