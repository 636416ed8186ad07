import { screen, userEvent } from '@testing-library/react-native';
import { LibraryScreen } from '@/screens/library';
import { mockServer, renderScreen } from '../support/renderScreen';

const ITEM = {
  id: 'b1',
  title: 'Gardening basics',
  author: 'Lee, A.',
  format: 'Book',
  available: null,
  url: 'https://library.example/b1',
};

function getWebViewUrl() {
  return screen.UNSAFE_getByType('WebView').props.source.uri;
}

beforeEach(() => mockServer({ 'GET /library/search': [ITEM] }));

test('a result opens in the in-app browser', async () => {
  await renderScreen(LibraryScreen, { name: 'Library', params: { q: 'gardening' } });

  await userEvent.press(await screen.findByText('Gardening basics'));

  expect(getWebViewUrl()).toBe(ITEM.url);
});

test('unknown availability reads "Check catalogue"', async () => {
  await renderScreen(LibraryScreen, { name: 'Library', params: { q: 'gardening' } });

  expect(await screen.findByText('Check catalogue')).toBeOnTheScreen();
});

test('an empty query is not sent', async () => {
  await renderScreen(LibraryScreen, { name: 'Library' });

  await userEvent.press(screen.getByRole('button', { name: 'Search' }));

  expect(screen.getByText('Enter a title, author or subject.')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('a library without SRU opens its own search page', async () => {
  const library = { mode: 'link', search_url: 'https://library.example/find?words={q}' };
  await renderScreen(LibraryScreen, { name: 'Library', params: { q: 'fish & chips' }, village: { library } });

  await userEvent.press(screen.getByRole('button', { name: 'Search' }));

  expect(getWebViewUrl()).toBe('https://library.example/find?words=fish%20%26%20chips');
});
