import { Platform, type TextStyle } from 'react-native';
import { toScalableSize } from '../fontScale';
import { createStyleCache } from '../styleCache';

export const FONT_NAMES = {
  heading: 'Poppins-SemiBold',
  body: 'Inter-Regular',
  icons: 'FingerpostIcons',
} as const;

// Only browsers accept a font stack.
const FALLBACK_FONTS = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
const headingFont = { fontFamily: FONT_NAMES.heading + FALLBACK_FONTS };
const bodyFont = { fontFamily: FONT_NAMES.body + FALLBACK_FONTS };

export const typography = {
  hero: { ...headingFont, fontSize: 44, lineHeight: 54 },
  display: { ...headingFont, fontSize: 30, lineHeight: 40 },
  title: { ...headingFont, fontSize: 20, lineHeight: 28 },
  heading: { ...headingFont, fontSize: 18, lineHeight: 26 },
  subheading: { ...headingFont, fontSize: 16, lineHeight: 22 },
  label: { ...headingFont, fontSize: 14, lineHeight: 20 },
  smallLabel: { ...headingFont, fontSize: 12, lineHeight: 18 },
  tabLabel: { ...headingFont, fontSize: 11, lineHeight: 18 },
  eyebrow: { ...headingFont, fontSize: 11, lineHeight: 16, letterSpacing: 0.9, textTransform: 'uppercase' },
  body: { ...bodyFont, fontSize: 16, lineHeight: 24 },
  smallBody: { ...bodyFont, fontSize: 14, lineHeight: 20 },
  caption: { ...bodyFont, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text that is already large grows less, as in the platforms' own type scales. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  display: 1.3,
  title: 1.7,
  heading: 1.8,
};

/** The style of `variant`, with sizes that follow the user's text size up to `maxScale`. */
export const getTextStyle = createStyleCache((variant: TextVariant, maxScale?: number): TextStyle => {
  const { fontSize, lineHeight, ...font } = typography[variant];
  return {
    ...font,
    fontSize: toScalableSize(fontSize, maxScale),
    lineHeight: toScalableSize(lineHeight, maxScale),
  };
});
