import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { taskIndex } from '@/components/search/appTasks';
import { yieldToFrame } from '@/lib/scheduling';
import { getListIndex } from '@/lib/search/listIndexes';
import { SEARCH_FIELDS } from '@/lib/search/searchFields';
import { createSearchIndex } from '@/lib/search/searchIndex';
import { buildSearchTerms } from '@/lib/search/searchTerms';
import { findCorrections } from '@/lib/search/spelling';

fc.configureGlobal({ seed: 1 });

const BUSINESSES = [
  ['Bay Car Wash', 'Trades', '1200 Ferry Road', 'Coffee while you wait.'],
  ['Fish & Chips (100% local)', 'Takeaway', '2 Cove Parade', ''],
  ['Home Care', 'Health', '3 Hill Street', 'Next to the pharmacy.'],
  ['Joe’s Café', 'Coffee', '4 Hill Street', 'Pork rolls.'],
  ['Park Coffee Cart', 'Takeaway', '5 Cove Parade', ''],
  ['The Crusty Loaf', 'Bakeries', '6 Hill Street', ''],
].map(([name, category, address, description]) => ({ name, category, address, description }));

function findItems(index, query) {
  return index.findMatches(buildSearchTerms(query, [index])).items;
}

function findNames(query, businesses = BUSINESSES) {
  return findItems(createSearchIndex(businesses, SEARCH_FIELDS.businesses), query).map(({ name }) => name);
}

test.each([
  ['ignores case and accents', 'CAFE', ['Joe’s Café']],
  ['ignores apostrophes', 'joes', ['Joe’s Café']],
  ['treats punctuation as text', '(100%?', ['Fish & Chips (100% local)']],
  ['finds nothing for punctuation alone', '.*', []],
  ['ignores stop words', 'fish and chips', ['Fish & Chips (100% local)']],
  ['requires every word', 'coffee hill', ['Joe’s Café']],
  ['matches only the start of a word', 'oaf', []],
  [
    'ranks name, then category, then description',
    'coffee',
    ['Park Coffee Cart', 'Joe’s Café', 'Bay Car Wash'],
  ],
  ['matches a single letter in names only', 'h', ['Home Care']],
  ['finds a plural from its singular', 'bakery', ['The Crusty Loaf']],
  ['finds a singular from its plural', 'cars', ['Bay Car Wash']],
  ['corrects two edits in a long word', 'pharmasey', ['Home Care']],
  ['does not correct two edits in a short word', 'frusto', []],
  ['corrects a word that is not finished', 'pharam', ['Home Care']],
  ['keeps the first letter of a word that is not finished', 'charm', []],
  ['needs four right letters in a word that is not finished', 'phat', []],
  ['does not correct a word that matches', 'park', ['Park Coffee Cart']],
  ['does not correct a street number', '1201', []],
])('search %s', (_name, query, expectedNames) => {
  expect(findNames(query)).toEqual(expectedNames);
});

test.each([
  ['mattress', 'Book a cleanup'],
  ['matress', 'Book a cleanup'],
  ['old mattresses', 'Book a cleanup'],
  ['clean-up', 'Book a cleanup'],
  ['pothole', 'Report an issue'],
  ['report a pothole', 'Report an issue'],
  ['wet weather', 'Grounds'],
])('"%s" finds the task %s first', (query, expectedTitle) => {
  expect(findItems(taskIndex, query)[0].title).toBe(expectedTitle);
});

test('a word that matches in one index is not corrected in another', () => {
  const businessIndex = createSearchIndex([{ ...BUSINESSES[0], name: 'Soda Bar' }], SEARCH_FIELDS.businesses);

  expect(businessIndex.findMatches(buildSearchTerms('sofa', [taskIndex, businessIndex])).items).toEqual([]);
});

const TYPOS = fc.constantFrom(
  (head, tail) => head + tail.slice(1),
  (head, tail) => `${head}x${tail}`,
  (head, tail) => `${head}x${tail.slice(1)}`,
  (head, tail) => head + tail[1] + tail[0] + tail.slice(2),
);

test('any one typo in a name still finds it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{5,12}$/), fc.nat(), TYPOS, (name, offset, addTypo) => {
      const index = offset % (name.length - 1);

      expect(
        findNames(addTypo(name.slice(0, index), name.slice(index)), [{ ...BUSINESSES[1], name }]),
      ).toEqual([name]);
    }),
  );
});

