import { ClusterMarker } from './ClusterMarker';
import { findVisibleMarkers, hasRoomForName, type PinCluster, type PinIndex } from './clusters';
import type { MapPin, MapProps, Viewport } from './mapTypes';
import { PinMarker } from './PinMarker';

interface VisibleMarkersProps extends Pick<MapProps, 'onSelectPin' | 'onDragPin'> {
  /** Every pin except `selectedPin`. */
  index: PinIndex;
  selectedPin: MapPin | undefined;
  viewport: Viewport;
  onPressCluster?(cluster: PinCluster): void;
}

export function VisibleMarkers({
  index,
  selectedPin,
  viewport,
  onPressCluster,
  onSelectPin,
  onDragPin,
}: VisibleMarkersProps) {
  const markers = [...findVisibleMarkers(index, viewport), ...(selectedPin ? [selectedPin] : [])];
  return markers.map((marker) =>
    'clusterId' in marker ? (
      <ClusterMarker
        key={`${marker.lat},${marker.lng}`}
        cluster={marker}
        onPress={onPressCluster && (() => onPressCluster(marker))}
      />
    ) : (
      <PinMarker
        key={marker.id}
        pin={marker}
        isSelected={marker === selectedPin}
        isNameShown={
          !!onSelectPin && (marker === selectedPin || hasRoomForName(marker, markers, viewport.zoom))
        }
        onPress={onSelectPin && (() => onSelectPin(marker.id))}
        onDragEnd={marker === selectedPin ? onDragPin : undefined}
      />
    ),
  );
}
