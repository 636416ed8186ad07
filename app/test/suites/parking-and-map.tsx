import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';
// Compiles the lazy module before any test waits for it.
import '@/components/map/ClusteredMap';
import { PinPicker } from '@/components/map/PinPicker';
import { ParkingScreen } from '@/screens/parking';
import { mockServer, renderScreen } from '../support/renderScreen';

const IS_ANDROID = Platform.OS === 'android';

function buildCarPark(name, values) {
  return {
    id: name,
    name,
    lat: -33.815,
    lng: 151.17,
    capacity: 200,
    free_spaces: 50,
    reported_at: new Date().toISOString(),
    ...values,
  };
}

/** Renders a screen, then sends the layout and ready events that a device would. */
async function renderWithMap(Component, carParks, options) {
  mockServer({ 'GET /car-parks': carParks });
  const result = await renderScreen(Component, options);
  fireEvent(await screen.findByTestId('village-map'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 280 } },
  });
  fireEvent(await screen.findByLabelText(/^Map /), 'mapReady');
  return result;
}

test('pressing a pin brings its card to the top', async () => {
  await renderWithMap(ParkingScreen, [
    buildCarPark('Plaza'),
    buildCarPark('Wharf', { lat: -33.82, free_spaces: 0 }),
  ]);

  fireEvent.press(screen.getByRole('button', { name: 'Wharf: Full' }));

  expect(screen.getAllByTestId('car-park')[0]).toHaveTextContent(/Wharf/);
});

test('pressing a cluster zooms in until its pins separate', async () => {
  await renderWithMap(ParkingScreen, [
    buildCarPark('Deck A'),
    buildCarPark('Deck B', { lat: -33.8153 }),
    buildCarPark('Wharf', { lat: -33.825 }),
  ]);

  fireEvent.press(screen.getByRole('button', { name: 'Group of 2 pins' }));
  const [region] = MapView.prototype.animateToRegion.mock.lastCall;
  fireEvent(screen.getByLabelText('Map of car parks'), 'regionChangeComplete', region);

  expect(screen.getAllByRole('button', { name: /^Deck/ })).toHaveLength(2);
});

test('a new count redraws the marker’s bitmap on Android only', async () => {
  const { services } = await renderWithMap(ParkingScreen, [buildCarPark('Plaza')]);
  Marker.prototype.redraw.mockClear();

  mockServer({ 'GET /car-parks': [buildCarPark('Plaza', { free_spaces: 51 })] });
  await act(() => services.queryClient.invalidateQueries());
  await screen.findByRole('button', { name: 'Plaza: 51' });

  expect(Marker.prototype.redraw).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

test('the village is a hole in the polygon that dims the map', async () => {
  const ring = [
    [151.16, -33.82],
    [151.18, -33.82],
    [151.17, -33.8],
    [151.16, -33.82],
  ];

  await renderWithMap(ParkingScreen, [buildCarPark('Plaza')], {
    village: { boundary: { type: 'MultiPolygon', coordinates: [[ring]] } },
  });

  expect(screen.UNSAFE_getByType(Polygon).props.holes).toEqual([
    ring.map(([longitude, latitude]) => ({ latitude, longitude })),
  ]);
});

test.each([
  ['press', 'Map for placing the pin'],
  ['dragEnd', 'Your pin'],
])('a %s event on “%s” places the pin', async (eventName, label) => {
  const onChange = jest.fn();
  await renderWithMap(() => <PinPicker value={null} onChange={onChange} />, []);

  fireEvent(screen.getByLabelText(label), eventName, {
    nativeEvent: { coordinate: { latitude: -33.81, longitude: 151.171 } },
  });

  expect(onChange.mock.calls).toEqual([[{ lat: -33.81, lng: 151.171 }]]);
});

test('without a maps key the cards show, and only iOS has a map', async () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  mockServer({ 'GET /car-parks': [buildCarPark('Plaza')] });

  await renderScreen(ParkingScreen);

  expect(await screen.findByText('50 / 200 free')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('village-map')).toHaveLength(IS_ANDROID ? 0 : 1);
});

test('a reading’s age is measured against the server’s clock', async () => {
  const body = JSON.stringify([buildCarPark('Plaza', { reported_at: '2020-01-01T09:58:00.000Z' })]);
  const headers = { Date: 'Wed, 01 Jan 2020 10:00:00 GMT' };
  mockServer({ 'GET /car-parks': () => new Response(body, { headers }) });

  await renderScreen(ParkingScreen);

  expect(await screen.findByText('updated 2 min ago')).toBeOnTheScreen();
});

describe('refreshing', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('it pauses while another screen is open', async () => {
    const listCarParks = jest.fn(() => []);
    mockServer({ 'GET /car-parks': listCarParks });
    const { navigation } = await renderScreen(ParkingScreen);
    await screen.findByText('No car parks listed');
    await act(() => jest.advanceTimersByTimeAsync(61_000));
    expect(listCarParks).toHaveBeenCalledTimes(2);

    await act(async () => navigation.navigate('More'));
    await act(() => jest.advanceTimersByTimeAsync(180_000));

    expect(listCarParks).toHaveBeenCalledTimes(2);
  });
});
