import 'leaflet/dist/leaflet.css';
import './map.css';
import { type FitBoundsOptions, latLngBounds } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, type WheelEvent } from 'react';
import { MapContainer, Polygon, TileLayer, useMapEvents } from 'react-leaflet';
import { useVillage } from '@/hooks/useVillage';
import { createStyles, radius, spacing, useTheme } from '@/styles';
import { Text } from '../base/Text';
import { buildBoundaryMask } from './boundaryMask';
import type { Bounds, MapSurfaceProps } from './mapTypes';
import { MAX_ZOOM, MIN_ZOOM } from './viewport';

// Markers extend upward from their position, and the controls are on the right.
const FIT_OPTIONS: FitBoundsOptions = { paddingTopLeft: [20, 50], paddingBottomRight: [50, 0], maxZoom: 17 };

function toLatLngBounds([west, south, east, north]: Bounds) {
  return latLngBounds([south, west], [north, east]);
}

function hasScrollingAncestor({ parentElement: parent }: Element): boolean {
  if (!parent) return false;
  const isScrolling =
    parent.scrollHeight > parent.clientHeight && getComputedStyle(parent).overflowY === 'auto';
  return isScrolling || hasScrollingAncestor(parent);
}

/** In a scrolling page the wheel scrolls. Ctrl with the wheel, which a trackpad pinch also sends, zooms. */
function releaseWheelToPage(event: WheelEvent): void {
  if (!event.ctrlKey && hasScrollingAncestor(event.currentTarget)) event.stopPropagation();
}

/** Connects the Leaflet map, which exists only inside `MapContainer`, to the surface's props. */
function MapBinding({ cameraRef, size, onChangeViewport, onPress }: MapSurfaceProps) {
  const map = useMapEvents({
    moveend: () => reportViewport(),
    click: ({ latlng }) => onPress?.({ lat: latlng.lat, lng: latlng.wrap().lng }),
  });

  function reportViewport(): void {
    const bounds = map.getBounds();
    onChangeViewport({
      bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      zoom: map.getZoom(),
    });
  }

  useImperativeHandle(cameraRef, () => ({
    fitBounds: (bounds) => void map.fitBounds(toLatLngBounds(bounds), FIT_OPTIONS),
    setView: ({ lat, lng }, zoom) => void map.setView([lat, lng], zoom),
  }));

  const handleResize = useEffectEvent(() => {
    map.invalidateSize();
    reportViewport();
  });
  useEffect(() => handleResize(), [size]);

  return null;
}

export function MapSurface(props: MapSurfaceProps) {
  const { label, initialBounds, isInteractive, children } = props;
  const styles = useStyles();
  const village = useVillage();
  const { colors } = useTheme();
  const mask = useMemo(() => buildBoundaryMask(village), [village]);
  return (
    <div
      role="group"
      aria-label={label}
      onWheelCapture={releaseWheelToPage}
      style={{ position: 'absolute', inset: 0, color: colors.text }}
    >
      <MapContainer
        className="village-map"
        bounds={toLatLngBounds(initialBounds)}
        boundsOptions={FIT_OPTIONS}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        zoomSnap={0.25}
        zoomControl={false}
        attributionControl={false}
        trackResize={false}
        // Leaflet drops view changes during this animation, and throws if the map is removed during it.
        zoomAnimation={false}
        dragging={isInteractive}
        keyboard={isInteractive}
        touchZoom={isInteractive}
        scrollWheelZoom={isInteractive}
        doubleClickZoom={isInteractive}
        boxZoom={false}
      >
        <MapBinding {...props} />
        {village.map_tile_url && <TileLayer url={village.map_tile_url} maxZoom={MAX_ZOOM} />}
        {mask.length > 0 && (
          <Polygon
            positions={mask}
            interactive={false}
            pathOptions={{ color: colors.action, weight: 2, fillColor: colors.scrim, fillOpacity: 0.5 }}
          />
        )}
        {children}
      </MapContainer>
      {!!village.map_attribution && (
        <Text variant="caption" maxFontSizeMultiplier={1} style={styles.attribution}>
          {village.map_attribution}
        </Text>
      )}
    </div>
  );
}

const useStyles = createStyles(({ colors }) => ({
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingLeft: spacing.sm,
    paddingRight: spacing.sm + spacing.xs,
    borderTopLeftRadius: radius.control,
    backgroundColor: colors.frostedSurface,
    fontSize: 11,
  },
}));
