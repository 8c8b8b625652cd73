import { useServices } from '../context/ServicesContext';
import { createSessionStore } from '../storage/sessionStore';
import { discardUserCache } from '../storage/userData';

/** Returns `discardCache()`, for the stored session's user. Call it while no AuthProvider is mounted. */
export function useDiscardCache() {
  const services = useServices();
  return async function discardCache() {
    const session = await createSessionStore(services).read();
    if (session) await discardUserCache(services.keyValueStore, session.user.id);
  };
}
