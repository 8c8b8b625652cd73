import { addSessions } from '@ashore/dev/stack/courses.mjs';
import { queryDatabase } from '@ashore/dev/stack/database.mjs';
import { startDemoBroadcast } from '@ashore/dev/stack/live.mjs';
import { createOwners } from '@ashore/dev/stack/owners.mjs';
import { expect } from '@playwright/test';
import { addDays } from 'date-fns';
import { startAudience } from '../support/audience.js';
import { test } from '../support/replicas.js';

const getPlaylistPath = async ({ api }, session) =>
  (await api.post(`/sessions/${session.id}/playback-link`)).data.url;

async function fetchLastSegmentNumber(replica, playlistPath) {
  const playlist = await (await fetch(replica.url + playlistPath)).text();
  return Number(playlist.match(/(\d+)\.ts\s*$/)[1]);
}

test('a question and its tick cross between processes', async ({
  classroom: { teacherReplica, teacher, student },
  startReplica,
  joinChat,
}) => {
  const teacherChat = await joinChat(teacherReplica, teacher);
  const studentChat = await joinChat(await startReplica(), student);

  await studentChat.actions.sendMessage({ text: 'Why?', isQuestion: true });
  await expect.poll(() => teacherChat.getState().storedMessages).toMatchObject([{ text: 'Why?' }]);
  await teacherChat.actions.markAnswered(teacherChat.getState().storedMessages[0].id);

  await expect
    .poll(() => studentChat.getState().storedMessages)
    .toMatchObject([{ answered: true }]);
});

test('the session state crosses between processes', async ({
  classroom: { teacher, student, session },
  startReplica,
  joinChat,
}) => {
  const studentChat = await joinChat(await startReplica(), student);
  const broadcastPath = `/staff/sessions/${session.id}/broadcast`;

  await teacher.api.put(broadcastPath);
  await expect.poll(studentChat.getState).toMatchObject({ sessionState: 'live' });
  await teacher.api.delete(broadcastPath);

  await expect
    .poll(studentChat.getState)
    .toMatchObject({ sessionState: 'ended', isReplayMissing: true });
});

test('a revocation ends the chat on the other process', async ({
  classroom: { teacher, student, session },
  startReplica,
  joinChat,
}) => {
  const studentChat = await joinChat(await startReplica(), student);

  await teacher.api.delete(`/staff/courses/${session.courseId}/roster/${student.user.id}`);

  await expect.poll(() => studentChat.getState().error?.code).toBe('course_not_owned');
});

test('signing out ends the chat on the other process', async ({
  classroom: { student },
  startReplica,
  joinChat,
}) => {
  const studentChat = await joinChat(await startReplica(), student);

  await student.api.delete('/auth/session');

  await expect.poll(() => studentChat.getState().error?.code).toBe('unauthenticated');
});

test('two processes that start together mail each notice once', async ({
  classroom: { teacherReplica, teacher, session },
  startReplica,
  settings,
  mailSink,
}) => {
  const titles = Array.from({ length: 20 }, (_, index) => `Lesson ${index + 1}`);
  const firstStart = addDays(new Date(), 1);
  for (const { id } of await addSessions(teacher.api, session.courseId, { titles, firstStart })) {
    await teacher.api.put(`/staff/sessions/${id}/cancellation`);
  }
  await teacherReplica.stop();

  // A process runs every job when it starts.
  await Promise.all([startReplica(), startReplica()]);

  const unsentSql = 'SELECT FROM session_notices UNION ALL SELECT FROM outbox_messages';
  await expect.poll(() => queryDatabase(settings.DATABASE_URL, unsentSql)).toEqual([]);
  const messages = await (await fetch(`${mailSink.inboxUrl}/email`)).json();
  const actualTitles = messages.map(({ subject }) => subject.match(/Lesson \d+/)[0]);
  expect(actualTitles.sort()).toEqual(titles.sort());
});

test('a class goes on when the viewers’ process is killed', async ({
  classroom: { teacherReplica, teacher, student, session },
  startReplica,
  joinChat,
}) => {
  const viewerReplica = await startReplica();
  const teacherChat = await joinChat(teacherReplica, teacher);
  const lostChat = await joinChat(viewerReplica, student);
  const broadcast = await startDemoBroadcast(teacher.api, session.id);
  let playlistPath;
  await expect(async () => (playlistPath = await getPlaylistPath(student, session))).toPass();
  const segmentNumber = await fetchLastSegmentNumber(viewerReplica, playlistPath);

  await viewerReplica.stop('SIGKILL');
  await teacherChat.actions.sendMessage({ text: 'Still here', isQuestion: false });

  await expect.poll(() => lostChat.getState().connectionState).toBe('reconnecting');
  // A load balancer would send the student's reconnection to the remaining process.
  const studentChat = await joinChat(teacherReplica, student);
  expect(studentChat.getState().storedMessages).toMatchObject([{ text: 'Still here' }]);
  await expect
    .poll(() => fetchLastSegmentNumber(teacherReplica, playlistPath))
    .toBeGreaterThan(segmentNumber + 1);
  await broadcast.stop();
  await expect.poll(() => studentChat.getState().sessionState).toBe('replay_ready');
});

test('5,000 clients that reconnect at once recover on the other process', async ({
  classroom: { teacherReplica, teacher, session },
  settings,
  startReplica,
  joinChat,
}) => {
  test.slow();
  const tokens = await createOwners(settings, session.courseId, 5000);
  const [viewerReplica, teacherChat] = await Promise.all([
    startReplica(),
    joinChat(teacherReplica, teacher),
  ]);
  const audience = await startAudience({
    sessionId: session.id,
    tokens,
    firstUrl: viewerReplica.url,
    fallbackUrl: teacherReplica.url,
  });

  await viewerReplica.stop('SIGKILL');
  await audience.waitForReconnection();
  await teacherChat.actions.sendMessage({ text: 'Welcome back', isQuestion: false });

  await expect.poll(() => audience.countRecipients('Welcome back')).toBe(tokens.length);
});
