import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A screen's root. It focuses the heading on arrival and, on Back, the control that led away.
 * The page's style sheet hides an inactive one.
 */
export function FocusScope(props: ViewProps) {
  const isFocused = useIsFocused();
  const rootRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useFocusEffect(
    useCallback(() => {
      const heading = rootRef.current?.querySelector('h1');
      heading?.setAttribute('tabindex', '-1');
      const target = lastFocusedRef.current?.isConnected ? lastFocusedRef.current : heading;
      target?.focus({ preventScroll: true });
    }, []),
  );

  return (
    <div
      ref={rootRef}
      data-screen={isFocused ? 'active' : 'inactive'}
      onFocus={({ target }) => (lastFocusedRef.current = target)}
      onBlur={({ relatedTarget }) => {
        // A screen that was left through the tab bar starts at its heading again.
        if (relatedTarget?.role === 'tab') lastFocusedRef.current = null;
      }}
    >
      <View {...props} />
    </div>
  );
}
