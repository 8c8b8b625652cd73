import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { createTemporaryDatabase, dropDatabase } from './database.mjs';
import { dataDirectory } from './paths.mjs';
import { buildServer, getServerUrl, runServerCommand, startServer } from './server.mjs';

export function getFreePort() {
  return getPort({ host: '127.0.0.1' });
}

/** Creates a migrated database and a media directory. Returns their `settings` and `remove`. */
export async function createTemporaryDeployment(extraSettings) {
  const address = `127.0.0.1:${await getFreePort()}`;
  const settings = {
    DATABASE_URL: await createTemporaryDatabase(),
    HTTP_ADDR: address,
    PUBLIC_URL: `http://${address}`,
    SECRET_KEY: randomBytes(32).toString('hex'),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'ashore-media-')),
    ...extraSettings,
  };
  await runServerCommand(settings, ['migrate']);
  return {
    settings,
    async remove() {
      await dropDatabase(settings.DATABASE_URL);
      await rm(settings.MEDIA_DIR, { recursive: true });
    },
  };
}

/**
 * Builds and starts the server on loopback with a new database and media directory, for browser
 * tests and benchmarks. `stop` deletes both. The log is kept in .data/temporary-server.log.
 */
export async function startTemporaryServer(extraSettings = {}) {
  await buildServer();
  const { settings, remove } = await createTemporaryDeployment(extraSettings);
  const logFile = join(dataDirectory, 'temporary-server.log');
  await rm(logFile, { force: true });
  const server = await startServer(settings, logFile);
  return {
    settings,
    url: getServerUrl(settings),
    pid: server.pid,
    async stop() {
      await server.stop();
      await remove();
    },
  };
}
