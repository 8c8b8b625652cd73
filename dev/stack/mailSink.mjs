import { promisify } from 'node:util';
import MailDev from 'maildev';

/** Starts an SMTP server on loopback that keeps every message and shows it at `inboxUrl`. */
export async function startMailSink({ smtpPort, inboxPort }) {
  const host = '127.0.0.1';
  const sink = new MailDev({ ip: host, smtp: smtpPort, webIp: host, web: inboxPort, silent: true });
  await promisify(sink.listen)();
  return {
    settings: {
      SMTP_URL: `smtp://${host}:${smtpPort}`,
      MAIL_FROM: 'Ashore <no-reply@ashore.test>',
    },
    inboxUrl: `http://${host}:${inboxPort}`,
    stop: promisify(sink.close),
  };
}
