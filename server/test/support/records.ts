export const VILLAGE_CENTRE = { lat: -33.815, lng: 151.17 };

const FAR_FUTURE = '2099-01-01T00:00:00Z';

/** The least that each staff list accepts. An offer also needs `business_id`. */
export const RECORD_DEFAULTS = {
  businesses: { name: 'Corner Bakery', category: 'Cafés', address: '1 Main Street', ...VILLAGE_CENTRE },
  services: { name: 'Community bus', category: 'Transport' },
  events: { title: 'Night market', starts_at: '2098-12-31T22:00:00Z', ends_at: FAR_FUTURE },
  offers: { title: 'Two for one', valid_from: '2020-01-01', valid_to: '2099-01-01' },
  'car-parks': { name: 'Plaza car park', capacity: 200, ...VILLAGE_CENTRE },
  grounds: { name: 'Top Oval' },
  'collection-dates': { date: '2027-03-20', slots: 10 },
  contacts: { label: 'Front desk', phone: '02 5550 0100' },
  notices: { title: 'Road closed', starts_at: '2020-01-01T00:00:00Z', ends_at: FAR_FUTURE },
  'reply-templates': { title: 'Thanks', body: 'Thank you for telling us.' },
};

export async function createRecord(staff, listName, values = {}) {
  const response = await staff
    .post(`/api/staff/${listName}`)
    .send({ ...RECORD_DEFAULTS[listName], ...values });
  if (response.status !== 201)
    throw new Error(`Creating in ${listName} returned ${response.status}: ${response.text}`);
  return response.body;
}
