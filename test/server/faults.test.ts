import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';

import { afterAll, expect, test } from 'vitest';

import { caller, fileForm, people, picture, requestBody, times, withQuery } from '../support/api';
import { holdLock } from '../support/locks';
import { startServerProcess } from '../support/server-process';
import { signedInSocket } from '../support/socket';
import { eventually, startSurroundings } from '../support/surroundings';
import { proxyDatabase } from '../support/tcp-proxy';

/** `FAULT_ROUNDS=10` runs the long form. */
const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 1);

const around = await startSurroundings();
const line = await proxyDatabase(around.settings.DATABASE_URL);
const settings = {
  ...around.settings,
  DATABASE_URL: line.url,
  LOG_LEVEL: 'trace',
  ALERT_MAIL_DELAY_SECONDS: '1',
};
const servers = await times(2, () => startServerProcess(settings));
const accounts = people(servers[1].url);

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  line.stop();
  await around.stop();
});

test(
  'steady posting, applying and accepting on two processes loses nothing to any fault',
  async () => {
    const installers = await times(3, () => accounts.installer());
    await installers[0].post('/auth/email/confirm', {
      code: await around.nextCode(installers[0].email),
    });
    const acknowledged = [];
    const statuses = new Set();
    let running = true;
    let turn = 0;

    /** Retries as the app would, on whichever process is next. */
    const insist = ({ token }, ...call) =>
      eventually(async () => {
        const reply = await caller(servers[turn++ % 2].url, token)
          .call(...call)
          .catch(() => undefined);
        if (reply) statuses.add(reply.status);
        return reply?.status !== 503 && reply;
      });

    const work = times(3, async () => {
      while (running) {
        const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
        await insist({}, 'POST', '/auth/signup', {
          ...credentials,
          role: 'client',
          displayName: 'Ana',
          phone: '0722123456',
        });
        const { body: client } = await insist({}, 'POST', '/auth/login', credentials);
        const title = randomUUID();
        const { body: request } = await insist(
          client,
          'POST',
          '/requests',
          requestBody({ title }),
          { 'idempotency-key': title },
        );
        const path = `/requests/${request.id}`;
        await Promise.all(
          installers.map((installer) =>
            insist(installer, 'POST', `${path}/applications`, { message: 'Vin' }),
          ),
        );
        const { applications } = (await insist(client, 'GET', path)).body;
        await Promise.all(
          applications.map(({ id }) =>
            insist(client, 'POST', `${path}/accept`, { applicationId: id }),
          ),
        );
        acknowledged.push(title);
      }
    });
    const progress = () => {
      const before = acknowledged.length;
      return Promise.race([work, eventually(() => acknowledged.length > before + 3)]);
    };

    const upload = async () =>
      (await installers[1].call('POST', '/photos', fileForm(await picture().jpeg().toBuffer())))
        .status;
    for (let round = 0; round < ROUNDS; round++) {
      await progress();
      await servers[0].stop('SIGKILL');
      await progress();
      servers[0] = await startServerProcess(settings, servers[0].port);

      for (const fault of [line.cut, line.freeze]) {
        fault();
        expect((await accounts.guest.call('GET', '/health')).status).toBe(503);
        line.restore();
        await progress();
      }

      await around.stopSmtp();
      await progress();
      await around.startSmtp();

      // A file in the folder's place stops even root from writing.
      await rename(around.photoDir, `${around.photoDir}-away`);
      await writeFile(around.photoDir, '');
      expect(await upload()).toBe(503);
      await rm(around.photoDir);
      await rename(`${around.photoDir}-away`, around.photoDir);
      expect(await upload()).toBe(201);

      const connectAll = () =>
        times(200, (index) => signedInSocket(servers[index % 2].url, installers[index % 3]));
      for (const { socket } of await connectAll()) socket.terminate();
      const phones = await connectAll();
      await Promise.all(phones.map((phone) => phone.next('notification.created')));
      for (const { socket } of phones) socket.terminate();
    }
    running = false;
    await work;

    const stored = await around.query(`
    SELECT title, status,
      (SELECT count(*)::int FROM applications WHERE request_id = r.id AND status = 'accepted') AS accepted,
      ARRAY(SELECT type || ' ' || count(*) FROM notifications WHERE request_id = r.id GROUP BY type ORDER BY type) AS alerts
    FROM requests r ORDER BY title COLLATE "C"`);
    const alerts = [
      'application_accepted 1',
      'application_rejected 2',
      'new_application 3',
      'new_request_nearby 3',
    ];
    expect(stored).toEqual(
      acknowledged.sort().map((title) => ({ title, status: 'assigned', accepted: 1, alerts })),
    );
    expect(
      await around.query(`SELECT cardinality(uses) FROM allowances WHERE kind = 'upload'`),
    ).toEqual([{ cardinality: ROUNDS }]);
    expect([...statuses].sort()).toEqual([200, 201, 409, 503]);
    expect(await eventually(() => around.alertMails(installers[0]).length)).toBeGreaterThan(0);
  },
  ROUNDS * 180_000,
);

test('a server killed between storing a request and alerting leaves neither, and the retry posts once', async () => {
  const installer = await accounts.installer({ categories: ['water'] });
  const client = await accounts.client();
  const post = ({ url }) =>
    caller(url, client.token).post('/requests', requestBody({ category: 'water' }), {
      'idempotency-key': client.id,
    });
  const held = await holdLock(around, 'SELECT FROM profiles WHERE id = $1 FOR UPDATE', [
    installer.id,
  ]);
  const lost = post(servers[0]).catch(() => 'lost');
  await held.waitedForBy(1);
  await servers[0].stop('SIGKILL');
  const retried = post(servers[1]);
  await held.waitedForBy(2);
  await held.release();

  expect([await lost, (await retried).notifiedCount]).toEqual(['lost', 1]);
  expect((await client.get('/requests/mine')).items).toHaveLength(1);
  expect(await installer.alerts()).toHaveLength(1);
});

test('logs hold no token, code, password, address or coordinates', async () => {
  const client = await accounts.client();
  const code = await around.nextCode(client.email);
  await client.post('/auth/email/confirm', { code });
  const pin = { lat: 46.771234, lng: 23.598765 };
  await client.postRequest(pin);
  for (const path of ['/installers', '/nowhere']) await client.call('GET', withQuery(path, pin));
  await signedInSocket(servers[1].url, client);
  await eventually(() => servers[1].output().includes('"status":404'));

  const logs = servers.map((server) => server.output()).join('');
  expect(logs).toContain('"route":"/installers"');
  for (const secret of [
    client.token,
    client.password,
    '@example.com',
    'Ascuns',
    '46.771',
    '23.598',
  ])
    expect(logs).not.toContain(secret);
  expect(logs).not.toMatch(new RegExp(`(?<!\\d)${code}(?!\\d)`));
});

test('SIGTERM finishes the calls in flight', async () => {
  const client = await accounts.client();
  const held = await holdLock(around, 'SELECT FROM profiles WHERE id = $1 FOR UPDATE', [client.id]);
  const inFlight = client.call('POST', '/requests', requestBody());
  await held.waitedForBy(1);

  const exit = servers[1].stop('SIGTERM');
  await servers[1].turnsCallsAway();
  await held.release();
  expect((await inFlight).status).toBe(201);
  expect(await exit).toBe(0);
});
