import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { FIXED_BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '../base/Text';

interface FixedBarProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's toolbar or footer. In a short window it scrolls instead of displacing the body. */
export function FixedBar({ contentStyle, children }: FixedBarProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={contentStyle}
    >
      <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 0, flexShrink: 0, maxHeight: '35%' } });
