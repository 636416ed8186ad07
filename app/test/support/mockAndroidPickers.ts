import { NativeModules } from 'react-native';

// The date picker requires these native modules as it loads, so import this file before it.
for (const moduleName of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };
