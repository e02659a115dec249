/** `npm run dev`: the API, a mail catcher and the app, with sample data. `--phone` serves a phone. */
import { networkInterfaces } from 'node:os';

import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';

import { blame, readConfig, SettingsError } from '../../server/src/config';
import { Database } from '../../server/src/platform/database';
import { smtpMailer } from '../../server/src/platform/mail';
import { createServer } from '../../server/src/server';
import { createDatabaseIfMissing, databaseUrl } from './databases';
import { runExpo } from './expo';
import { startMailCatcher } from './mail-catcher';
import { prepareSamples } from './sample-data';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sample-people';
import { SAMPLE_OPERATOR } from './sample-reports';

const forPhone = process.argv.includes('--phone');

function explainAndExit(error: unknown): never {
  if (!(error instanceof SettingsError)) throw error;
  console.error(`${error.message}
Set DATABASE_URL to a running server and a role that may create databases, for example
  DATABASE_URL=postgres://user:password@127.0.0.1:5432/racord_dev`);
  process.exit(1);
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.HOST ?? found?.address ?? '127.0.0.1';
}

await createDatabaseIfMissing().catch(blame('DATABASE_URL')).catch(explainAndExit);

const host = forPhone ? lanAddress() : '127.0.0.1';
const port = await getPort({ port: 3000 });
const appPort = await getPort({ port: 8081 });
const apiUrl = `http://${host}:${port}`;
const appUrl = `http://localhost:${appPort}`;

const smtp = await startMailCatcher((recipient, { subject = '', text = '' }) => {
  console.log(`\n── Mail to ${recipient}: ${subject}\n${text.trim()}\n──\n`);
});

const config = {
  ...readConfig({
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Racord <alerte@example.com>',
    OPERATOR_EMAILS: SAMPLE_OPERATOR,
    PHOTO_DIR: 'dev/.data/photos',
    CORS_ORIGIN: `${appUrl},http://127.0.0.1:${appPort}`,
  }),
  // The settings refuse plain http on a network, which is right everywhere but here.
  PUBLIC_URL: apiUrl,
};
const app = await createServer({
  config,
  mailer: smtpMailer(config),
  clock: () => new Date(),
}).catch(explainAndExit);

const db = new Database(databaseUrl, { connections: 1, timeoutMs: 60_000 });
await prepareSamples({ config, db, now: new Date() });
await db.end();
await app.listen({ host, port });

const start = ['start', '--port', String(appPort)];
const expo = forPhone
  ? runExpo('.', start, { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host })
  : runExpo('dev', [...start, '--localhost'], {
      EXPO_PUBLIC_PREVIEW_API: apiUrl,
      EXPO_NO_QR_CODE: '1',
    });

const { close } = closeWithGrace({ delay: 5000, logger: false }, async ({ err }) => {
  if (err) console.error(err);
  expo.removeAllListeners('exit').kill();
  await app.close();
  await smtp.stop();
});
expo.on('exit', close);

console.log(`
Racord is running. Ctrl-C stops it.

  App       ${forPhone ? 'scan the QR code below with a development build' : `${appUrl}  (each tab is its own phone)`}
  API       ${apiUrl}
  Console   ${apiUrl}/console  (ask for a link as ${SAMPLE_OPERATOR}; mail is printed here)

Sample logins, all with the password ${SAMPLE_PASSWORD}:
${Object.entries(SAMPLE_LOGINS)
  .map(([who, email]) => `  ${who.padEnd(10)}${email}`)
  .join('\n')}

A Sanitary request (Sanitare) in Cluj-Napoca alerts ${SAMPLE_LOGINS.installer}.
`);
