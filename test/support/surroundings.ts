import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createThrowAwayDatabase, runOnce } from '../../dev/server/databases';
import { startRelay } from './relay';

/** Waits for `find` to give something. */
export async function eventually(find) {
  for (let tries = 0; tries < 1600; tries++) {
    const found = await find();
    if (found) return found;
    await sleep(25);
  }
  throw new Error(`Never came true: ${find}`);
}

/** All that a server needs around it: a throw-away database, an SMTP server and a photo folder. */
export async function startSurroundings() {
  const database = await createThrowAwayDatabase();
  const query = (text, values?) => runOnce(database.url, text, values);
  // Neither Bucharest nor the zone of the test process.
  await query(
    `DO $$ BEGIN EXECUTE format('ALTER DATABASE %I SET timezone = ''Asia/Tokyo''', current_database()); END $$`,
  );
  const photoDir = await mkdtemp(join(tmpdir(), 'racord-photos-'));
  const relay = await startRelay();
  const { inbox } = relay;
  const codeIn = (mail) => /^\d{6}$/m.exec(mail.text)?.[0];
  const endWaits = () =>
    query(`
      UPDATE outbox SET due_at = now() WHERE due_at > now() AND NOT in_flight;
      SELECT FROM graphile_worker.reschedule_jobs(
        ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now()), run_at := now())`);

  return {
    query,
    photoDir,
    inbox,
    relay,
    settings: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://racord.example',
      SMTP_URL: relay.url,
      MAIL_FROM: 'Racord <alerte@racord.example>',
      PHOTO_DIR: photoDir,
      LOG_LEVEL: 'error',
    },
    alertMails: (user) =>
      inbox.filter((mail) => mail.to === user.email && mail.headers.has('list')),
    /** Takes the next mailed code out of the inbox. */
    async nextCode(email) {
      const mail = await eventually(() => inbox.find((mail) => mail.to === email && codeIn(mail)));
      inbox.splice(inbox.indexOf(mail), 1);
      return codeIn(mail);
    },
    /** Ends every wait and backoff, and settles once no mail is left to send. */
    letMailGoOut: () =>
      eventually(async () => {
        await endWaits();
        const left = await query(`
          SELECT FROM notifications WHERE awaits_mail
          UNION ALL SELECT FROM outbox WHERE due_at IS NOT NULL`);
        return left.length === 0;
      }),
    endWaits,
    /** Retried, since a job that is still running can deadlock with it. */
    empty: () =>
      eventually(() => query('TRUNCATE profiles, allowances CASCADE').catch(() => undefined)),
    stopSmtp: relay.stop,
    startSmtp: relay.start,
    async stop() {
      await relay.stop();
      await database.drop();
      await rm(photoDir, { recursive: true, force: true });
    },
  };
}
