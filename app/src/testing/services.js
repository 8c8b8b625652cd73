import { createFakeNotifier } from '@ashore/dev/standIns/notifier';
import { createTokenStore } from '@ashore/dev/standIns/tokenStore';
import { TextInput } from 'react-native';
import { createTestBilling } from './billing';
import { createTestFiles } from './files';

/** AsyncStorage's interface over a Map. */
export function createMemoryStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** A test picks a date with `fireEvent.changeText(screen.getByTestId('date-time-picker'), date)`. */
function TestDateTimePicker({ onChange }) {
  return <TextInput testID="date-time-picker" onChangeText={onChange} />;
}

/** The services of one device that talks to the fake `server`. Its hosted sign-in succeeds. */
export function createTestServices(server) {
  const keyValueStore = createMemoryStore();
  return {
    http: server.http,
    connectivity: server.connectivity,
    keyValueStore,
    tokenStore: createTokenStore(keyValueStore),
    authBrowser: {
      authorize: jest.fn(async () => ({ code: 'test-code', codeVerifier: 'test-verifier' })),
      openPage: jest.fn(async () => {}),
    },
    figureStore: {
      load: jest.fn(async (name) => `file:///figures/${name}`),
      removeAll: jest.fn(async () => {}),
    },
    billing: createTestBilling(),
    files: createTestFiles(),
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    notifier: createFakeNotifier(),
    orientation: { lockLandscape: jest.fn(), lockPortrait: jest.fn() },
    photoPicker: {
      takePhoto: jest.fn(async () => 'photo'),
      choosePhoto: jest.fn(async () => 'photo'),
    },
    printer: { embedImage: jest.fn(async (uri) => uri), sharePdf: jest.fn(async () => {}) },
    DateTimePicker: TestDateTimePicker,
  };
}
