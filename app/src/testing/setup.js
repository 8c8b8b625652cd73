// Animations end at once, so that none updates a component outside act(). This comes first,
// because Animated reads the flag when it is loaded.
jest.spyOn(require('react-native').Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

// React records a stack trace for every element. At Jest's limit of 100 frames, that takes a tenth
// of a screen test's time.
Error.stackTraceLimit = 10;

// The preset's performance.now is a jest.fn, which would record each of React's calls.
performance.now = Date.now;

// Each export of React Native is a getter that calls require, which Jest resolves on every access.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// Replaces the native modules that jest-expo does not mock.
require('react-native-reanimated').setUpTests();

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: require('./windowMetrics').windowMetrics,
}));

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));

jest.mock('expo-video', () => require('./video').expoVideoMock);

// The mocked native module returns no value, which would make every id undefined.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// The preset's AppState mock cannot emit a change.
const appStateListeners = new Set();
Object.assign(require('react-native').AppState, {
  currentState: 'active',
  addEventListener(eventName, listener) {
    if (eventName === 'change') {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  },
  emitChange(appState) {
    this.currentState = appState;
    appStateListeners.forEach((listener) => listener(appState));
  },
});

// The stack navigator reads this deprecated export, which warns once in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: () => {},
}));

// Without measurements every FlashList row is 0 points high, so the list would render all of them.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { frame } = require('./windowMetrics').windowMetrics;
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => frame,
    measureFirstChildLayout: () => frame,
    measureItemLayout: () => ({ ...frame, height: 100 }),
  };
});
