import AsyncStorage from '@react-native-async-storage/async-storage';
import { makeRedirectUri } from 'expo-auth-session';
import { createAuthBrowser } from './authBrowser';
import { billing } from './billing';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { createFigureStore } from './figureStore';
import { files } from './files';
import { haptics } from './haptics';
import { createNotifier } from './notifier';
import { orientation } from './orientation';
import { photoPicker } from './photoPicker';
import { printer } from './printer';
import { tokenStore } from './tokenStore';

/** @returns {import('../context/ServicesContext').Services} */
export function createPhoneServices() {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!baseUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set to the server origin when bundling the app');
  }
  return {
    http: { baseUrl },
    tokenStore,
    keyValueStore: AsyncStorage,
    authBrowser: createAuthBrowser(makeRedirectUri({ scheme: 'ashore', path: 'auth' })),
    connectivity: createConnectivity(baseUrl),
    figureStore: createFigureStore(baseUrl),
    billing,
    files,
    haptics,
    photoPicker,
    printer,
    orientation,
    notifier: createNotifier(),
    DateTimePicker,
  };
}
