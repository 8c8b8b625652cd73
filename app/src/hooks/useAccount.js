import {
  deleteCurrentUser,
  deleteSession,
  updateCurrentUser,
} from '@ashore/common/api/accountApi.js';
import { hideToast } from '../components/ui';
import { useAuth } from '../context/AuthContext';
import { useApiClient } from './useApiClient';

/** Actions on the signed-in account. `updateAccount` and `deleteAccount` need the network. */
export function useAccount() {
  const client = useApiClient();
  const { setUser, endSession } = useAuth();
  return {
    async updateAccount(changes) {
      await setUser(await updateCurrentUser(client, changes));
    },

    /** Works offline too: the token leaves the device whether or not the server can revoke it. */
    async signOut() {
      hideToast();
      await Promise.allSettled([deleteSession(client), endSession()]);
    },

    async deleteAccount() {
      await deleteCurrentUser(client);
      await endSession();
    },
  };
}
