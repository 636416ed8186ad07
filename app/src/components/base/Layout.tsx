import { Children, isValidElement, type Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { createStyleCache, spacing, type SpacingName, useBreakpoints } from '@/styles';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
  ref?: Ref<View>;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[fill && styles.fill, gapStyles[gap], getAlignmentStyle(align, justify), style]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

interface GridProps extends Pick<StackProps, 'gap' | 'fill' | 'children'> {
  columns: number;
}

/** Lays children out in equal columns, or in one at large text. A child with `flexGrow: 1` fills its row's height. */
export function Grid({ columns, gap = 'sm', fill, children }: GridProps) {
  const columnCount = useBreakpoints().isLargeText ? 1 : columns;
  const cellPadding = spacing[gap] / 2;
  return (
    <View
      style={[
        styles.row,
        styles.wrap,
        fill && styles.fill,
        { alignContent: 'stretch', margin: -cellPadding },
      ]}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          // Rounded down, since widths that sum to slightly over 100% wrap early.
          <View
            key={child.key}
            style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: cellPadding }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const getAlignmentStyle = createStyleCache(
  (alignItems: StackProps['align'], justifyContent: StackProps['justify']) => ({
    alignItems,
    justifyContent,
  }),
);

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
