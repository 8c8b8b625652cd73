import { createContext, useContext } from 'react';

/**
 * What only a phone has. `app/index.js` passes the phone's adapters, `dev/` passes stand-ins.
 *
 * @typedef {object} Services
 * @property {{baseUrl: string, adapter?: import('axios').AxiosAdapter, openSocket?: Function}} http
 *   The server's origin; tests replace the network with `adapter` and `openSocket`.
 * @property {{get: () => Promise<string | null>, set: (token: string) => Promise<void>,
 *   clear: () => Promise<void>}} tokenStore
 * @property {object} keyValueStore AsyncStorage's getItem, setItem, removeItem, multiGet,
 *   multiSet, multiRemove and getAllKeys.
 * @property {ReturnType<typeof import('../services/authBrowser').createAuthBrowser>} authBrowser
 * @property {{notifySuccess: () => void, notifyError: () => void, notifySelection: () => void}} haptics
 * @property {{subscribe: (listener: (isOnline: boolean) => void) => () => void}} connectivity
 * @property {ReturnType<typeof import('../services/figureStore').createFigureStore>} figureStore
 * @property {import('../services/billing').Billing} billing
 * @property {typeof import('../services/files').files} files
 * @property {typeof import('../services/photoPicker').photoPicker} photoPicker
 * @property {typeof import('../services/printer').printer} printer
 * @property {typeof import('../services/orientation').orientation} orientation
 * @property {import('../services/notifier').Notifier} notifier
 * @property {import('react').ComponentType} DateTimePicker
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
