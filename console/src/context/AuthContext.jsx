import { fetchCurrentUser } from '@ashore/common/api/accountApi.js';
import { createApiClient } from '@ashore/common/api/client.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState, useSyncExternalStore } from 'react';
import { createQueryClient } from '../api/queryClient';
import { serverUrl } from '../api/serverUrl';
import { getToken, subscribeToToken } from '../api/tokenStore';

const AuthContext = createContext(null);
const authQueryClient = createQueryClient();

export function AuthProvider({ children }) {
  const token = useSyncExternalStore(subscribeToToken, getToken);
  const [rejectedToken, setRejectedToken] = useState(null);
  const client = useMemo(
    () =>
      createApiClient({ baseUrl: serverUrl, token, onUnauthorized: () => setRejectedToken(token) }),
    [token],
  );
  // The previous user stays while a new token is checked, so an open form is not unmounted.
  const userQuery = useQuery(
    {
      queryKey: ['currentUser', token],
      queryFn: () => fetchCurrentUser(client),
      enabled: token !== null,
      placeholderData: keepPreviousData,
    },
    authQueryClient,
  );
  const isExpired = token !== null && token === rejectedToken;

  const user = token ? userQuery.data : undefined;
  return (
    <AuthContext value={{ token, client, user, userQuery, isExpired }}>{children}</AuthContext>
  );
}

/** Returns `{token, client, user, userQuery, isExpired}`. A registered page has a `user`. */
export function useAuth() {
  return useContext(AuthContext);
}
