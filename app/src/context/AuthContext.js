import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { showErrorToast } from '../components/ui';
import { createSessionStore } from '../storage/sessionStore';
import { wipeUserData } from '../storage/userData';
import { useServices } from './ServicesContext';
import { UserDataProvider } from './UserDataProvider';

const AuthContext = createContext(null);

/**
 * Holds the session and, while there is one, provides that user's offline data. It renders nothing
 * until the stored session has been read.
 */
export function AuthProvider({ children }) {
  const services = useServices();
  const sessionStore = useMemo(() => createSessionStore(services), [services]);
  const [session, setSession] = useState(undefined);
  const userId = session?.user.id;

  useEffect(() => {
    sessionStore.read().then(setSession);
  }, [sessionStore]);

  const actions = useMemo(
    () => ({
      async startSession(newSession) {
        await sessionStore.write(newSession);
        setSession(newSession);
      },

      /** Removes the user's data from the device, unless `keepsData` is set. */
      async endSession({ keepsData = false } = {}) {
        setSession(null);
        const removals = [
          sessionStore.clear(),
          keepsData || wipeUserData(services.keyValueStore, userId),
          keepsData || services.files.removeAll(userId),
          keepsData || services.figureStore.removeAll(),
        ];
        await Promise.all(removals).catch(showErrorToast);
      },

      /** Ignores a response that arrives after its user has signed out. */
      async setUser(user) {
        setSession((current) => (current?.user.id === user.id ? { ...current, user } : current));
        await sessionStore.replaceUser(user);
      },
    }),
    [services, sessionStore, userId],
  );
  const value = useMemo(() => ({ user: session?.user, ...actions }), [session, actions]);

  /** An expired token keeps the queue, which is sent when the same user signs in again. */
  function handleUnauthorized(error) {
    showErrorToast(error);
    actions.endSession({ keepsData: error.code !== 'account_deleted' });
  }

  if (session === undefined) {
    return null;
  }
  return (
    <AuthContext value={value}>
      {session ? (
        <UserDataProvider
          services={services}
          userId={userId}
          token={session.token}
          onUnauthorized={handleUnauthorized}
        >
          {children}
        </UserDataProvider>
      ) : (
        children
      )}
    </AuthContext>
  );
}

/** Returns `{user, startSession, endSession, setUser}`; `user` is undefined when signed out. */
export function useAuth() {
  return useContext(AuthContext);
}
