import { startSandboxStore } from '@ashore/dev/sandboxStore/index.mjs';
import { seedDemo } from '@ashore/dev/seed/index.mjs';
import { getFreePort, startTemporaryServer } from '@ashore/dev/stack/temporaryServer.mjs';
import { buildPreview, startPreviewServer } from './preview.js';

/**
 * Serves the browser preview at `appUrl`, on a new server with the demo content in `language`.
 * E2E_SKIP_BUILD=1 reuses the last export of the app.
 */
export async function startDemoApp(language, extraSettings) {
  if (!process.env.E2E_SKIP_BUILD) await buildPreview();

  const previewPort = await getFreePort();
  const appUrl = `http://127.0.0.1:${previewPort}`;
  const storePort = await getFreePort();
  const store = await startSandboxStore({ host: '127.0.0.1', port: storePort });
  const server = await startTemporaryServer({
    PUBLIC_URL: appUrl,
    AUTH_REDIRECT_URIS: `${appUrl}/`,
    ...store.settings,
    ...extraSettings,
  });
  const preview = await startPreviewServer(
    previewPort,
    server.url,
    `http://127.0.0.1:${storePort}`,
  );
  await seedDemo(server.settings, language);

  return {
    appUrl,
    settings: server.settings,
    async stop() {
      preview.stop();
      store.stop();
      await server.stop();
    },
  };
}
