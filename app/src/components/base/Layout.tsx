import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '@/styles';

export interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[
        fill && styles.fill,
        { rowGap: spacing[gap], columnGap: spacing[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack gap="sm" align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** Lays children out in equal columns. A child with `flexGrow: 1` fills its row's height. */
export function Grid({
  columns,
  gap = 'sm',
  children,
}: {
  columns: number;
  gap?: SpacingName;
  children: ReactNode;
}) {
  const cellPadding = spacing[gap] / 2;
  return (
    <View style={[styles.row, styles.wrap, { margin: -cellPadding }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          // Rounded down, since widths that sum to slightly over 100% wrap early.
          <View
            key={child.key}
            style={{ width: `${Math.floor(10_000 / columns) / 100}%`, padding: cellPadding }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
