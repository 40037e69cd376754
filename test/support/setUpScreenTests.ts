import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// jest-expo mocks Expo's native modules. These libraries ship mocks of their own.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// On Android, importing the date picker requires these native modules.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

// React Native loads its modules lazily, so a first render can include transforming them.
configure({ asyncUtilTimeout: 20_000 });
