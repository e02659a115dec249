import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { people, times } from '../support/api';
import { holdLock } from '../support/locks';
import { PGBOUNCER, startPgBouncer } from '../support/pgbouncer';
import { CLUJ } from '../support/places';
import { spawnServer, startServerProcess } from '../support/server-process';
import { signedInSocket } from '../support/socket';
import { startSurroundings } from '../support/surroundings';

describe.runIf(PGBOUNCER || process.env.CI)('through PgBouncer', () => {
  let around;
  let pooler;
  beforeAll(async () => {
    around = await startSurroundings();
    pooler = await startPgBouncer(around.settings.DATABASE_URL);
  });
  afterAll(async () => {
    await pooler.stop();
    await around.stop();
  });

  test('calls, sockets, mail and deadlines all work', async () => {
    const server = await startServerProcess({ ...around.settings, DATABASE_URL: pooler.url });
    onTestFinished(() => server.stop());
    const accounts = people(server.url);
    const installer = await accounts.installer();
    await installer.post('/auth/email/confirm', { code: await around.nextCode(installer.email) });
    const phone = await signedInSocket(server.url, installer);
    const clients = await times(12, () => accounts.client());
    await Promise.all([
      ...clients.map((client) => client.postRequest()),
      times(30, () => accounts.guest.get('/installers', { lat: CLUJ.lat, lng: CLUJ.lng })),
    ]);
    await phone.next('notification.created', 11);
    await around.letMailGoOut();
    expect(around.alertMails(installer).length).toBeGreaterThan(0);

    await holdLock(around, 'SELECT FROM profiles WHERE id = $1 FOR UPDATE', [installer.id]);
    expect((await installer.call('PATCH', '/me', { language: 'en' })).status).toBe(503);
    await expect.poll(server.output).toContain('statement timeout');
  });

  test('transaction mode stops the start with the cause', async () => {
    const DATABASE_URL = `${pooler.url}_by_transaction`;
    const { exit, output } = spawnServer({ ...around.settings, DATABASE_URL });
    expect(await exit).toBe(1);
    expect(output()).toMatch(/^DATABASE_URL cannot be used: .*session mode.*\n$/);
  });

  test('a missing password stops the start with one line that says so', async () => {
    const { exit, output } = spawnServer({
      ...around.settings,
      DATABASE_URL: pooler.url.replace(':secret', ''),
      PGPASSWORD: '',
    });
    expect(await exit).toBe(1);
    expect(output()).toMatch(/^DATABASE_URL cannot be used: PostgreSQL asks for a password.*\n$/);
  });
});
