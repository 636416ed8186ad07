import type { Place } from '@fingerpost/domain/rules/geography';
import { useMemo } from 'react';
import { usePublicList } from '@/hooks/usePublicList';

/** Returns the council's records that have coordinates. They take the place of a geocoder. */
export function usePlaces(): (Place & { description: string })[] {
  const { data: carParks } = usePublicList('car-parks');
  const { data: businesses } = usePublicList('businesses');
  return useMemo(
    () => [
      ...(carParks ?? []).map(({ name, lat, lng }) => ({ name, lat, lng, description: 'Car park' })),
      ...(businesses ?? []).map(({ name, lat, lng, address }) => ({ name, lat, lng, description: address })),
    ],
    [carParks, businesses],
  );
}
