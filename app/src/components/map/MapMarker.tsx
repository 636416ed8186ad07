import { useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker as NativeMarker } from 'react-native-maps';
import type { MapMarkerProps } from './mapTypes';
import { toCoordinates, toLatLng } from './nativeCoordinates';

export function MapMarker({
  position,
  accessibleName,
  contentKey,
  isSelected,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const [height, setHeight] = useState(0);
  const markerRef = useRef<NativeMarker>(null);
  const isAndroid = Platform.OS === 'android';

  // Android draws a marker as a bitmap, and redraws it by itself only after a layout change.
  useEffect(() => {
    if (isAndroid) markerRef.current?.redraw();
  }, [contentKey, isAndroid]);

  function handlePress(): void {
    if (isAndroid) markerRef.current?.hideCallout();
    onPress?.();
  }

  return (
    <Marker
      ref={markerRef}
      // Android ignores a marker's `accessibilityLabel`. A title names it, but also opens a callout on press.
      title={isAndroid ? accessibleName : undefined}
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={accessibleName}
      accessibilityState={{ selected: isSelected }}
      coordinate={toLatLng(position)}
      // Apple Maps centers a marker on its coordinate; Google Maps anchors its bottom edge there.
      centerOffset={{ x: 0, y: -height / 2 }}
      zIndex={isSelected ? 1 : 0}
      stopPropagation
      draggable={!!onDragEnd}
      onPress={handlePress}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinates(nativeEvent.coordinate))}
    >
      <View collapsable={false} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
      </View>
    </Marker>
  );
}
