import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { sandboxStorePath } from '@ashore/dev/sandboxStore/index.mjs';
import { dataDirectory, devDirectory } from '@ashore/dev/stack/paths.mjs';
import { execa } from 'execa';
import { createProxyServer } from 'httpxy';
import sirv from 'sirv';

const previewDirectory = join(dataDirectory, 'preview');

/** Exports the dev entry point for the browser. */
export async function buildPreview() {
  const options = ['--platform', 'web', '--max-workers', '2', '--output-dir', previewDirectory];
  await execa('expo', ['export', ...options], {
    cwd: devDirectory,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

/** Serves the exported app on `port` and forwards every other request to the store or the server. */
export async function startPreviewServer(port, serverUrl, storeUrl) {
  const serveFile = sirv(previewDirectory, { etag: true });
  const proxy = createProxyServer();
  const server = createServer((request, response) => {
    const target = request.url.startsWith(sandboxStorePath) ? storeUrl : serverUrl;
    serveFile(request, response, () =>
      proxy.web(request, response, { target }).catch(() => response.destroy()),
    );
  });
  server.on('upgrade', (request, socket, head) => {
    proxy.ws(request, socket, { target: serverUrl }, head).catch(() => socket.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
