import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google Maps crashes an Android build that has no API key. Apple Maps needs none. */
export function isMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}
