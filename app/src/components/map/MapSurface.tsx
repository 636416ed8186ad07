import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, Polygon } from 'react-native-maps';
import { useVillage } from '@/hooks/useVillage';
import { useTheme } from '@/styles';
import { buildBoundaryMask } from './boundaryMask';
import type { MapSurfaceProps } from './mapTypes';
import {
  buildRegionForBounds,
  buildRegionForZoom,
  toCoordinates,
  toLatLng,
  toViewport,
} from './nativeCoordinates';

export function MapSurface({
  cameraRef,
  label,
  size,
  initialBounds,
  isInteractive,
  onChangeViewport,
  onPress,
  children,
}: MapSurfaceProps) {
  const village = useVillage();
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const initialRegion = buildRegionForBounds(initialBounds);
  const colorScheme = isDark ? 'dark' : 'light';
  const mask = useMemo(
    () => buildBoundaryMask(village).map((rings) => rings.map((ring) => ring.map(toLatLng))),
    [village],
  );

  useImperativeHandle(cameraRef, () => ({
    fitBounds: (bounds) => mapRef.current?.animateToRegion(buildRegionForBounds(bounds)),
    setView: (center, zoom) => mapRef.current?.animateToRegion(buildRegionForZoom(center, zoom, size)),
  }));

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinates(nativeEvent.coordinate));
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map.
      key={colorScheme}
      ref={mapRef}
      accessibilityLabel={label}
      userInterfaceStyle={colorScheme}
      initialRegion={initialRegion}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={() => onChangeViewport(toViewport(initialRegion, size))}
      onRegionChangeComplete={(region) => onChangeViewport(toViewport(region, size))}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {mask.map(([outerRing = [], ...holes], index) => (
        <Polygon
          key={index}
          coordinates={outerRing}
          holes={holes}
          fillColor={colors.scrim}
          strokeColor={colors.action}
          strokeWidth={2}
        />
      ))}
      {children}
    </MapView>
  );
}
