import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { BRASOV, hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';
import { eventually } from '../support/surroundings';

const CONTACT = 'ajutor@racord.example';
const server = await serverForTests({ OPERATOR_CONTACT: `0264 000 000 sau ${CONTACT}.` });

const report = (user, subject, { id }, more = {}) =>
  user.call('POST', '/reports', { subject, id, reason: 'fraud', ...more });
const announcements = () => server.inbox.filter(({ to }) => to === CONTACT);

beforeEach(async () => {
  await server.query(`UPDATE queue_announcement SET sent_at = 'epoch'`);
  await server.letMailGoOut();
  server.inbox.length = 0;
});

test('people report what they can see, and nothing of their own', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  const [otherClient, farAway] = [await server.client(), await server.installer(BRASOV)];
  const done = await server.completedJob(client, installer);
  const review = await client.post(`/requests/${done.id}/review`, { stars: 2 });
  const request = await client.postRequest();
  const application = await installer.apply(request);

  const statuses = {};
  for (const [subject, thing] of Object.entries({ request, application, installer, review })) {
    statuses[subject] = [];
    for (const user of [client, installer, otherClient, farAway])
      statuses[subject].push((await report(user, subject, thing)).status);
    expect((await report(installer, subject, { id: randomUUID() })).status).toBe(404);
  }
  expect(statuses).toEqual({
    request: [403, 201, 404, 404],
    application: [201, 403, 404, 404],
    installer: [201, 403, 201, 201],
    review: [403, 201, 201, 201],
  });
});

test('a repeat corrects the waiting report, unless the content has changed since', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  const first = await report(client, 'installer', installer, { details: 'Cere avans' });
  const repeat = await report(client, 'installer', installer, { reason: 'spam' });
  expect(repeat.body.id).toBe(first.body.id);
  await installer.publish({ description: 'Alt text' });
  await report(client, 'installer', installer);
  expect(
    await server.query(
      `SELECT reason, details, content ->> 'text' AS text FROM reports ORDER BY seq`,
    ),
  ).toEqual([
    { reason: 'spam', details: 'Cere avans', text: 'Lucrez curat.' },
    { reason: 'fraud', details: '', text: 'Alt text' },
  ]);
});

test('an account sends 20 reports a day', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  for (let sent = 0; sent < 20; sent++)
    expect((await report(client, 'installer', installer)).status).toBe(201);
  expect((await report(client, 'installer', installer)).body.code).toBe('report_limit');
  server.setTime(hoursFromNow(24.1));
  expect((await report(client, 'installer', installer)).status).toBe(201);
});

test('without a console the contact gets the first report at once, and later ones every 15 minutes', async () => {
  expect((await server.guest.call('GET', '/console/sign-in')).status).toBe(404);
  const [client, installer] = [await server.client(), await server.installer()];
  const reportPost = async (title) =>
    report(
      installer,
      'request',
      await client.postRequest({ title, description: 'Vezi teapa.com' }),
    );
  const afterMinutes = async (minutes) => {
    server.setTime(hoursFromNow(minutes / 60));
    await Promise.all([server.runJob('announce_queue'), server.runJob('announce_queue')]);
    await server.letMailGoOut();
    return announcements();
  };

  await reportPost('Prima');
  const [first] = await eventually(() => announcements().length > 0 && announcements());
  expect(first.text).toContain('Prima');
  expect(first.text + first.html).not.toMatch(/teapa\.com|\/console/);

  await reportPost('A doua');
  await reportPost('A treia');
  expect(await afterMinutes(14)).toHaveLength(1);
  const [, batch, ...more] = await afterMinutes(15.1);
  expect(batch.text).toMatch(/A doua.*A treia/s);
  expect(batch.text).not.toContain('Prima');
  expect(more).toEqual([]);
  expect(await afterMinutes(31)).toHaveLength(2);
});
