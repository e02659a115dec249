import { beforeEach, expect, test } from 'vitest';

import { keepSamplesPublished, SAMPLE_LOGINS } from '../../dev/server/sample-people';
import { idsOf, requestBody } from '../support/api';
import { CLUJ } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const { guest } = server;

const START = Date.now();
const day = (number, ms = 0) => new Date(START + number * 86_400_000 + ms).toISOString();
const windowOn = (number) => ({ windowStart: day(number), windowEnd: day(number + 2) });
const listed = async () =>
  idsOf((await guest.get('/installers', { lat: CLUJ.lat, lng: CLUJ.lng })).items);

beforeEach(() => server.setTime(day(0)));

async function confirmedInstaller() {
  const installer = await server.installer();
  await server.confirm(installer);
  return installer;
}

async function expectLapseOn(number, { id }) {
  server.setTime(day(number, -1));
  expect(await listed()).toContain(id);
  server.setTime(day(number));
  expect(await listed()).not.toContain(id);
}

async function remindersOn(number, { email }) {
  server.setTime(day(number));
  await Promise.all([server.runJob('remind_before_lapse'), server.runJob('remind_before_lapse')]);
  await server.letMailGoOut();
  return server.inbox.flatMap(
    (mail) => (mail.to === email && mail.text.match(/\S+\/keep\/\S+/)) || [],
  );
}

test('a profile lapses after 60 days, or 14 if no mail reaches its owner', async () => {
  const unconfirmed = await server.installer();
  const [confirmed, bounced] = [await confirmedInstaller(), await confirmedInstaller()];
  await server.query('UPDATE profiles SET mailbox_missing = true WHERE id = $1', [bounced.id]);
  await confirmed.post('/auth/logout');
  await expectLapseOn(14, unconfirmed);
  await expectLapseOn(14, bounced);
  await expectLapseOn(60, confirmed);
});

test('each use starts the count again, and inactive days are left out of it', async () => {
  const installer = await server.installer();
  server.setTime(day(10));
  const periods = [
    { from: null, until: day(40, -1) },
    { from: day(50), until: day(70, -1) },
    { from: day(80), until: day(90, -1) },
  ];
  await installer.put('/me/inactive-periods', { periods });
  server.setTime(day(71));
  await server.runJob('welcome_back');
  await expectLapseOn(74, installer);
});

test('a lapsed profile is found nowhere but in favourites, until its owner opens the app', async () => {
  const installer = await server.installer();
  await server.rate(installer, [5, 5, 4]);
  const client = await server.client();
  await client.put(`/favourites/${installer.id}`);

  server.setTime(day(20));
  const request = await client.postRequest(windowOn(20));
  expect([
    (await listed()).length,
    (await guest.get('/installers/top')).items.length,
    (await client.get('/requests/reach', requestBody(windowOn(20)))).count,
    request.notifiedCount,
  ]).toEqual([0, 0, 0, 0]);
  expect((await client.get('/favourites')).items).toMatchObject([
    { isPublished: false, ratingCount: 3 },
  ]);
  expect((await guest.get(`/installers/${installer.id}/reviews`)).items).toHaveLength(3);

  const firstCalls = await Promise.all([installer.get('/me'), installer.get('/requests/open')]);
  expect(firstCalls).toMatchObject([
    { isPublished: true },
    { items: [{ actions: expect.arrayContaining(['apply']) }] },
  ]);
  expect(await listed()).toEqual([installer.id]);
  expect((await installer.alerts()).filter(({ targetId }) => targetId === request.id)).toHaveLength(
    1,
  );
});

test('signing in publishes it again, after the old sign-in has expired', async () => {
  const { id, email, password } = await confirmedInstaller();
  server.setTime(day(200));
  await guest.post('/auth/login', { email, password });
  expect(await listed()).toEqual([id]);
});

test('one mail a week before leads to a page, and only its button keeps the profile', async () => {
  const installer = await confirmedInstaller();
  expect(await remindersOn(52.9, installer)).toEqual([]);
  await remindersOn(53, installer);
  const [link, ...more] = await remindersOn(54, installer);
  expect(more).toEqual([]);

  expect(await (await server.follow(link)).text()).toContain('Păstrează-mi profilul publicat');
  await expectLapseOn(60, installer);

  server.setTime(day(55));
  const pressed = await server.follow(link, { method: 'POST', body: new URLSearchParams() });
  expect(await pressed.text()).toContain('Profilul tău este publicat');
  expect(await remindersOn(107, installer)).toHaveLength(1);
  expect(await remindersOn(108, installer)).toHaveLength(2);
  await expectLapseOn(115, installer);
});

test('no reminder goes to someone who uses the app, is inactive, or cannot be mailed', async () => {
  const unconfirmed = await server.installer();
  const [busy, inactive] = [await confirmedInstaller(), await confirmedInstaller()];
  await inactive.put('/me/inactive', { inactiveUntil: day(30, -1) });
  server.setTime(day(40));
  await busy.get('/me');
  for (const one of [unconfirmed, busy, inactive]) expect(await remindersOn(55, one)).toEqual([]);
  expect(await remindersOn(83, inactive)).toHaveLength(1);
  expect(await remindersOn(93, busy)).toHaveLength(1);
});

test('the link of someone who has no profile leads nowhere', async () => {
  await server.client();
  const [{ token }] = await server.query('SELECT unsubscribe_token AS token FROM profiles');
  expect((await guest.call('POST', `/keep/${token}`)).status).toBe(404);
});

test('sample installers stay published for good, and others in their database do not', async () => {
  const samples = [];
  for (const email of [SAMPLE_LOGINS.installer, 'exemplu-7@example.com'])
    samples.push(await server.installer({}, { email }));
  await server.installer();
  await keepSamplesPublished({ db: { run: ({ text, values }) => server.query(text, values) } });
  server.setTime(day(1));
  await samples[0].get('/me');
  expect(await remindersOn(3000, samples[0])).toEqual([]);
  expect((await listed()).sort()).toEqual(idsOf(samples).sort());
});
