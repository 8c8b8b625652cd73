import { execa } from 'execa';
import { rootDirectory } from './paths.mjs';
import { waitForHttp } from './waitForHttp.mjs';

/** Starts an SMTP server on loopback that keeps every message and shows it at `inboxUrl`. */
export async function startMailSink({ smtpPort, inboxPort }) {
  const host = '127.0.0.1';
  const inboxUrl = `http://${host}:${inboxPort}`;
  const subprocess = execa({
    preferLocal: true,
    localDir: rootDirectory,
    reject: false,
  })`maildev --silent --ip ${host} --smtp ${smtpPort} --web-ip ${host} --web ${inboxPort}`;
  await waitForHttp(`${inboxUrl}/healthz`, subprocess, 'maildev exited while starting');
  return {
    settings: {
      SMTP_URL: `smtp://${host}:${smtpPort}`,
      MAIL_FROM: 'Ashore <no-reply@ashore.test>',
    },
    inboxUrl,
    async stop() {
      subprocess.kill('SIGKILL');
      await subprocess;
    },
  };
}
