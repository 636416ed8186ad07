import type { Coordinates } from '@fingerpost/domain/records/common';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useVillage } from '@/hooks/useVillage';
import type { MapCamera, MapProps, MapSize, Viewport } from './mapTypes';
import { getBounds, isInView } from './viewport';

const STREET_MARGIN_METERS = 60;
const VILLAGE_MARGIN_METERS = 400;

interface CameraOptions extends Pick<MapProps, 'pins' | 'centre'> {
  selectedPin: Coordinates | undefined;
  size: MapSize;
}

/** Frames `centre`, else the pins, else the village. It moves only when those change, never on a refresh. */
export function useMapCamera({ pins, centre, selectedPin, size }: CameraOptions) {
  const villageCenter = useVillage().centre;
  const cameraRef = useRef<MapCamera>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  const homeBounds = useMemo(() => {
    const points = centre ? [centre] : pins;
    return points.length > 0
      ? getBounds(points, STREET_MARGIN_METERS)
      : getBounds([villageCenter], VILLAGE_MARGIN_METERS);
  }, [centre, pins, villageCenter]);

  const [west, south, east, north] = homeBounds;
  useEffect(() => cameraRef.current?.fitBounds([west, south, east, north]), [west, south, east, north]);

  const revealSelectedPin = useEffectEvent(() => {
    if (selectedPin && viewport && !isInView(selectedPin, viewport.bounds, size)) {
      cameraRef.current?.setView(selectedPin, viewport.zoom);
    }
  });
  useEffect(() => revealSelectedPin(), [selectedPin?.lat, selectedPin?.lng]);

  /** In a street view it returns to the selected pin, which may have moved far from `centre`. */
  function resetView(): void {
    cameraRef.current?.fitBounds(
      centre && selectedPin ? getBounds([selectedPin], STREET_MARGIN_METERS) : homeBounds,
    );
  }

  return { cameraRef, homeBounds, viewport, setViewport, resetView };
}
