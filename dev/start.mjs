// `npm run dev`: starts the server, a mail sink, the sandbox store, the console and Expo.
// Arguments go to `expo start`.
import { join } from 'node:path';
import { execa } from 'execa';
import { startLiveClass } from './seed/liveClass.mjs';
import { sandboxStorePath, startSandboxStore } from './sandboxStore/index.mjs';
import { getLogin, logins } from './seed/logins.mjs';
import { seedOnce } from './seed/seedOnce.mjs';
import { getDevConsoleUrl, startDevConsole } from './stack/console.mjs';
import { buildDevSettings, findPort, getLanHost } from './stack/devSettings.mjs';
import { startMailSink } from './stack/mailSink.mjs';
import { dataDirectory, devDirectory } from './stack/paths.mjs';
import { preparePrerequisites } from './stack/prerequisites.mjs';
import { buildServer, runServerCommand, startServer } from './stack/server.mjs';

const expoArguments = process.argv.slice(2);
const demoLanguage = process.env.DEMO_LANGUAGE ?? 'en';
const serverLogFile = join(dataDirectory, 'server.log');

function printInstructions({ host, expoPort, consolePort, settings, inboxUrl, storeUrl }) {
  const loginLines = Object.keys(logins)
    .map((key) => getLogin(key))
    .map(({ email, password, description }) => `  ${email.padEnd(22)}${password}  ${description}`);
  console.log(`
Ashore is running. Ctrl-C stops everything.

  Phone     open exp://${host}:${expoPort} in Expo Go, or scan the code below
  Browser   http://localhost:${expoPort}
  Console   ${getDevConsoleUrl(consolePort)}
  Server    ${settings.PUBLIC_URL} (log: ${serverLogFile})
  Mail      ${inboxUrl}
  Store     ${storeUrl}/tester

Test logins
${loginLines.join('\n')}
`);
}

function runExpo({ host, expoPort, settings, storeUrl }) {
  return execa('expo', ['start', '--port', String(expoPort), ...expoArguments], {
    cwd: devDirectory,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
    env: {
      EXPO_PUBLIC_API_URL: settings.PUBLIC_URL,
      EXPO_PUBLIC_SANDBOX_STORE_URL: storeUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}

async function runDevStack() {
  const host = expoArguments.includes('--localhost') ? 'localhost' : getLanHost();
  const expoPort = await findPort(8081);
  const consolePort = await findPort(5173);
  const settings = buildDevSettings({
    host,
    expoPort,
    consolePort,
    serverPort: await findPort(8000),
  });
  await preparePrerequisites(settings.DATABASE_URL);

  console.log('Building the server…');
  await buildServer();
  await runServerCommand(settings, ['migrate']);
  const mailSink = await startMailSink({
    smtpPort: await findPort(1025),
    inboxPort: await findPort(1080),
  });
  const storePort = await findPort(8200);
  const storeUrl = `http://${host}:${storePort}${sandboxStorePath}`;
  const store = await startSandboxStore({
    host: host === 'localhost' ? '127.0.0.1' : undefined,
    port: storePort,
    ledgerFile: join(dataDirectory, 'sandbox-store.json'),
  });
  await startServer({ ...settings, ...mailSink.settings, ...store.settings }, serverLogFile);
  await seedOnce(settings, demoLanguage);
  await startLiveClass(settings, demoLanguage);
  await startDevConsole(consolePort, settings.PUBLIC_URL);

  printInstructions({
    host,
    expoPort,
    consolePort,
    settings,
    inboxUrl: mailSink.inboxUrl,
    storeUrl,
  });
  const expo = await runExpo({ host, expoPort, settings, storeUrl });
  return expo.exitCode ?? 0;
}

// execa terminates every subprocess when this process exits.
try {
  process.exit(await runDevStack());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
