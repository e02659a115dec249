/** One whole server process, short of listening: a migrated database, the app and its jobs. */
import { mkdir } from 'node:fs/promises';

import type { FastifyInstance } from 'fastify';

import { writeAlertMail } from './alert-mail/write-alert-mail';
import { buildApp } from './app';
import { blame } from './config';
import { MailSender } from './mail/sender';
import { migrate } from './migrate';
import { Database } from './platform/database';
import { keepRunning } from './platform/keep-running';
import type { Services } from './platform/services';
import { checkSignalsArrive } from './realtime/listener';
import { runJobs } from './tasks';

export async function createServer(given: Omit<Services, 'db'>): Promise<FastifyInstance> {
  const { DATABASE_URL, PHOTO_DIR } = given.config;
  await mkdir(PHOTO_DIR, { recursive: true }).catch(blame('PHOTO_DIR'));
  await checkSignalsArrive(DATABASE_URL).catch(blame('DATABASE_URL'));
  await migrate(DATABASE_URL).catch(blame('DATABASE_URL'));

  // Calls get a pool of their own, so that no backlog of jobs or mail makes them wait.
  // With the 5 for searches and the one that listens, that is 20: PgBouncer's default pool.
  const callsDb = new Database(DATABASE_URL, { connections: 9, timeoutMs: 4000 });
  const jobsDb = new Database(DATABASE_URL, { connections: 5, timeoutMs: 60_000 });
  const app = await buildApp({ ...given, db: callsDb });
  const stopJobs = keepRunning(
    (stopping) => runJobs({ ...given, db: jobsDb }, app.log, stopping),
    (err) => app.log.warn({ err }, 'jobs lost the database'),
  );
  const sender = new MailSender({ ...given, db: jobsDb }, writeAlertMail, app.log);
  app.addHook('onClose', async () => {
    await Promise.all([stopJobs(), sender.stop()]);
    await Promise.all([callsDb.end(), jobsDb.end()]);
  });
  return app;
}
