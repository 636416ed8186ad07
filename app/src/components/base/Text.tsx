import type { Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, type TextVariant, typography, useColor } from '@/styles';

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
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        styles.text,
        styles[variant],
        fill && styles.fill,
        { color: textColor, textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  fill: { flex: 1 },
});
