import { join } from 'node:path';
import { buildConsole } from '@ashore/dev/stack/console.mjs';
import { startMailSink } from '@ashore/dev/stack/mailSink.mjs';
import { dataDirectory } from '@ashore/dev/stack/paths.mjs';
import { getFreePort } from '@ashore/dev/stack/temporaryServer.mjs';
import { startDemoApp } from './startDemoApp.js';

/**
 * Starts one seeded server for all tests and returns the teardown. DEMO_LANGUAGE picks the edition
 * of the demo content.
 */
export default async function startStack() {
  const consoleDirectory = join(dataDirectory, 'console');
  await buildConsole(consoleDirectory);
  const mailSink = await startMailSink({
    smtpPort: await getFreePort(),
    inboxPort: await getFreePort(),
  });
  const { appUrl, settings, stop } = await startDemoApp(process.env.DEMO_LANGUAGE ?? 'en', {
    CONSOLE_DIR: consoleDirectory,
    ...mailSink.settings,
  });
  process.env.E2E_STACK = JSON.stringify({ appUrl, inboxUrl: mailSink.inboxUrl, settings });

  return async () => {
    await stop();
    await mailSink.stop();
  };
}
