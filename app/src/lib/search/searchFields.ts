import type { PublicRecords } from '@fingerpost/domain/lists/names';
import type { SearchFields } from './invertedIndex';

export type SearchableListName =
  'businesses' | 'services' | 'events' | 'offers' | 'grounds' | 'car-parks' | 'contacts';

export const SEARCH_FIELDS: { [Name in SearchableListName]: SearchFields<PublicRecords[Name]> } = {
  businesses: {
    getTitle: (business) => business.name,
    getKeywords: (business) => business.category,
    getDetails: (business) => `${business.address} ${business.description}`,
  },
  services: {
    getTitle: (service) => service.name,
    getKeywords: (service) => service.category,
    getDetails: (service) => `${service.description} ${service.eligibility ?? ''}`,
  },
  events: {
    getTitle: (event) => event.title,
    getKeywords: (event) => event.venue,
    getDetails: (event) => event.description,
  },
  offers: {
    getTitle: (offer) => offer.title,
    getKeywords: (offer) => offer.business_name,
    getDetails: (offer) => offer.terms,
  },
  grounds: { getTitle: (ground) => ground.name, getDetails: (ground) => ground.note ?? '' },
  'car-parks': {
    getTitle: (carPark) => carPark.name,
    getDetails: (carPark) => `parking ${carPark.note ?? ''}`,
  },
  contacts: { getTitle: (contact) => contact.label, getDetails: () => 'council' },
};

export function isSearchableList(listName: string): listName is SearchableListName {
  return listName in SEARCH_FIELDS;
}
