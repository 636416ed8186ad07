import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_WIDTHS, spacing, useBreakpoints } from '@/styles';

interface SplitViewProps {
  /** A `ScreenList` or `StickySectionList`. */
  list: ReactNode;
  /** Rendered beside the list at desk width only. */
  detail: ReactNode;
  listWidth?: number;
}

/** The body of a non-scrollable, wide `Screen`. */
export function SplitView({ list, detail, listWidth = 440 }: SplitViewProps) {
  const { isDesk } = useBreakpoints();
  return (
    <View style={styles.container}>
      <View style={isDesk ? { width: listWidth, maxWidth: '50%' } : styles.fill}>{list}</View>
      {isDesk && <View style={[styles.fill, styles.detail]}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.wide + 2 * spacing.md,
    alignSelf: 'center',
  },
  fill: { flex: 1 },
  detail: { paddingVertical: spacing.md, paddingRight: spacing.md },
});
