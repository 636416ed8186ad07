import { useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from './mapTypes';
import { toCoordinates, toLatLng } from './nativeCoordinates';

export function MapMarker({
  position,
  accessibleName,
  isSelected,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const [height, setHeight] = useState(0);
  return (
    <Marker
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
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinates(nativeEvent.coordinate))}
    >
      <View collapsable={false} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {children}
      </View>
    </Marker>
  );
}
