import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent, Polygon, type Region } from 'react-native-maps';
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
  const [reportedRegion, setReportedRegion] = useState<Region | null>(null);
  const region = reportedRegion ?? buildRegionForBounds(initialBounds);
  const colorScheme = isDark ? 'dark' : 'light';
  const mask = useMemo(
    () => buildBoundaryMask(village).map((rings) => rings.map((ring) => ring.map(toLatLng))),
    [village],
  );

  useImperativeHandle(cameraRef, () => ({
    fitBounds: (bounds) => mapRef.current?.animateToRegion(buildRegionForBounds(bounds)),
    setView: (center, zoom) => mapRef.current?.animateToRegion(buildRegionForZoom(center, zoom, size)),
  }));

  function handleRegionChange(nextRegion: Region): void {
    setReportedRegion(nextRegion);
    onChangeViewport(toViewport(nextRegion, size));
  }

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
      initialRegion={region}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={() => onChangeViewport(toViewport(region, size))}
      onRegionChangeComplete={handleRegionChange}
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
