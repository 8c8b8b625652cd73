import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));
export const devDirectory = join(rootDirectory, 'dev');

/** Build output and local state. It is outside both Expo roots, so Metro never reads it. */
export const dataDirectory = join(rootDirectory, '.data');
export const serverBinary = join(
  dataDirectory,
  process.platform === 'win32' ? 'ashore.exe' : 'ashore',
);
