import type { Business, PublicBusiness } from '../records/guide';
import { getStreetName, groupByStreet } from './street-address';
import { isBusinessVisible } from './visibility';

/** Returns the listed businesses with the next lower and next higher numbers in the same street. */
export function findAddressNeighbors(business: Business, businesses: Business[]): PublicBusiness[] {
  const streetName = getStreetName(business.address);
  const candidates = businesses.filter(
    (other) => isBusinessVisible(other) && getStreetName(other.address) === streetName,
  );
  const sorted = groupByStreet([...candidates, business]).flatMap((street) => street.bookings);
  const index = sorted.indexOf(business);
  return sorted.slice(Math.max(0, index - 1), index + 2).filter(isBusinessVisible);
}
