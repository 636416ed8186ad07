import { divIcon, type LeafletEventHandlerFnMap, type Marker as LeafletMarker } from 'leaflet';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker, useMap } from 'react-leaflet';
import type { MapMarkerProps } from './mapTypes';

/** React renders the content into Leaflet's element, so no name is ever parsed as HTML. */
export function MapMarker({
  position: { lat, lng },
  accessibleName,
  isSelected = false,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const map = useMap();
  const [content] = useState(() => document.createElement('div'));
  const [icon] = useState(() =>
    divIcon({ html: content, className: 'village-map-marker', iconSize: undefined }),
  );
  // react-leaflet moves the marker whenever this object changes, which would interrupt a drag.
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const isButton = !!onPress;

  useEffect(() => {
    const element = content.parentElement;
    element?.setAttribute('role', isButton ? 'button' : 'img');
    element?.setAttribute('aria-label', accessibleName);
    element?.setAttribute('title', accessibleName);
    element?.setAttribute('aria-current', String(isSelected));
  }, [content, accessibleName, isButton, isSelected]);

  // An expanded cluster is removed while it has the keyboard focus.
  useLayoutEffect(
    () => () => {
      if (content.parentElement === document.activeElement) map.getContainer().focus({ preventScroll: true });
    },
    [content, map],
  );

  const eventHandlers: LeafletEventHandlerFnMap = {
    click: () => onPress?.(),
    keydown({ originalEvent }) {
      if (originalEvent.key !== 'Enter' && originalEvent.key !== ' ') return;
      originalEvent.preventDefault();
      onPress?.();
    },
    dragend({ target }) {
      const droppedAt = (target as LeafletMarker).getLatLng().wrap();
      onDragEnd?.({ lat: droppedAt.lat, lng: droppedAt.lng });
    },
  };

  return (
    <Marker
      position={position}
      icon={icon}
      interactive={isButton || !!onDragEnd}
      keyboard={isButton}
      draggable={!!onDragEnd}
      zIndexOffset={isSelected ? 1000 : 0}
      eventHandlers={eventHandlers}
    >
      {createPortal(children, content)}
    </Marker>
  );
}
