import type { Coordinates } from '@fingerpost/domain/records/common';
import type { LatLng, Region } from 'react-native-maps';
import type { Bounds, MapSize, Viewport } from './mapTypes';
import { getCenter, getLongitudeDegreesPerPixel } from './viewport';

// Leaves room at the edges for the markers and the controls.
const REGION_PADDING_FACTOR = 1.5;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function buildRegionForBounds(bounds: Bounds): Region {
  const [west, south, east, north] = bounds;
  return {
    ...toLatLng(getCenter(bounds)),
    latitudeDelta: (north - south) * REGION_PADDING_FACTOR,
    longitudeDelta: (east - west) * REGION_PADDING_FACTOR,
  };
}

/** Apple Maps has no zoom levels, so a zoom level is expressed as a region. */
export function buildRegionForZoom(center: Coordinates, zoom: number, size: MapSize): Region {
  const degreesPerPixel = getLongitudeDegreesPerPixel(zoom);
  return {
    ...toLatLng(center),
    latitudeDelta: degreesPerPixel * size.height * Math.cos((center.lat * Math.PI) / 180),
    longitudeDelta: degreesPerPixel * size.width,
  };
}

/** A map widens `region` along one axis to match its own aspect ratio. */
export function toViewport(region: Region, size: MapSize): Viewport {
  const { lat, lng } = toCoordinates(region);
  const widestRegion = buildRegionForZoom({ lat, lng }, 0, size);
  const zoom = Math.log2(
    Math.min(
      widestRegion.latitudeDelta / region.latitudeDelta,
      widestRegion.longitudeDelta / region.longitudeDelta,
    ),
  );
  const { latitudeDelta, longitudeDelta } = buildRegionForZoom({ lat, lng }, zoom, size);
  return {
    bounds: [
      lng - longitudeDelta / 2,
      lat - latitudeDelta / 2,
      lng + longitudeDelta / 2,
      lat + latitudeDelta / 2,
    ],
    zoom,
  };
}
