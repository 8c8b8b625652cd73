import { useQuery } from '@tanstack/react-query';
import { fetchCurrentUser, updateCurrentUser } from '@ashore/common/api/accountApi.js';
import { useAuth } from '../context/AuthContext';
import { usePreferences } from '../context/PreferencesContext';
import { useApiClient } from './useApiClient';

/**
 * Refreshes the stored user, and gives the account this device's language, which the server uses
 * for mail. As a query it runs again on foreground, on reconnect and after a language change.
 */
export function useAccountSync() {
  const client = useApiClient();
  const { setUser } = useAuth();
  const { language } = usePreferences();

  async function syncAccount() {
    let user = await fetchCurrentUser(client);
    if (user.language !== language) {
      user = await updateCurrentUser(client, { language });
    }
    await setUser(user);
    return user;
  }

  useQuery({ queryKey: ['account', language], queryFn: syncAccount, staleTime: 0 });
}
