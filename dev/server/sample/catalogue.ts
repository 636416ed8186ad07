/** `recordType` is MARC 21 leader offset 6. A null `isOnShelf` is a record without copies. */
export const SAMPLE_CATALOGUE: [
  title: string,
  author: string,
  recordType: string,
  isOnShelf: boolean | null,
][] = [
  ['Gardening basics', 'Lee, A.', 'a', true],
  ['Coastal gardening with native plants', 'Whitford, Meg', 'a', true],
  ['No-dig gardening for small yards', 'Papadakis, Con', 'a', false],
  ['A year of gardening', 'Hale, Rosemary', 'i', true],
  ['Balcony gardening, step by step', 'Tran, Linh', 'g', null],
  ['The ferryman’s daughter', 'Marsh, Eleanor', 'a', false],
  ['Wattle Cove: a history in photographs', 'Wattle Cove Historical Society', 'a', true],
  ['Walks around Wattle Cove', 'Wattle Cove Council', 'e', true],
  ['Birds of the harbour', 'Oduya, Peter', 'a', true],
  ['Sourdough at home', 'Keller, Jonas', 'a', false],
  ['Weeknight cooking for families', 'Saetang, Ploy', 'a', true],
  ['The wombat who would not sleep', 'Finch, Dora', 'a', true],
  ['Murder at low tide', 'Calloway, Ruth', 'i', false],
  ['Live in the plaza', 'Ferry Road Quartet', 'j', true],
  ['Easy piano pieces', 'Novak, Irena', 'c', true],
  ['A short history of maps', 'Ellery, Simon', 'a', true],
];
