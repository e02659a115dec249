import { afterAll, beforeEach } from 'vitest';

import { readConfig } from '../../server/src/config';
import { Database } from '../../server/src/platform/database';
import { smtpMailer } from '../../server/src/platform/mail';
import { scopeOf } from '../../server/src/platform/services';
import { createServer } from '../../server/src/server';
import { createTasks } from '../../server/src/tasks';
import { people } from './api';
import { startSurroundings } from './surroundings';

/** The real server for one test file, emptied before each test, with a clock that tests can move. */
export async function serverForTests(settings = {}) {
  const around = await startSurroundings();
  const config = readConfig({ ...around.settings, ...settings });
  let fixedTime;
  const given = {
    config,
    mailer: smtpMailer(config),
    clock: () => new Date(fixedTime ?? Date.now()),
  };
  const app = await createServer(given);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const db = new Database(config.DATABASE_URL, { connections: 2, timeoutMs: 30_000 });
  const confirm = async (user) =>
    user.post('/auth/email/confirm', { code: await around.nextCode(user.email) });

  beforeEach(async () => {
    fixedTime = undefined;
    around.relay.follow();
    await around.empty();
  });
  afterAll(async () => {
    await app.close();
    await db.end();
    await around.stop();
  });

  return {
    ...around,
    ...people(url),
    url,
    setTime: (time) => void (fixedTime = time),
    /** A call that skips the network, for sending thousands. */
    inject: (call) => app.inject(call),
    /** For calling the server's functions directly. */
    scope: () => scopeOf({ ...given, db }),
    /** Runs a timed job now. */
    runJob: (name) => createTasks({ ...given, db })[name]({}),
    confirm,
    /** The account that is being made, once its address is confirmed. */
    confirmed: (made) => made.then(confirm).then(() => made),
    /** Follows a link that the server gave out. */
    follow: (link, init?) => fetch(link.replace(config.PUBLIC_URL, url), init),
  };
}
