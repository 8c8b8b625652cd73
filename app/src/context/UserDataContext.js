import { createContext, useContext } from 'react';

export const UserDataContext = createContext(null);

/**
 * The signed-in user's stores, API client, queue and sync controls. Screens use the narrower hooks
 * in hooks/.
 */
export function useUserData() {
  const userData = useContext(UserDataContext);
  if (!userData) throw new Error('useUserData requires a UserDataProvider');
  return userData;
}
