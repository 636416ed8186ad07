import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet, Text } from 'react-native';
import { ScreenList } from '@/components/list/ScreenList';
import { StickySectionList } from '@/components/list/StickySectionList';

const ITEMS = Array.from({ length: 500 }, (_, index) => ({ id: String(index) }));
const LIST_HEIGHT = 650;
const CELL_HEIGHT = 100;

const renderItem = ({ id }) => <Text testID="row">{id}</Text>;

function buildList(props) {
  return <ScreenList width="wide" items={ITEMS} getKey={({ id }) => id} renderItem={renderItem} {...props} />;
}

function getScrollView() {
  return screen.UNSAFE_getByType(ScrollView);
}

/** Sends the measurements that a device would, then lets the list render its window. */
function layOutList() {
  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { width: 390, height: LIST_HEIGHT } } });
  fireEvent(getScrollView(), 'contentSizeChange', 390, ITEMS.length * CELL_HEIGHT);
  screen.getAllByTestId('row').forEach((row, index) => {
    const layout = { x: 0, y: index * CELL_HEIGHT, width: 390, height: CELL_HEIGHT };
    fireEvent(row, 'layout', { nativeEvent: { layout } });
  });
  act(() => jest.runOnlyPendingTimers());
}

function scrollList(offset) {
  fireEvent.scroll(getScrollView(), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: ITEMS.length * CELL_HEIGHT },
      layoutMeasurement: { width: 390, height: LIST_HEIGHT },
    },
  });
  act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

test('search results render only their visible rows', () => {
  render(buildList({ searchKey: 'cafe', minRenderCount: 1 }));

  layOutList();

  expect(screen.getAllByTestId('row')).toHaveLength(Math.ceil(LIST_HEIGHT / CELL_HEIGHT));
});

test('search results render ahead once they are scrolled', () => {
  render(buildList({ searchKey: 'cafe', minRenderCount: 1 }));
  layOutList();

  scrollList(10);

  expect(screen.getByText('15')).toBeOnTheScreen();
});

test('a new search returns the list to its top', () => {
  render(buildList({ searchKey: 'cafe' }));
  const { scrollTo } = getScrollView().instance;
  scrollTo.mockClear();

  screen.rerender(buildList({ searchKey: 'bakery' }));

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('new items for the same search keep the scroll position', () => {
  render(buildList({ searchKey: 'cafe' }));
  const { scrollTo } = getScrollView().instance;
  scrollTo.mockClear();

  screen.rerender(buildList({ searchKey: 'cafe', items: ITEMS.slice(1) }));

  expect(scrollTo).not.toHaveBeenCalled();
});

test.each([
  ['ScreenList', buildList({ gap: 'md' })],
  [
    'StickySectionList',
    <StickySectionList
      key="list"
      queries={[]}
      sections={[{ title: 'Today', data: ITEMS }]}
      renderItem={renderItem}
    />,
  ],
])('%s leaves no gap between its cells for the render window to end in', (_name, list) => {
  render(list);

  expect(StyleSheet.flatten(getScrollView().props.contentContainerStyle)).not.toHaveProperty('gap');
});
