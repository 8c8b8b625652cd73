import { join } from 'node:path';
import { execa } from 'execa';
import { rootDirectory } from './paths.mjs';
import { waitForHttp } from './waitForHttp.mjs';

const viteOptions = { cwd: join(rootDirectory, 'console'), preferLocal: true, stderr: 'inherit' };

/** The host is localhost because the console's sign-in needs a secure context. */
export function getDevConsoleUrl(port) {
  return `http://localhost:${port}/console/`;
}

/** Starts Vite's development server for the console, which calls the API at `serverUrl`. */
export async function startDevConsole(port, serverUrl) {
  const subprocess = execa('vite', ['--port', String(port), '--strictPort'], {
    ...viteOptions,
    env: { VITE_API_URL: serverUrl },
    stdin: 'pipe',
    stdout: 'ignore',
    reject: false,
  });
  await waitForHttp(getDevConsoleUrl(port), subprocess, 'vite exited while starting');
}

export async function buildConsole(outputDirectory) {
  await execa('vite', ['build', '--outDir', outputDirectory], viteOptions);
}
