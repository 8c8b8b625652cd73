import { randomUUID } from 'node:crypto';
import { createApiClient } from '@ashore/common/api/client.js';
import { createChatClient } from '@ashore/common/chat/createChatClient.js';
import { createAccount } from '@ashore/dev/stack/accounts.mjs';
import { startMailSink } from '@ashore/dev/stack/mailSink.mjs';
import { getServerUrl, startServer } from '@ashore/dev/stack/server.mjs';
import { createTemporaryDeployment, getFreePort } from '@ashore/dev/stack/temporaryServer.mjs';
import { test as baseTest, expect } from '@playwright/test';
import { scheduleClass } from './live.js';

/** Fixtures for tests that run their own `ashore serve` processes, and no browser. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  mailSink: async ({}, provide) => {
    const ports = { smtpPort: await getFreePort(), inboxPort: await getFreePort() };
    const mailSink = await startMailSink(ports);
    await provide(mailSink);
    await mailSink.stop();
  },

  /** The settings that the test's replicas share. */
  settings: async ({ mailSink }, provide) => {
    const deployment = await createTemporaryDeployment(mailSink.settings);
    await provide(deployment.settings);
    await deployment.remove();
  },

  /** Starts a process on a port of its own and returns `{settings, url, stop}`. */
  startReplica: async ({ settings: sharedSettings }, provide, testInfo) => {
    const servers = [];
    await provide(async () => {
      const port = await getFreePort();
      const settings = { ...sharedSettings, HTTP_ADDR: `127.0.0.1:${port}` };
      const server = await startServer(settings, testInfo.outputPath(`replica-${port}.log`));
      servers.push(server);
      return { settings, url: getServerUrl(settings), stop: server.stop };
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  /** A scheduled `session` with its `teacher` and `student`, whose `api` calls `teacherReplica`. */
  classroom: async ({ startReplica }, provide) => {
    const teacherReplica = await startReplica();
    const createUser = (role) =>
      createAccount(teacherReplica.settings, {
        email: `${role}@ashore.test`,
        password: 'replica-test-1',
        name: role,
        role,
      });
    const [teacher, student] = await Promise.all([createUser('admin'), createUser('student')]);
    const session = await scheduleClass({ admin: teacher, teacher });
    await teacher.api.post(`/staff/courses/${session.courseId}/roster`, { email: student.email });
    await provide({ teacherReplica, teacher, student, session });
  },

  /** Connects the app's chat client to the classroom on `replica`, and returns it once joined. */
  joinChat: async ({ classroom }, provide) => {
    const chats = [];
    await provide(async ({ url: baseUrl }, { token }) => {
      const chat = createChatClient({
        baseUrl,
        sessionId: classroom.session.id,
        client: createApiClient({ baseUrl, token }),
        getToken: () => token,
        createId: randomUUID,
      });
      chats.push(chat);
      chat.connect();
      await expect.poll(() => chat.getState().connectionState).toBe('connected');
      return chat;
    });
    chats.forEach((chat) => chat.disconnect());
  },
});
