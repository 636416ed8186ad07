type OfferRow = [
  businessName: string,
  title: string,
  terms: string,
  firstDayOffset: number,
  lastDayOffset: number,
];

export const SAMPLE_OFFERS: OfferRow[] = [
  ['Joe’s Café', 'Coffee and a muffin for $8', 'Weekdays before 10 am.', -5, 6],
  ['Cove Books', '20% off holiday reading', 'New fiction only. Mention this offer at the counter.', -3, 9],
  ['Basil & Lime', 'Free entrée with two mains', 'Dine in, Tuesday to Thursday.', -10, 12],
  ['Gelato Marina', 'Second scoop free', 'One for each customer, each day.', -2, 14],
  ['Upstairs Yoga', 'First week for $15', 'New students only.', -14, 21],
  ['Spoke & Chain', 'Free safety check', 'Brakes, tyres and gears. Parts are extra.', -1, 25],
  ['Cove Kayaks', 'Two hours for the price of one', 'Weekdays, weather permitting.', -7, 30],
  ['Grevillea Nursery', 'Five tubestock for $20', 'While stocks last.', -4, 35],
  ['Joe’s Café', '50c off with your own cup', 'Any hot drink.', -30, 60],
  ['Muddy Paws', '$10 off a first groom', 'Bookings are essential.', 0, 45],
  ['Banksia Blooms', 'Half-price wreaths', 'While stocks last.', -20, -1],
];