test('a name with a typo after its first letter is found at each keystroke from the fifth', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{6,14}$/), fc.nat(), TYPOS, (name, offset, addTypo) => {
      const typoIndex = 1 + (offset % (name.length - 2));
      const query = addTypo(name.slice(0, typoIndex), name.slice(typoIndex));
      const index = createSearchIndex([name], { getTitle: String });

      for (let length = 5; length <= query.length; length++)
        expect(findItems(index, query.slice(0, length))).toEqual([name]);
    }),
  );
});

test('a whole word is a better correction than the start of a longer one', () => {
  const index = createSearchIndex(['Bread', 'Breakfast'], { getTitle: String });

  expect(findItems(index, 'breaf')).toEqual(['Bread']);
});

test('a name with any characters is found by typing it', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      const name = `Shop ${text}`;

      expect(findNames(name, [{ ...BUSINESSES[1], name }])).toEqual([name]);
    }),
  );
});

test('the corrections include every word within the edit limit', () => {
  const words = fc.stringMatching(/^[bc]{4,10}$/);

  fc.assert(
    fc.property(fc.array(words, { minLength: 40 }), words, (vocabulary, typedWord) => {
      const maxDistance = typedWord.length < 8 ? 1 : 2;
      const expectedWords = vocabulary.filter((word) => distance(typedWord, word) <= maxDistance);

      expect(findCorrections(typedWord, ` ${vocabulary.join(' ')} `)).toEqual(
        expect.arrayContaining(expectedWords),
      );
    }),
  );
});

test('a background build leaves a search no text to read', async () => {
  const getTitle = jest.fn((number) => `Shop ${number}`);
  const index = createSearchIndex([...Array(1000).keys()], { getTitle });
  await index.buildInBackground();
  getTitle.mockClear();

  expect(findItems(index, 'shpo 999')).toEqual([999]);
  expect(getTitle).not.toHaveBeenCalled();
});

test('a search during the background build finds every item once', async () => {
  const numbers = [...Array(1000).keys()];
  const getTitle = jest.fn((number) => `Shop ${number}`);
  const index = createSearchIndex(numbers, { getTitle });
  index.buildInBackground();
  await yieldToFrame();
  expect(getTitle).toHaveBeenCalledTimes(100);

  expect(findItems(index, 's')).toEqual(numbers);
});

test('the index finds the same items as a scan of their words', () => {
  const words = fc.stringMatching(/^[bcd]{2,3}$/);
  const separators = fc.constantFrom(' ', '  ', '\n', ', ', '-', '\u00a0');
  const wordLists = fc.array(words, { minLength: 1, maxLength: 5 });

  fc.assert(
    fc.property(fc.array(wordLists), separators, words, words, (items, separator, ...queryWords) => {
      const index = createSearchIndex(items, {
        getTitle: (itemWords) => itemWords[0],
        getDetails: (itemWords) => itemWords.slice(1).join(separator),
      });
      const expectedItems = items.filter((itemWords) =>
        queryWords.every((queryWord) => itemWords.some((word) => word.startsWith(queryWord))),
      );

      expect(findItems(index, queryWords.join(' ')).sort()).toEqual(expectedItems.sort());
    }),
  );
});

test('screens that search the same records share one index', () => {
  expect(getListIndex('businesses', BUSINESSES)).toBe(getListIndex('businesses', BUSINESSES));
});

test('requesting a list’s index builds it before the first search', async () => {
  const getTitle = jest.spyOn(SEARCH_FIELDS.businesses, 'getTitle');
  const business = { ...BUSINESSES[0], name: 'New Shop' };

  getListIndex('businesses', [business]);
  await yieldToFrame();

  expect(getTitle).toHaveBeenCalledWith(business);
  getTitle.mockRestore();
});

test('a single letter finds the titles that have a word with that initial, those that start with it first', () => {
  const titles = fc.array(fc.stringMatching(/^[bcd]{1,3}$/), { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(fc.array(titles), fc.constantFrom('b', 'c', 'd'), (items, letter) => {
      const index = createSearchIndex(items, {
        getTitle: (words) => words.join(' '),
        getDetails: () => 'b c d',
      });
      const hasInitial = (word) => word.startsWith(letter);
      const expectedItems = [
        ...items.filter((words) => hasInitial(words[0])),
        ...items.filter((words) => !hasInitial(words[0]) && words.some(hasInitial)),
      ];

      expect(findItems(index, letter)).toEqual(expectedItems);
    }),
  );
});
