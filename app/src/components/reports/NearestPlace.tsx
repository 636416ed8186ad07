import type { Coordinates } from '@fingerpost/domain/records/common';
import { describePosition, sortByDistance } from '@fingerpost/domain/rules/geography';
import { capitalizeText } from '@fingerpost/domain/text';
import { useMemo } from 'react';
import { useVillage } from '@/hooks/useVillage';
import { IconText } from '../base/IconText';
import { usePlaces } from '../map/usePlaces';

/** Describes a position from the council's own records, so it reveals nothing that a reporter wrote. */
export function NearestPlace({ lat, lng }: Coordinates) {
  const { centre } = useVillage();
  const places = usePlaces();
  const nearestPlace = useMemo(() => sortByDistance(places, { lat, lng })[0], [places, lat, lng]);
  const text = describePosition({ lat, lng }, nearestPlace ?? { ...centre, name: 'the village centre' });
  return <IconText icon="map-marker-outline" text={capitalizeText(text)} />;
}
