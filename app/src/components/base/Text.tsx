import { createContext, type Ref, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  type ColorName,
  createStyleCache,
  getTextStyle,
  MAX_FONT_SCALES,
  type TextVariant,
  useColor,
} from '@/styles';

/** The default `maxFontSizeMultiplier`. Fixed bars set it, so that large text leaves room for the content. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export const FIXED_BAR_MAX_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2 | 3;
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', color, align, headingLevel, fill, style, ...props }: TextProps) {
  const textColor = useColor(
    color ?? (variant === 'caption' ? 'mutedText' : variant === 'eyebrow' ? 'accentText' : 'text'),
  );
  const maxScale = props.maxFontSizeMultiplier ?? use(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      maxFontSizeMultiplier={maxScale}
      style={[
        styles.text,
        getTextStyle(variant, maxScale),
        fill && styles.fill,
        getAppearanceStyle(textColor, align),
        style,
      ]}
    />
  );
}

const getAppearanceStyle = createStyleCache((color: string, textAlign: TextProps['align']) => ({
  color,
  textAlign,
}));

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  fill: { flex: 1 },
});
