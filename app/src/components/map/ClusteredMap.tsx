import { useMemo, useState } from 'react';
import { OptionDialog } from '../form/OptionDialog';
import { buildPinIndex, listClusterPins, type PinCluster } from './clusters';
import { MapControls } from './MapControls';
import { MapSurface } from './MapSurface';
import type { MapPin, MapProps, MapSize } from './mapTypes';
import { useMapCamera } from './useMapCamera';
import { getCenter, MAX_ZOOM } from './viewport';
import { VisibleMarkers } from './VisibleMarkers';

export function ClusteredMap({
  label,
  pins,
  selectedPinId,
  onSelectPin,
  onPressMap,
  onDragPin,
  centre,
  isInteractive = true,
  size,
}: MapProps & { size: MapSize }) {
  const selectedPin = pins.find((pin) => pin.id === selectedPinId);
  const index = useMemo(
    () => buildPinIndex(pins.filter((pin) => pin.id !== selectedPinId)),
    [pins, selectedPinId],
  );
  const { cameraRef, homeBounds, viewport, setViewport, resetView } = useMapCamera({
    pins,
    centre,
    selectedPin,
    size,
  });
  // Pins in one building never separate, so their cluster opens a list.
  const [coincidentPins, setCoincidentPins] = useState<MapPin[] | null>(null);

  function expandCluster(cluster: PinCluster): void {
    const zoom = index.getClusterExpansionZoom(cluster.clusterId);
    if (zoom > MAX_ZOOM) setCoincidentPins(listClusterPins(index, cluster));
    else cameraRef.current?.setView(cluster, zoom);
  }

  return (
    <>
      <MapSurface
        cameraRef={cameraRef}
        label={label}
        size={size}
        initialBounds={homeBounds}
        isInteractive={isInteractive}
        onChangeViewport={setViewport}
        onPress={onPressMap}
      >
        {viewport && (
          <VisibleMarkers
            index={index}
            selectedPin={selectedPin}
            viewport={viewport}
            onPressCluster={isInteractive ? expandCluster : undefined}
            onSelectPin={onSelectPin}
            onDragPin={onDragPin}
          />
        )}
      </MapSurface>
      {isInteractive && viewport && (
        <MapControls
          zoom={viewport.zoom}
          onChangeZoom={(zoom) => cameraRef.current?.setView(getCenter(viewport.bounds), zoom)}
          onReset={resetView}
        />
      )}
      {coincidentPins && onSelectPin && (
        <OptionDialog
          title="At this spot"
          options={coincidentPins.map((pin) => ({ value: pin.id, label: pin.name, description: pin.label }))}
          onSelect={onSelectPin}
          onClose={() => setCoincidentPins(null)}
        />
      )}
    </>
  );
}
