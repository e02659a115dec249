import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { mailBacklog, queueMail } from '../../server/src/mail/outbox';
import { times } from '../support/api';
import { gate } from '../support/gate';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';
import { eventually } from '../support/surroundings';

const server = await serverForTests({ ALERT_MAIL_DELAY_SECONDS: '0', SMTP_CONNECTIONS: '1' });
const { relay, confirmed } = server;

/** Seconds until each waiting mail is tried, once it has been refused that often. */
const waitsAfter = (refusals) =>
  eventually(async () => {
    const rows = await server.query(
      `SELECT extract(epoch FROM due_at - now())::int AS wait FROM outbox
       WHERE due_at IS NOT NULL AND NOT in_flight AND refusals = $1`,
      [refusals],
    );
    return rows.length > 0 && rows.map(({ wait }) => wait);
  });

const allHandedOver = () =>
  eventually(
    async () => (await server.query('SELECT FROM notifications WHERE awaits_mail')).length === 0,
  );

async function queueNotice(options?) {
  const to = `${randomUUID()}@example.com`;
  await queueMail(server.scope(), { to, language: 'ro', subject: 'Salut', body: [] }, options);
  return to;
}

test.each([
  ['data', '550 5.4.5 Daily sending quota exceeded'],
  ['data', '554 Message rejected: Email address is not verified'],
  ['from', '550 5.7.1 Sender refused'],
])('an alert and a code outlast a refusal at "%s" with "%s"', async (step, reply) => {
  const installer = await confirmed(server.installer());
  relay.follow({ [step]: () => reply });
  const client = await server.client();
  await client.postRequest();
  await eventually(async () => (await waitsAfter(1)).length === 2);
  expect(await mailBacklog(server.scope())).toMatchObject({
    waiting: 2,
    lastError: expect.stringContaining(reply.slice(0, 3)),
  });

  relay.follow();
  await server.letMailGoOut();
  expect(server.alertMails(installer)).toHaveLength(1);
  expect(server.inbox.filter(({ to }) => to === client.email)).toHaveLength(1);
  await server.confirm(client);
  expect(await mailBacklog(server.scope())).toEqual({
    waiting: 0,
    oldestSeconds: 0,
    lastError: null,
  });
});

test('every try carries the same code, which is good for 15 minutes from the last', async () => {
  const texts = [];
  relay.follow({ data: (_to, { text }) => texts.push(text) <= 2 && '451 4.3.0 Try later' });
  const client = await server.client();
  await waitsAfter(1);
  server.setTime(hoursFromNow(2));
  await server.letMailGoOut();
  expect(texts).toEqual([texts[0], texts[0], texts[0]]);
  expect(JSON.stringify(await server.query('TABLE outbox'))).not.toContain(client.email);
  server.setTime(hoursFromNow(2.2));
  await server.confirm(client);
});

test.each(['552 5.2.2 Mailbox full', '552 Mailbox full'])(
  'after "%s" the waits double, the minute job leaves them alone, and a later alert joins that mail',
  async (reply) => {
    const installer = await confirmed(server.installer());
    const client = await confirmed(server.client());
    relay.follow({ to: () => reply });
    await client.postRequest();
    for (const [index, seconds] of [30, 60, 120].entries()) {
      await waitsAfter(index + 1);
      await server.runJob('queue_alert_mail');
      const [wait, ...others] = await waitsAfter(index + 1);
      expect([wait > seconds / 2, wait <= seconds, others]).toEqual([true, true, []]);
      // One more for the code that confirmed the address.
      expect(relay.triesFor(installer.email)).toBe(index + 2);
      await server.endWaits();
    }
    await waitsAfter(4);
    relay.follow();
    await client.postRequest();
    await eventually(() => server.alertMails(installer).length);
    await server.letMailGoOut();
    expect(server.alertMails(installer)).toMatchObject([{ subject: 'Ai 2 notificări noi' }]);
  },
);

test.each(['550 5.1.1 Unknown', '550 No such user here'])(
  'after "%s" the address gets no more mail, but for a code that is asked for',
  async (reply) => {
    const installer = await confirmed(server.installer());
    const client = await confirmed(server.client());
    relay.follow({ to: () => reply });
    for (let post = 0; post < 2; post++) {
      await client.postRequest();
      await server.letMailGoOut();
    }
    const notice = { to: installer.email, language: 'ro', subject: 'Salut', body: [] };
    await queueMail(server.scope(), notice);
    await server.letMailGoOut();
    expect(relay.triesFor(installer.email)).toBe(2);
    expect(await server.query('SELECT id FROM profiles WHERE mailbox_missing')).toEqual([
      { id: installer.id },
    ]);

    relay.follow();
    await server.guest.post('/auth/password/forgot', { email: installer.email });
    expect(await server.nextCode(installer.email)).toHaveLength(6);
  },
);

test('refused content is given up at once, and any other mail after three days', async () => {
  relay.follow({ data: () => '554 5.6.0 Malformed' });
  const malformed = await queueNotice();
  await server.letMailGoOut();

  relay.follow({ data: () => '554 5.7.1 Policy' });
  const unwanted = await queueNotice();
  for (const [index, hours] of [71, 73].entries()) {
    await waitsAfter(index + 1);
    await server.query('UPDATE outbox SET queued_at = now() - make_interval(hours => $1)', [hours]);
    await server.endWaits();
  }
  await server.letMailGoOut();
  expect([malformed, unwanted].map(relay.triesFor)).toEqual([1, 2]);

  server.setTime(hoursFromNow(25));
  await server.runJob('tidy_up');
  expect(await server.query('TABLE outbox')).toEqual([]);
});

test('codes leave first, then mail to clients and urgent alerts, all on one connection', async () => {
  const [unhurried, hurried, applicant] = await Promise.all(
    ['sanitary', 'thermal', 'water'].map((category) =>
      confirmed(server.installer({ categories: [category] })),
    ),
  );
  const client = await confirmed(server.client());
  const answered = await client.postRequest({ category: 'water' });
  await server.letMailGoOut();
  const connectionsBefore = relay.connections();

  const { open, opened } = gate();
  relay.follow({ acknowledge: () => opened });
  const inTheWay = await queueNotice();
  await eventually(() => relay.triesFor(inTheWay));
  for (const cause of [
    () => client.postRequest(),
    () => client.postRequest({ category: 'thermal', urgent: true }),
    () => applicant.apply(answered),
  ]) {
    await cause();
    await allHandedOver();
  }
  const newcomer = await server.client();
  open();
  await server.letMailGoOut();

  expect(server.inbox.slice(-4).map(({ to }) => to)).toEqual(
    [newcomer, hurried, client, unhurried].map(({ email }) => email),
  );
  expect(relay.connections()).toBe(connectionsBefore);
});

test('an alert that is read while its mail waits is not mailed, nor is a deleted account', async () => {
  const [reader, leaver] = await times(2, () => confirmed(server.installer()));
  const client = await confirmed(server.client());
  relay.follow({ to: () => '451 4.3.0 Try later' });
  await client.postRequest();
  await eventually(async () => (await waitsAfter(1)).length === 2);
  await reader.post('/notifications/read');
  await leaver.delete('/account');
  relay.follow();
  await server.letMailGoOut();
  expect([reader, leaver].flatMap(server.alertMails)).toEqual([]);
});
