import { join } from 'node:path';
import { startSandboxStore } from '@ashore/dev/sandboxStore/index.mjs';
import { seedDemo } from '@ashore/dev/seed/index.mjs';
import { buildConsole } from '@ashore/dev/stack/console.mjs';
import { startMailSink } from '@ashore/dev/stack/mailSink.mjs';
import { dataDirectory } from '@ashore/dev/stack/paths.mjs';
import { getFreePort, startTemporaryServer } from '@ashore/dev/stack/temporaryServer.mjs';
import { buildPreview, startPreviewServer } from './preview.js';

/**
 * Starts one seeded server for all tests and returns the teardown. E2E_SKIP_BUILD=1 reuses the
 * last export of the app; DEMO_LANGUAGE picks the edition of the demo content.
 */
export default async function startStack() {
  if (!process.env.E2E_SKIP_BUILD) await buildPreview();
  const consoleDirectory = join(dataDirectory, 'console');
  await buildConsole(consoleDirectory);

  const previewPort = await getFreePort();
  const appUrl = `http://127.0.0.1:${previewPort}`;
  const mailSink = await startMailSink({
    smtpPort: await getFreePort(),
    inboxPort: await getFreePort(),
  });
  const storePort = await getFreePort();
  const store = await startSandboxStore({ host: '127.0.0.1', port: storePort });
  const server = await startTemporaryServer({
    PUBLIC_URL: appUrl,
    AUTH_REDIRECT_URIS: `${appUrl}/`,
    CONSOLE_DIR: consoleDirectory,
    ...mailSink.settings,
    ...store.settings,
  });
  const preview = await startPreviewServer(
    previewPort,
    server.url,
    `http://127.0.0.1:${storePort}`,
  );
  await seedDemo(server.settings, process.env.DEMO_LANGUAGE ?? 'en');

  const stack = { appUrl, inboxUrl: mailSink.inboxUrl, settings: server.settings };
  process.env.E2E_STACK = JSON.stringify(stack);

  return async () => {
    preview.stop();
    store.stop();
    await server.stop();
    await mailSink.stop();
  };
}
