import type { PublicListName, PublicRecords } from '@fingerpost/domain/lists/names';
import type { Business, Offer, PublicOffer } from '@fingerpost/domain/records/guide';
import { isBusinessVisible } from '@fingerpost/domain/rules/visibility';
import type { Executor } from '../../db/executor';
import { findListRecords, findOffersWithBusiness } from '../../db/queries/list-records';

export function toPublicOffers(offers: (Offer & { business: Business })[]): PublicOffer[] {
  return offers
    .filter(({ business }) => isBusinessVisible(business))
    .map(({ business, ...offer }) => ({
      ...offer,
      business_name: business.name,
      business_category: business.category,
      business_photo_url: business.photo_url,
    }));
}

/** Loads each list in its public shape, before the time-dependent visibility rules. */
export const PUBLIC_LIST_LOADERS: {
  [Name in PublicListName]: (executor: Executor) => Promise<PublicRecords[Name][]>;
} = {
  businesses: async (executor) => (await findListRecords(executor, 'businesses')).filter(isBusinessVisible),
  offers: async (executor) => toPublicOffers(await findOffersWithBusiness(executor)),
  'car-parks': async (executor) =>
    (await findListRecords(executor, 'car-parks')).map((carPark) => ({
      ...carPark,
      closed: carPark.closed || carPark.feed_closed,
    })),
  services: (executor) => findListRecords(executor, 'services'),
  events: (executor) => findListRecords(executor, 'events'),
  grounds: (executor) => findListRecords(executor, 'grounds'),
  'collection-dates': (executor) => findListRecords(executor, 'collection-dates'),
  contacts: (executor) => findListRecords(executor, 'contacts'),
  notices: (executor) => findListRecords(executor, 'notices'),
};
