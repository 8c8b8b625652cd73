import { uploadDemoReplay } from '../stack/live.mjs';

/** Gives every past session its subject's slide show as a replay. */
export async function seedReplays({ language, accounts }) {
  const { api } = accounts.admin;
  const { items } = (await api.get('/me/sessions')).data;
  const pastSessions = items.filter(({ state }) => state === 'ended');
  await Promise.all(
    pastSessions.map(({ id, subject }) => uploadDemoReplay(api, id, { subject, language })),
  );
}
