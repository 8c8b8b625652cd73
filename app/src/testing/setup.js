// Replaces the native modules that jest-expo does not mock.
require('react-native-reanimated').setUpTests();

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: require('./device').windowMetrics,
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

// The mocked native module returns no value, which would make every id undefined.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
