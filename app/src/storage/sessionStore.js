import { z } from 'zod';

import { parseStoredValue } from './storedValue.js';

const userKey = 'device/sessionUser';
const userSchema = z.object({ id: z.string(), displayName: z.string(), role: z.string() });

/** Keeps the token in the secure store and the user beside it, so that the app starts offline. */
export function createSessionStore({ tokenStore, keyValueStore }) {
  const readUser = async () => parseStoredValue(await keyValueStore.getItem(userKey), userSchema);
  const writeUser = (user) => keyValueStore.setItem(userKey, JSON.stringify(user));

  return {
    /**
     * Resolves to `{token, user}`, or to null unless both are readable. The iOS keychain outlives
     * an uninstall, so a token alone is not a session.
     */
    async read() {
      try {
        const [token, user] = await Promise.all([tokenStore.get(), readUser()]);
        return token && user ? { token, user } : null;
      } catch {
        return null;
      }
    },

    /** The user is removed first, so an interrupted write cannot pair a token with another user. */
    async write({ token, user }) {
      await keyValueStore.removeItem(userKey);
      await tokenStore.set(token);
      await writeUser(user);
    },

    /** Updates the stored user only if the session is still that user's. */
    async replaceUser(user) {
      const storedUser = await readUser();
      if (storedUser?.id === user.id) {
        await writeUser(user);
      }
    },

    async clear() {
      await Promise.all([keyValueStore.removeItem(userKey), tokenStore.clear()]);
    },
  };
}
