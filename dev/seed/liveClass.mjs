import { signIn } from '../stack/accounts.mjs';
import { addSessions } from '../stack/courses.mjs';
import { startDemoBroadcast } from '../stack/live.mjs';
import { addDemoChat } from './chat.mjs';
import { getLogin } from './logins.mjs';

const titles = { en: 'Limits: live revision', zh: '极限专题直播复习' };

/** Returns the demo class if the last run left it live, or adds one to the teacher's first course. */
async function findOrAddSession(api, language) {
  const { items } = (await api.get('/me/sessions')).data;
  const title = titles[language];
  const liveSession = items.find((session) => session.state === 'live' && session.title === title);
  if (liveSession) return liveSession;
  const series = { titles: [title], firstStart: new Date(), durationMin: 45 };
  const [session] = await addSessions(api, items[0].courseId, series);
  return session;
}

/** Streams a class of the test teacher until this process exits or a studio takes it over. */
export async function startLiveClass(settings, language) {
  const { api } = await signIn(settings, getLogin('teacher'));
  const session = await findOrAddSession(api, language);
  const { finished } = await startDemoBroadcast(api, session.id, { language });
  await addDemoChat(settings, [session.id], { subject: 'maths', language });
  finished.then((error) =>
    console.log(`The demo class stopped: ${error?.code ?? 'ffmpeg exited'}`),
  );
}
