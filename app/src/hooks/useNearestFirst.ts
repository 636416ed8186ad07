import type { Coordinates } from '@fingerpost/domain/records/common';
import { formatDistance, getDistanceMeters, sortByDistance } from '@fingerpost/domain/rules/geography';
import { useMemo, useState } from 'react';
import { showToast } from '@/lib/toasts';
import { useCurrentLocation } from './useCurrentLocation';

/** Sorts `items` by distance once `toggle` is called. The position never leaves the device. */
export function useNearestFirst<Item extends Coordinates>(items: Item[]) {
  const [origin, setOrigin] = useState<Coordinates | null>(null);
  const { isLocating, requestLocation, cancelRequest } = useCurrentLocation({
    onFound: setOrigin,
    onProblem: ({ message, action }) => showToast(message, 'info', action),
  });
  const sortedItems = useMemo(() => (origin ? sortByDistance(items, origin) : items), [items, origin]);

  function toggle(): void {
    if (isLocating) cancelRequest();
    else if (origin) setOrigin(null);
    else requestLocation();
  }

  /** Returns "350 m away", or undefined while the order is off. */
  function getDistanceLabel(item: Coordinates): string | undefined {
    return origin ? `${formatDistance(getDistanceMeters(origin, item))} away` : undefined;
  }

  return { items: sortedItems, isEnabled: origin !== null, isLocating, toggle, getDistanceLabel };
}
