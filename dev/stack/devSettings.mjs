import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import getPort, { portNumbers } from 'get-port';
import { getDevConsoleUrl } from './console.mjs';
import { getLocalDatabaseUrl } from './database.mjs';
import { dataDirectory } from './paths.mjs';

const portRangeSize = 50;

/** Returns `preferredPort`, or the next free port when it is in use. */
export function findPort(preferredPort) {
  return getPort({ port: portNumbers(preferredPort, preferredPort + portRangeSize) });
}

/** Returns the address at which a phone on the same network reaches this machine. */
export function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.DEV_HOST ?? lanAddress?.address ?? 'localhost';
}

/** The key is kept between runs, so that a restart signs nobody out. */
function loadSecretKey() {
  const file = join(dataDirectory, 'secret-key');
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/** Returns the server's settings for `npm run dev`. */
export function buildDevSettings({ host, serverPort, expoPort, consolePort }) {
  const mediaDirectory = join(dataDirectory, 'media');
  mkdirSync(mediaDirectory, { recursive: true });
  const redirectUris = [...new Set([host, 'localhost', '127.0.0.1'])].flatMap((name) => [
    `http://${name}:${expoPort}/`,
    `exp://${name}:${expoPort}/--/auth`,
  ]);
  return {
    DATABASE_URL: process.env.DATABASE_URL ?? getLocalDatabaseUrl('ashore_dev'),
    HTTP_ADDR: `${host === 'localhost' ? '127.0.0.1' : ''}:${serverPort}`,
    PUBLIC_URL: `http://${host}:${serverPort}`,
    SECRET_KEY: loadSecretKey(),
    MEDIA_DIR: mediaDirectory,
    AUTH_REDIRECT_URIS: [...redirectUris, `${getDevConsoleUrl(consolePort)}callback`].join(','),
  };
}
