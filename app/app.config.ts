import type { ExpoConfig } from 'expo/config';

const LEAF_GREEN = '#2E7D32';
const DEEP_GREEN = '#17402A';
const CAMERA_PERMISSION = 'Fingerpost uses the camera to add a photo to your report.';
// App Store Connect rejects a build without a purpose string for each API that a library links, used or not.
const UNUSED_PERMISSION = 'Fingerpost does not use this and never asks for it.';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const androidMapsKey = process.env.ANDROID_MAPS_KEY;
const identifier = process.env.APP_IDENTIFIER || 'org.fingerpost.app';
const buildNumber = process.env.APP_BUILD_NUMBER || '1';
const linkHost = serverUrl?.startsWith('https:') ? new URL(serverUrl).hostname : undefined;

const config: ExpoConfig = {
  name: 'Fingerpost',
  slug: 'fingerpost',
  scheme: 'fingerpost',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: LEAF_GREEN,
  ios: {
    bundleIdentifier: identifier,
    buildNumber,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    versionCode: Number(buildNumber),
    // The template and libraries declare these, but the system's pickers and event editor need none of them.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    // Without this file Android cannot issue a device push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DEEP_GREEN,
    },
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost },
          },
        ]
      : undefined,
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: DEEP_GREEN },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Fingerpost lets staff choose a picture for a listing.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fingerpost uses your location to place a report and to show what is nearest.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: UNUSED_PERMISSION,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Fingerpost adds the events that you choose to your calendar.',
        remindersPermission: UNUSED_PERMISSION,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: LEAF_GREEN, defaultChannel: 'default' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
