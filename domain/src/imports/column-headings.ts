import type { ImportListName } from '../records/imports';
import { WEEKDAY_PATTERNS } from './weekly-hours-text';

/**
 * By field key, the parts that a field is assembled from, in order. A part takes one column. It lists regular
 * expressions, best first and separated by spaces, for a heading reduced to lower-case letters and digits.
 */
type HeadingPatterns = Record<string, string[]>;

const SHARED_PATTERNS = {
  id: ['id'],
  description: ['description (business|service|event|short|long|full)description details about summary'],
};

const LISTING_PATTERNS = {
  ...SHARED_PATTERNS,
  name: [
    'trading(name|as) (business|service)name name business service title (company|organi[sz]ation)(name)? ' +
      '(?!contact|first|last|sur|full|owner|user|file|street|suburb|ward|area|category).+name',
  ],
  category: ['category (business|service)(category|type) categories categoryname type industry sector'],
  phone: ['(business|contact)?(tele)?phone(number|no)? tel ph contact(number|no) mobile(number|phone)?'],
  hours: ['(opening|open|trading|business|operating)?(hours|times)'],
};

export const HEADING_PATTERNS: Record<ImportListName, HeadingPatterns> = {
  businesses: {
    ...LISTING_PATTERNS,
    address: [
      '(street|business|full|physical|site)?address(line)?1? street location',
      '(street)?address(line)?2',
      'suburb town city',
      'state',
      'post(al)?code zip(code)?',
    ],
    lat: ['lat(t?itude)?'],
    lng: ['longt?itude lng long?'],
    website: ['web(site|page)?(address|url)? url homepage'],
    photo_url: ['picture photourl'],
    weekly_hours: [
      'weeklyhours',
      ...WEEKDAY_PATTERNS.map(
        (weekday) => `(opening|trading)?(hours)?(${weekday})(opening|trading)?(hours)?`,
      ),
    ],
    active: ['(is)?active published visible'],
  },
  services: {
    ...LISTING_PATTERNS,
    eligibility: ['eligibility(criteria)? eligible whocanuseit'],
    email: ['(contact)?email(address)?'],
  },
  events: {
    title: ['(event)?title (event)?name event subject summary'],
    ...SHARED_PATTERNS,
    all_day: ['(is)?allday(event)?'],
    starts_at: [
      '(event)?startdate (event)?date',
      '(event)?starts?(at|datetime)? begins from when datetime',
      '(event)?starttime times?',
    ],
    ends_at: [
      '(event)?(end|finish)date',
      '(event)?ends?(at|datetime)? finish(es)? to until',
      '(event)?(end|finish)time',
    ],
    venue: ['(event)?venue(name)? location where place address'],
    image_url: ['picture imageurl'],
    published: ['(is)?published visible active'],
  },
};
