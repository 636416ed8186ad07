import type { WeeklyHours } from '@fingerpost/domain/records/guide';
import { normalizeText } from '@fingerpost/domain/text';
import { locateAddress, type StreetName } from './geography';

type BusinessRow = [name: string, streetNumber: number, street: StreetName, description: string];

const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [...WEEKDAYS, 6, 7];

function buildHours(...shifts: [weekdays: number[], opens: string, closes: string][]): WeeklyHours {
  const periods = shifts.flatMap(([weekdays, opens, closes]) =>
    weekdays.map((weekday) => ({ weekday, opens, closes })),
  );
  return { periods, closed_dates: [] };
}

const SHOP_HOURS = buildHours([WEEKDAYS, '09:00', '17:30'], [[6], '09:00', '14:00']);

const CATEGORIES: { category: string; hours: WeeklyHours | string; rows: BusinessRow[] }[] = [
  {
    category: 'Cafés',
    hours: buildHours([EVERY_DAY, '06:30', '15:00']),
    rows: [
      [
        'Joe’s Café',
        58,
        'Wattle Street',
        'Coffee roasted out the back, ricotta hotcakes and the sunniest tables on the plaza. Dogs are welcome outside.',
      ],
      [
        'Anchor Espresso',
        108,
        'Ferry Road',
        'A hole in the wall by the wharf, quick enough for the 7:40 ferry.',
      ],
      [
        'Crumb & Crust',
        63,
        'Wattle Street',
        'Sourdough, pies and vanilla slice, baked from four each morning.',
      ],
      ['The Boatshed Kiosk', 96, 'Cove Parade', 'Toasties and milkshakes on a deck over the water.'],
      ['Little Lorikeet', 47, 'Banksia Avenue', 'Vegetarian breakfasts in a garden with a sandpit.'],
      ['Tea on Church', 66, 'Church Street', 'Forty loose-leaf teas and scones worth the walk up the hill.'],
      ['Gelato Marina', 101, 'Ferry Road', 'Churned daily. Try the macadamia and wattleseed.'],
      ['Patisserie Céleste', 69, 'Market Lane', 'Croissants, tarts and celebration cakes to order.'],
    ],
  },
  {
    category: 'Restaurants',
    hours: buildHours([[3, 4, 5, 6, 7], '12:00', '14:30'], [[2, 3, 4, 5, 6, 7], '17:30', '22:00']),
    rows: [
      ['Basil & Lime', 50, 'Wattle Street', 'Northern Thai cooking from the Saetang family. BYO wine.'],
      ['Nonna Rosa’s', 71, 'Wattle Street', 'Wood-fired pizza and pasta rolled in the front window.'],
      ['The Salty Gull', 112, 'Ferry Road', 'Fish and chips, grilled or battered, to eat on the seawall.'],
      ['Golden Lantern', 60, 'Market Lane', 'Cantonese classics, with yum cha trolleys on weekends.'],
      ['Saffron House', 43, 'Wattle Street', 'Dosas, thalis and slow curries from Kerala.'],
      ['Kintsugi', 62, 'Ferry Road', 'A twelve-seat sushi counter. Book ahead.'],
      ['Cedar Grill', 78, 'Market Lane', 'Charcoal chicken, falafel and plenty of garlic sauce.'],
      ['Phở Bến', 53, 'Market Lane', 'Noodle soups and crackling pork rolls.'],
    ],
  },
  {
    category: 'Pubs and bars',
    hours: buildHours([[1, 2, 3, 4, 7], '11:00', '23:00'], [[5, 6], '11:00', '02:00']),
    rows: [
      [
        'The Ferryman’s Arms',
        104,
        'Ferry Road',
        'The village pub since 1911, with a beer garden and Tuesday trivia.',
      ],
      ['Low Tide Wine Bar', 88, 'Cove Parade', 'Small producers by the glass, and oysters at sunset.'],
      ['Quarry Brewing', 84, 'Quarry Road', 'Eight taps, brewed on site. Food trucks on Fridays.'],
    ],
  },
  {
    category: 'Groceries',
    hours: buildHours([EVERY_DAY, '07:00', '19:00']),
    rows: [
      [
        'Cove Fresh',
        66,
        'Wattle Street',
        'Fruit and vegetables from the markets each morning. Free local delivery.',
      ],
      ['Barlow’s Butchery', 55, 'Wattle Street', 'Free-range meat and prize-winning sausages.'],
      ['The Olive Branch Deli', 64, 'Market Lane', 'Cheese, smallgoods and picnic hampers.'],
      ['Village Pantry', 52, 'Ferry Road', 'An independent supermarket with everything you forgot.'],
      ['Scoop Wholefoods', 72, 'Banksia Avenue', 'Bring your own jars and pay by weight.'],
      ['Hook & Line Seafood', 97, 'Ferry Road', 'The day’s catch, filleted while you wait.'],
    ],
  },
  {
    category: 'Shops',
    hours: SHOP_HOURS,
    rows: [
      [
        'Cove Books',
        61,
        'Wattle Street',
        'New and second-hand books, a children’s loft and a monthly book club.',
      ],
      ['Banksia Blooms', 56, 'Banksia Avenue', 'Native and seasonal flowers, delivered the same day.'],
      ['Driftwood Home', 74, 'Wattle Street', 'Linen, ceramics and gifts from local makers.'],
      ['Tin Robot Toys', 49, 'Wattle Street', 'Puzzles, kites and free gift wrapping.'],
      ['Second Wind Op Shop', 45, 'Market Lane', 'Good used clothes. Proceeds fund the community bus.'],
      ['Spoke & Chain', 38, 'Ferry Road', 'Bikes, e-bikes and next-day servicing.'],
      ['Plaza News and Post', 72, 'Ferry Road', 'Papers, parcels, passport photos and travel cards.'],
      ['Saltbush Clothing', 77, 'Wattle Street', 'Easy Australian-made clothes in sizes 6 to 24.'],
      ['B-Side Records', 73, 'Market Lane', 'Vinyl bought and sold. Turntables repaired.'],
      ['The Wool Room', 57, 'Church Street', 'Yarn, fabric and a Thursday knitting table.'],
    ],
  },
  {
    category: 'Health',
    hours: buildHours([WEEKDAYS, '08:00', '18:00'], [[6], '08:30', '12:30']),
    rows: [
      ['Wattle Cove Pharmacy', 68, 'Wattle Street', 'Prescriptions, vaccinations and home delivery.'],
      ['Ridge Road Medical', 54, 'Ridge Road', 'A family practice with same-day appointments for children.'],
      ['Bayside Dental', 63, 'Banksia Avenue', 'Gentle general dentistry, with step-free access.'],
      ['Clear View Optical', 82, 'Wattle Street', 'Eye tests, frames and repairs.'],
      ['Stride Physiotherapy', 44, 'School Street', 'Sports injuries, rehabilitation and balance classes.'],
      ['Harbour Hearing', 80, 'Banksia Avenue', 'Hearing checks and hearing-aid care.'],
    ],
  },
  {
    category: 'Hair and beauty',
    hours: buildHours([[2, 3, 5, 6], '09:00', '17:00'], [[4], '09:00', '20:00']),
    rows: [
      ['Ferry Road Barbers', 83, 'Ferry Road', 'Walk in for a cut or a hot-towel shave.'],
      ['Salon Mimosa', 40, 'Wattle Street', 'Cuts and colour, with a curly-hair specialist.'],
      ['Polished', 82, 'Market Lane', 'Manicures, pedicures and brows.'],
      ['Stillwater Day Spa', 70, 'Cove Parade', 'Massages and facials with a view of the cove.'],
    ],
  },
  {
    category: 'Fitness',
    hours: buildHours([WEEKDAYS, '05:30', '21:00'], [[6, 7], '07:00', '13:00']),
    rows: [
      ['Cove Kayaks', 106, 'Cove Parade', 'Kayak and paddleboard hire, and guided dawn paddles.'],
      ['Upstairs Yoga', 57, 'Ferry Road', 'Small classes for every age, above the Village Pantry.'],
      ['Ironbark Gym', 62, 'Quarry Road', 'Weights, classes and no lock-in contracts.'],
      ['Little Fins Swim School', 30, 'School Street', 'Lessons from six months, in a heated pool.'],
    ],
  },
  {
    category: 'Trades',
    hours: 'Weekdays from 7 am. Call for weekend jobs.',
    rows: [
      ['McAllister’s Hardware', 30, 'Wattle Street', 'Keys cut, paint tinted and advice given.'],
      ['Quarry Road Motors', 71, 'Quarry Road', 'Logbook servicing, tyres and safety checks.'],
      ['O’Neill Plumbing', 95, 'Quarry Road', 'Blocked drains, hot water and gas fitting.'],
      ['Grevillea Nursery', 40, 'Grevillea Street', 'Local native plants, herbs and mulch.'],
      ['Bright Spark Electrical', 22, 'Market Lane', 'Lights, switchboards, solar and car chargers.'],
    ],
  },
  {
    category: 'Professional',
    hours: 'By appointment',
    rows: [
      ['Hartley & Wu Solicitors', 45, 'Ferry Road', 'Wills, conveyancing and family law.'],
      ['Ledger Lane Accounting', 71, 'Church Street', 'Tax returns and small-business books.'],
      ['Foreshore Realty', 86, 'Wattle Street', 'Sales and rentals around the cove.'],
    ],
  },
  {
    category: 'Pets',
    hours: SHOP_HOURS,
    rows: [
      ['Wattle Cove Vet', 76, 'Grevillea Street', 'Care for dogs, cats and the occasional possum.'],
      ['Muddy Paws', 93, 'Market Lane', 'Washing, clipping and doggy day care.'],
      ['Fetch Pet Supplies', 91, 'Wattle Street', 'Food, leads and a treat for every visitor.'],
    ],
  },
];

export const SAMPLE_BUSINESSES = CATEGORIES.flatMap(({ category, hours, rows }) =>
  rows.map(([name, streetNumber, street, description]) => ({
    name,
    category,
    description,
    address: `${streetNumber} ${street}`,
    ...locateAddress(streetNumber, street),
    website: `https://${normalizeText(name).replace(/[^a-z]/g, '')}.example`,
    ...(typeof hours === 'string' ? { hours } : { weekly_hours: hours }),
  })),
).map((business, index) => ({ ...business, phone: `02 5550 ${1100 + index * 7}` }));
