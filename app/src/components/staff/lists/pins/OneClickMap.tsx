import type { Coordinates } from '@fingerpost/domain/records/common';
import type { Business, PublicBusiness } from '@fingerpost/domain/records/guide';
import { findAddressNeighbors } from '@fingerpost/domain/rules/address-neighbors';
import { useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { type MapPin, VillageMap } from '@/components/map/VillageMap';

// The second click of a double click would otherwise pin the next business at the same position.
const DOUBLE_CLICK_MS = 500;

function toNeighborPin({ id, name, address, lat, lng }: PublicBusiness): MapPin {
  return {
    id,
    lat,
    lng,
    name: `${name}, ${address}`,
    label: /\d[\w/-]*/.exec(address)?.[0],
    tone: 'neutral',
  };
}

interface OneClickMapProps {
  business: Business;
  businesses: Business[];
  onPlace(position: Coordinates): void;
}

/** Frames the business's neighbors, labeled with their street numbers. */
export function OneClickMap({ business, businesses, onPlace }: OneClickMapProps) {
  const lastPressMs = useRef(0);
  const pins = useMemo(
    () => findAddressNeighbors(business, businesses).map(toNeighborPin),
    [business, businesses],
  );

  function handlePress({ lat, lng }: Coordinates): void {
    if (Date.now() - lastPressMs.current < DOUBLE_CLICK_MS) return;
    lastPressMs.current = Date.now();
    onPlace({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });
  }

  return (
    <VillageMap label="Map for placing the pin" pins={pins} onPressMap={handlePress} style={styles.map} />
  );
}

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 260 } });
