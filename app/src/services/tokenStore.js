import * as SecureStore from 'expo-secure-store';

const tokenKey = 'sessionToken';

export const tokenStore = {
  get: () => SecureStore.getItemAsync(tokenKey),
  set: (token) => SecureStore.setItemAsync(tokenKey, token),
  clear: () => SecureStore.deleteItemAsync(tokenKey),
};
