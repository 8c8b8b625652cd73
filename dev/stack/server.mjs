import { join } from 'node:path';
import { execa } from 'execa';
import { rootDirectory, serverBinary } from './paths.mjs';
import { waitForHttp } from './waitForHttp.mjs';

export async function buildServer() {
  await execa('go', ['build', '-o', serverBinary, './cmd/ashore'], {
    cwd: join(rootDirectory, 'server'),
    stderr: 'inherit',
  });
}

/** Runs an `ashore` command with `settings` as its environment. `options` go to execa. */
export function runServerCommand(settings, commandArguments, options) {
  return execa(serverBinary, commandArguments, { env: settings, ...options });
}

/** Returns the loopback address of the server that runs with `settings`. */
export function getServerUrl(settings) {
  return `http://127.0.0.1:${settings.HTTP_ADDR.split(':').at(-1)}`;
}

/** Starts `ashore serve` and resolves once it is healthy. Its log is appended to `logFile`. */
export async function startServer(settings, logFile) {
  const logOutput = { file: logFile, append: true };
  const subprocess = runServerCommand(settings, ['serve'], {
    stdout: logOutput,
    stderr: logOutput,
    buffer: false,
    reject: false,
  });
  const healthUrl = `${getServerUrl(settings)}/healthz`;
  await waitForHttp(healthUrl, subprocess, `ashore serve exited; see ${logFile}`);
  return {
    pid: subprocess.pid,
    async stop(signal = 'SIGTERM') {
      subprocess.kill(signal);
      await subprocess;
    },
  };
}
