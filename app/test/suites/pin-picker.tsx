import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useState } from 'react';
import { Linking } from 'react-native';
import { PinPicker } from '@/components/map/PinPicker';
import { getCurrentLocation } from '@/device/location';
import { LOCATION_TIMEOUT_MS } from '@/device/locationResult';
import { mockServer, renderScreen, VILLAGE } from '../support/renderScreen';

const BAKERY = { name: 'Corner Bakery', address: '1 Main Street', active: true, lat: -33.82, lng: 151.175 };
const DEVICE_POSITION = { coords: { latitude: -33.8123, longitude: 151.1712 } };

const onChange = jest.fn();

function PinForm() {
  const [value, setValue] = useState(null);
  function handleChange(position) {
    onChange(position);
    setValue(position);
  }
  return <PinPicker value={value} onChange={handleChange} />;
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

describe('PinPicker', () => {
  beforeEach(async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    getCurrentPositionAsync.mockResolvedValue(DEVICE_POSITION);
    mockServer({ 'GET /businesses': [BAKERY] });
    await renderScreen(PinForm);
  });

  test('the village centre is not a location until it is confirmed', async () => {
    expect(onChange).not.toHaveBeenCalled();
    await pressButton('Confirm this spot');
    expect(onChange).toHaveBeenCalledWith(VILLAGE.centre);
  });

  test('a place and the arrows position the pin without a map', async () => {
    await pressButton('Choose a place');
    await fireEventAsync.press(await screen.findByRole('radio', { name: /Corner Bakery/ }));
    await pressButton('Move pin east');
    await pressButton('Move pin east');

    expect(screen.getByText('Pin placed 20 m east of Corner Bakery.')).toBeOnTheScreen();
  });

  test('Use my location places the pin at the device’s position', async () => {
    await pressButton('Use my location');
    expect(onChange).toHaveBeenCalledWith({ lat: -33.8123, lng: 151.1712 });
  });

  test('a denied permission leaves the pin unplaced', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    await pressButton('Use my location');

    expect(screen.getByText(/do not have permission.*place the pin by hand/)).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a permanently denied permission offers Open settings', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    await pressButton('Use my location');
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('disabled location services are explained', async () => {
    getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    await pressButton('Use my location');
    expect(screen.getByText(/could not find your location/)).toBeOnTheScreen();
  });

  test('a slow position does not move a pin that was placed meanwhile', async () => {
    let resolvePosition;
    getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
    await pressButton('Use my location');

    await pressButton('Confirm this spot');
    await act(async () => resolvePosition(DEVICE_POSITION));

    expect(onChange.mock.calls).toEqual([[VILLAGE.centre]]);
  });
});

describe('getCurrentLocation', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a position that never arrives times out', async () => {
    requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = getCurrentLocation();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});
