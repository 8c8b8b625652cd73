const tokenKey = 'secure/sessionToken';

/** Stands in for the keychain with an entry of `keyValueStore`. */
export function createTokenStore(keyValueStore) {
  return {
    get: () => keyValueStore.getItem(tokenKey),
    set: (token) => keyValueStore.setItem(tokenKey, token),
    clear: () => keyValueStore.removeItem(tokenKey),
  };
}
