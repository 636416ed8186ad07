import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/styles';

/** The scrolling `detail` of a `SplitView`. Key it by record, so that each opens at its top. */
export function DetailPane({ label, children }: { label: string; children: ReactNode }) {
  return (
    <ScrollView
      role="region"
      aria-label={label}
      tabIndex={0}
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// The margins undo the split view's padding, so that content scrolls to the list's edges and shadows are not clipped.
const styles = StyleSheet.create({
  pane: { marginVertical: -spacing.md, marginRight: -spacing.md },
  content: { paddingVertical: spacing.md, paddingRight: spacing.md },
});
