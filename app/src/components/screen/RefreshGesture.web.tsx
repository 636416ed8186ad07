import { type TouchEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from 'react-native';

const TRIGGER_DISTANCE = 56;
const DRAG_RESISTANCE = 0.5;

/** react-native-web's `RefreshControl` has no gesture. The scroll view is passed in as `children`. */
export function RefreshGesture({ refreshing, onRefresh, tintColor, children }: RefreshControlProps) {
  const touchStartY = useRef<number | null>(null);
  const [pullDistance, setPullDistance] = useState(0);

  function handleTouchStart({ currentTarget, target, touches }: TouchEvent<HTMLElement>): void {
    const isScrolledToTop = currentTarget.lastElementChild?.scrollTop === 0;
    // React also bubbles events from dialogs, and a drag on a map pans it.
    const isOwnGesture = !(target as Element).closest('[role="dialog"], .leaflet-container');
    touchStartY.current = isScrolledToTop && isOwnGesture ? (touches[0]?.clientY ?? null) : null;
  }

  function handleTouchMove({ touches }: TouchEvent): void {
    if (touchStartY.current === null || !touches[0]) return;
    const distance = (touches[0].clientY - touchStartY.current) * DRAG_RESISTANCE;
    setPullDistance(Math.min(Math.max(distance, 0), TRIGGER_DISTANCE));
  }

  function handleTouchEnd(): void {
    if (pullDistance === TRIGGER_DISTANCE) onRefresh?.();
    setPullDistance(0);
  }

  const height = refreshing ? TRIGGER_DISTANCE : pullDistance;
  return (
    <div
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => setPullDistance(0)}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, minWidth: 0 }}
    >
      {height > 0 && (
        <View style={[styles.indicator, { height, opacity: height / TRIGGER_DISTANCE }]}>
          <ActivityIndicator aria-label="Refreshing" color={tintColor} />
        </View>
      )}
      {children}
    </div>
  );
}

const styles = StyleSheet.create({ indicator: { justifyContent: 'center', overflow: 'hidden' } });
