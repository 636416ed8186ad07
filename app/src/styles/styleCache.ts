import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Returns `buildStyle` with each distinct result registered once. On the web a registered style becomes
 * CSS classes, while an inline one is converted and applied again for every element.
 */
export function createStyleCache<
  Values extends (string | number | undefined)[],
  Style extends TextStyle | ViewStyle,
>(buildStyle: (...values: Values) => Style): (...values: Values) => Style {
  const styles = new Map<string, Style>();
  return (...values) => {
    const key = values.join();
    const style = styles.get(key) ?? StyleSheet.create({ style: buildStyle(...values) }).style;
    styles.set(key, style);
    return style;
  };
}
