import { NativeModules } from 'react-native';

// The date picker requires these modules as it loads.
for (const moduleName of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  function createNativeMock(...commandNames) {
    class NativeMock extends Component {
      render() {
        return createElement('View', this.props);
      }
    }
    for (const name of commandNames) NativeMock.prototype[name] = jest.fn();
    return NativeMock;
  }
  return {
    __esModule: true,
    default: createNativeMock('animateToRegion'),
    Marker: createNativeMock('redraw', 'hideCallout'),
    Polygon: createNativeMock(),
  };
});

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-camera', () => jest.requireActual('./photoMocks').cameraModule);
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./photoMocks').imageManipulatorModule);
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  createURL: () => 'fingerpost:///',
  openSettings: jest.fn(),
  openURL: jest.fn(async () => true),
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-secure-store');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
