import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { queueMail } from '../../server/src/mail/outbox';
import { migrate } from '../../server/src/migrate';
import { Database } from '../../server/src/platform/database';
import { gate } from '../support/gate';
import { startServerProcess } from '../support/server-process';
import { eventually, startSurroundings } from '../support/surroundings';
import { proxyDatabase } from '../support/tcp-proxy';

const around = await startSurroundings();
const { relay, inbox } = around;
await migrate(around.settings.DATABASE_URL);
const db = new Database(around.settings.DATABASE_URL, { connections: 1, timeoutMs: 30_000 });

beforeEach(async () => {
  await around.empty();
  inbox.splice(0);
});
afterAll(async () => {
  await db.end();
  await around.stop();
});

async function startServer(settings = {}) {
  const server = await startServerProcess({ ...around.settings, ...settings });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

function queueBurst(count) {
  return db.transaction(async (transaction) => {
    const addresses = Array.from({ length: count }, (_, index) => `ion${index}@example.com`);
    for (const to of addresses)
      await queueMail({ db: transaction }, { to, language: 'ro', subject: 'Salut', body: [] });
    return addresses.sort();
  });
}

const received = () => inbox.map(({ to }) => to).sort();

test('a relay that acknowledges after 16 seconds gets each mail once, with no database connection held', async () => {
  const line = await proxyDatabase(around.settings.DATABASE_URL);
  onTestFinished(line.stop);
  await startServer({ DATABASE_URL: line.url });
  const { open, opened } = gate();
  relay.follow({ acknowledge: () => opened });
  const addresses = await queueBurst(10);
  await eventually(() => inbox.length === 10);
  await sleep(16_000);

  expect(
    await around.query(`
      SELECT FROM pg_stat_activity WHERE datname = current_database() AND xact_start < now() - interval '10 seconds'
      UNION ALL SELECT FROM outbox WHERE due_at < now() + interval '20 seconds'`),
  ).toEqual([]);
  // The database is away just when the relay answers.
  line.cut();
  open();
  await sleep(300);
  line.restore();
  await around.letMailGoOut();
  expect(received()).toEqual(addresses);
});

test('a provider that allows three connections only slows a burst, and is not pestered for more', async () => {
  await startServer();
  relay.follow({
    connect: (open) => open >= 3 && '421 4.7.0 Too many connections',
    acknowledge: () => sleep(50),
  });
  const connectionsBefore = relay.connections();
  const addresses = await queueBurst(60);
  await eventually(() => inbox.length >= 60);
  expect(received()).toEqual(addresses);
  expect(await around.query('SELECT FROM outbox WHERE refusals > 0')).toEqual([]);
  expect(relay.connections() - connectionsBefore).toBeLessThanOrEqual(20);
});

test('a server killed in mid-burst repeats only the mails in flight, and a stopped one none', async () => {
  const killed = await startServer();
  let held = gate();
  const holdAfter = (count) =>
    relay.follow({ acknowledge: () => inbox.length > count && held.opened });
  holdAfter(25);
  const addresses = await queueBurst(100);
  await eventually(() => inbox.length === 35);
  await killed.stop('SIGKILL');
  const inFlight = inbox.slice(25).map(({ to }) => to);

  held = gate();
  holdAfter(60);
  const stopped = await startServer();
  await eventually(() => inbox.length === 70);
  const exit = stopped.stop('SIGTERM');
  await stopped.turnsCallsAway();
  held.open();
  expect(await exit).toBe(0);

  // The dead server's leases run out.
  await around.query('UPDATE outbox SET due_at = now() WHERE in_flight');
  await startServer();
  await around.letMailGoOut();
  expect(received()).toEqual([...addresses, ...inFlight].sort());
  expect(new Set(inbox.map(({ messageId }) => messageId)).size).toBe(100);
});
