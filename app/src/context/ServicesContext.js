import { createContext, useContext } from 'react';

/**
 * What only a phone has. `app/index.js` passes the phone's adapters, `dev/` passes stand-ins.
 *
 * @typedef {object} Services
 * @property {string} apiUrl The server's origin, without a trailing slash.
 * @property {{get: () => Promise<string | null>, set: (token: string) => Promise<void>,
 *   clear: () => Promise<void>}} tokenStore
 * @property {object} keyValueStore AsyncStorage's getItem, setItem, removeItem, multiGet,
 *   multiSet, multiRemove and getAllKeys.
 * @property {{redirectUri: string, authorize: (url: string) => Promise<string | null>,
 *   openPage: (url: string) => Promise<unknown>}} authBrowser `authorize` resolves to the redirect
 *   URL, or to null when the user closes the page.
 * @property {{notifySuccess: () => void, notifyError: () => void, notifySelection: () => void}} haptics
 * @property {import('react').ComponentType} DateTimePicker
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
