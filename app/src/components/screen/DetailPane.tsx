import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { moveFocusTo } from '@/device/focus';
import { saveFocus } from '@/device/focusRestoration';
import { radius, spacing } from '@/styles';
import { SCROLL_KEYBOARD_PROPS } from '../base/keyboardProps';

interface DetailPaneProps {
  label: string;
  /** Set when the user opened the record, who would otherwise have to tab through the whole list to reach it. */
  shouldTakeFocus: boolean;
  children: ReactNode;
}

/** The scrolling `detail` of a `SplitView`. Key it by record, so that each opens at its top. */
export function DetailPane({ label, shouldTakeFocus, children }: DetailPaneProps) {
  const regionRef = useRef<View>(null);
  useEffect(() => {
    if (!shouldTakeFocus || !regionRef.current) return;
    const restoreFocus = saveFocus();
    moveFocusTo(regionRef.current);
    return restoreFocus;
  }, [shouldTakeFocus]);

  return (
    <ScrollView style={styles.pane}>
      <View ref={regionRef} role="region" aria-label={label} {...SCROLL_KEYBOARD_PROPS} style={styles.region}>
        {children}
      </View>
    </ScrollView>
  );
}

// The split view's padding moves inside the scroll view, so that content scrolls to the same edges as the list.
const styles = StyleSheet.create({
  pane: { margin: -spacing.md, marginLeft: -spacing.xs },
  region: { padding: spacing.md, paddingLeft: spacing.xs, borderRadius: radius.card },
});
