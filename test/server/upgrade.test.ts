/** `test/releases/1.0.0` holds what that release stored in a working day, and what it then answered. */
import { createHash, randomInt, randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';

import { runner } from 'node-pg-migrate';
import { afterAll, expect, test } from 'vitest';

import { hashSecret } from '../../server/src/auth/hashing';
import { readConfig } from '../../server/src/config';
import { migrate } from '../../server/src/migrate';
import { Database } from '../../server/src/platform/database';
import { smtpMailer } from '../../server/src/platform/mail';
import { createServer } from '../../server/src/server';
import { createTasks } from '../../server/src/tasks';
import replies from '../releases/1.0.0/replies.json';
import tables from '../releases/1.0.0/tables.json';
import { caller, requestBody } from '../support/api';
import { hoursFromNow } from '../support/places';
import { startSurroundings } from '../support/surroundings';

const THAT_DAY = new Date('2026-09-14T09:00:00Z');
/** Their values now stand elsewhere, and the replies show that they arrived. */
const MOVED_COLUMNS = ['opened', 'inactive_from', 'inactive_until'];
/** Rows that last a day at most, and whose shape has changed. */
const PASSING_TABLES = ['email_codes', 'allowances'];

const around = await startSurroundings();
const config = readConfig(around.settings);
const databaseUrl = config.DATABASE_URL;
const tokens = new Map(tables.profiles.map(({ id }) => [id, randomUUID()]));
const tokenHash = (userId) => createHash('sha256').update(tokens.get(userId)).digest('hex');
for (const session of tables.sessions) session.token_hash = tokenHash(session.user_id);
for (const device of tables.device_tokens) device.session_hash = tokenHash(device.user_id);

const mailedCode = String(randomInt(100_000, 1_000_000));
for (const row of tables.email_codes)
  Object.assign(row, {
    code_hash: await hashSecret(mailedCode, row.user_id),
    expires_at: hoursFromNow(0.2),
  });

await runner({
  databaseUrl,
  dir: 'server/migrations',
  migrationsTable: 'migrations',
  direction: 'up',
  count: 4,
  log() {},
});
const inserts = Object.entries(tables).map(([table, [row]], index) => {
  const columns = Object.keys(row).map((name) => `"${name}"`);
  return `${table}_rows AS (INSERT INTO ${table} (${columns}) OVERRIDING SYSTEM VALUE
    SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $${index + 1}))`;
});
await around.query(
  `WITH ${inserts} SELECT`,
  Object.values(tables).map((rows) => JSON.stringify(rows)),
);
for (const [table, [row]] of Object.entries(tables))
  if ('seq' in row) await around.query(`ALTER TABLE ${table} ALTER seq RESTART 1000`);
await cp('test/releases/1.0.0/photos', around.photoDir, { recursive: true });

async function storedRows() {
  const lasting = Object.entries(tables).filter(([table]) => !PASSING_TABLES.includes(table));
  return Promise.all(
    lasting.map(([table, [row]]) => {
      const columns = Object.keys(row).filter((name) => !MOVED_COLUMNS.includes(name));
      return around.query(
        `SELECT ${columns.map((name) => `"${name}"`)} FROM ${table} ORDER BY 1, 2`,
      );
    }),
  );
}
const before = await storedRows();
await migrate(databaseUrl);
const after = await storedRows();

const app = await createServer({ config, mailer: smtpMailer(config), clock: () => THAT_DAY });
const url = await app.listen({ host: '127.0.0.1', port: 0 });
const db = new Database(databaseUrl, { connections: 1, timeoutMs: 30_000 });
const runJob = (name, time) => createTasks({ config, db, clock: () => new Date(time) })[name]({});
afterAll(async () => {
  await app.close();
  await db.end();
  await around.stop();
});

const idOf = (email) => tables.profiles.find((profile) => profile.email === email).id;
const signedIn = (email) => caller(url, tokens.get(idOf(email)));
const titled = (title) => tables.requests.find((request) => request.title === title);
const client = signedIn('client@example.com');

test('the migrations change no stored value', () => {
  expect(after).toEqual(before);
});

test.each(replies)(
  '$email still gets from $path all that they did',
  async ({ email, path, reply }) => {
    expect((await signedIn(email).call('GET', path)).body).toMatchObject(reply);
  },
);

test('its photos and idempotency keys still work', async () => {
  const { id, photos } = await client.post('/requests', requestBody(), {
    'idempotency-key': 'first-draft',
  });
  expect(id).toBe(titled('Deschisă').id);
  const photo = await fetch(photos[0].url.replace(config.PUBLIC_URL, url));
  expect([photo.status, photo.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
});

test('a code that it had mailed still confirms the address', async () => {
  const newcomer = signedIn('unpublished@example.com');
  await newcomer.post('/auth/email/confirm', { code: mailedCode });
  expect((await newcomer.get('/me')).emailConfirmed).toBe(true);
});

test('an alert that was waiting is mailed', async () => {
  await runJob('queue_alert_mail', '2026-09-14T09:01:00Z');
  await around.letMailGoOut();
  expect(around.alertMails({ email: 'worker@example.com' })).toMatchObject([
    { subject: expect.stringContaining('Fără oferte') },
  ]);
});

test('its requests get no timed alerts', async () => {
  await runJob('follow_up_requests', '2026-09-15T09:00:00Z');
  expect(await around.query('SELECT FROM notifications')).toHaveLength(tables.notifications.length);
});

test('a new review counts together with the old ones', async () => {
  const path = `/requests/${titled('În lucru').id}`;
  await client.post(`${path}/complete`);
  await client.post(`${path}/review`, { stars: 2 });
  expect(await client.get(`/installers/${idOf('worker@example.com')}`)).toMatchObject({
    ratingAvg: 3.67,
    ratingCount: 3,
  });
});
