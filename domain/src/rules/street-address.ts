import { groupItems } from '../grouping';
import { capitalizeText, normalizeText } from '../text';

const STREET_TYPES_BY_ABBREVIATION = new Map(
  Object.entries({
    av: 'avenue',
    ave: 'avenue',
    blvd: 'boulevard',
    cct: 'circuit',
    cl: 'close',
    cr: 'crescent',
    cres: 'crescent',
    ct: 'court',
    dr: 'drive',
    esp: 'esplanade',
    gr: 'grove',
    hwy: 'highway',
    ln: 'lane',
    pde: 'parade',
    pl: 'place',
    rd: 'road',
    st: 'street',
    tce: 'terrace',
    wy: 'way',
  }),
);
const STREET_TYPES = new Set(STREET_TYPES_BY_ABBREVIATION.values());
// These are also common inside a name, as in "Orange Grove Road".
const AMBIGUOUS_STREET_TYPES = new Set(['court', 'grove']);

// The last of the leading numbers, as in "Unit 3, 12A" or "3/12-14", and then the street up to a comma.
const NUMBERED_ADDRESS = /^(.*?\d[a-z]?)[\s,]+(?![a-z.]+\s*\d)([^\d\s,/-][^\d,]*)/i;

interface StreetAddress {
  /** Any unit number, and then the house number. */
  numbers: string[];
  /** With its type spelled out, and without the suburb. */
  street: string;
}

/** Parses an address as people type it. One without a number is all street. */
function parseAddress(address: string): StreetAddress {
  const [, numberText = '', streetText = address] = NUMBERED_ADDRESS.exec(address) ?? [];
  const [firstWord = '', ...otherWords] = streetText.toLowerCase().match(/[^\s.,]+/g) ?? [];
  // The first word is never the type, as in "St Johns Road".
  const expandedWords = otherWords.map((word) => STREET_TYPES_BY_ABBREVIATION.get(word) ?? word);
  const typeIndex = expandedWords.findIndex(
    (word, index) =>
      STREET_TYPES.has(word) &&
      !(AMBIGUOUS_STREET_TYPES.has(word) && STREET_TYPES.has(expandedWords[index + 1] ?? '')),
  );
  const streetWords = [firstWord, ...(typeIndex < 0 ? expandedWords : expandedWords.slice(0, typeIndex + 1))];
  return {
    numbers: numberText.toLowerCase().match(/\d+(-\d+)?[a-z]?/g) ?? [],
    street: streetWords.map(capitalizeText).join(' '),
  };
}

/** Returns the same key for "3/12 Main St." and "Unit 3, 12 main street, Hillside". */
export function getAddressKey(address: string): string {
  const { numbers, street } = parseAddress(address);
  return normalizeText(`${numbers.join('/')} ${street}`);
}

/** Sorts as text by street, house number and unit. */
function getSortKey({ numbers, street }: StreetAddress): string {
  const paddedNumbers = numbers.map((number) => number.replace(/\d+/, (digits) => digits.padStart(6, '0')));
  return [normalizeText(street), ...paddedNumbers.reverse()].join('\n');
}

export function groupByStreet<Booking extends { address: string }>(bookings: Booking[]) {
  const sortedEntries = bookings
    .map((booking) => {
      const address = parseAddress(booking.address);
      return { booking, street: address.street, sortKey: getSortKey(address) };
    })
    .sort((first, second) => Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey));

  return [...groupItems(sortedEntries, ({ street }) => normalizeText(street)).values()].map((entries) => ({
    name: entries[0]?.street ?? '',
    bookings: entries.map(({ booking }) => booking),
  }));
}

/** An address is empty after account deletion or retention. */
export function formatAddress(address: string): string {
  return address || 'Address removed';
}

export function getStreetName(address: string): string {
  return parseAddress(address).street;
}
