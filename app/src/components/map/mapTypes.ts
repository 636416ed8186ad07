import type { Coordinates } from '@fingerpost/domain/records/common';
import type { ReactNode, Ref } from 'react';
import type { Tone } from '@/styles';
import type { IconName } from '../base/Icon';

export interface MapPin extends Coordinates {
  id: string;
  name: string;
  /** Short text inside the pin, such as a count. */
  label?: string;
  tone?: Tone;
  icon?: IconName;
}

export interface MapProps {
  /** The map's accessible name. */
  label: string;
  pins: readonly MapPin[];
  /** This pin is never clustered, and is kept in view. */
  selectedPinId?: string | null;
  onSelectPin?(id: string): void;
  onPressMap?(coordinates: Coordinates): void;
  /** Makes the selected pin draggable. */
  onDragPin?(coordinates: Coordinates): void;
  /** Shows the streets around this point. Without it the map fits its pins. */
  centre?: Coordinates;
  isInteractive?: boolean;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export interface Viewport {
  bounds: Bounds;
  /** The zoom level of 256-pixel web map tiles. */
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapCamera {
  fitBounds(bounds: Bounds): void;
  setView(center: Coordinates, zoom: number): void;
}

/** Implemented by react-native-maps on phones and by Leaflet on the web. */
export interface MapSurfaceProps {
  cameraRef: Ref<MapCamera>;
  label: string;
  size: MapSize;
  initialBounds: Bounds;
  isInteractive: boolean;
  onChangeViewport(viewport: Viewport): void;
  onPress?(coordinates: Coordinates): void;
  children: ReactNode;
}

/** Places the bottom center of `children` at `position`. */
export interface MapMarkerProps {
  position: Coordinates;
  accessibleName: string;
  /** Must change whenever the appearance of `children` does. */
  contentKey: string;
  isSelected?: boolean;
  onPress?(): void;
  onDragEnd?(coordinates: Coordinates): void;
  children: ReactNode;
}
