import { expect, test } from 'vitest';

import { idsOf, requestBody, times } from '../support/api';
import { holdLock } from '../support/locks';
import { CLUJ, hoursFromNow, northOf } from '../support/places';
import { serverForTests } from '../support/server';
import { eventually } from '../support/surroundings';

const server = await serverForTests({
  ALERT_MAIL_DELAY_SECONDS: '3600',
  OPERATOR_NAME: 'Exemplu <SRL>',
});

const { confirmed, letMailGoOut } = server;

test('only someone whose alert was neither shown nor read, at a confirmed and subscribed address, gets mail', async () => {
  const [closedApp, shown, read, unsubscribed] = await times(4, () =>
    confirmed(server.installer(northOf(CLUJ, 3))),
  );
  const unconfirmed = await server.installer();
  await unsubscribed.patch('/me', { emailAlerts: false });
  const request = await (await server.client()).postRequest();
  await shown.post('/notifications/delivered', { ids: [(await shown.alerts())[0].id] });
  await read.post('/notifications/read', {});
  expect(server.alertMails(closedApp)).toEqual([]);
  await letMailGoOut();

  expect(
    [closedApp, shown, read, unsubscribed, unconfirmed].map(
      (user) => server.alertMails(user).length,
    ),
  ).toEqual([1, 0, 0, 0, 0]);
  const [mail] = server.alertMails(closedApp);
  expect(mail.subject).toBe('Cerere nouă în zona ta: Țeavă spartă în baie');
  for (const body of [mail.text, mail.html]) {
    expect(body).toContain('Sanitare · Cluj-Napoca · 2,8 km');
    expect(body).toMatch(/\d\d:\d\d/);
    expect(body).not.toContain('Ascunsă');
  }
  const page = await server.follow(/https:\S+\/open\/\S+/.exec(mail.text)[0]);
  expect(await page.text()).toContain(`href="racord://requests/${request.id}?`);
});

test('an account that is suspended before its mail leaves gets none', async () => {
  const installer = await confirmed(server.installer());
  await server.rate(installer, [5]);
  await server.query(
    `WITH s AS (INSERT INTO suspensions (ground, reason, created_at) VALUES ('spam', '', now()) RETURNING id)
     UPDATE profiles SET suspension_id = (TABLE s) WHERE id = $1`,
    [installer.id],
  );
  await letMailGoOut();
  expect(server.alertMails(installer)).toEqual([]);
});

test('one mail carries all waiting alerts, in their language, without requests that have closed', async () => {
  const installer = await confirmed(server.installer({}, { language: 'en' }));
  const client = await confirmed(server.client());
  const [first, , cancelled] = await times(3, (index) =>
    client.postRequest({ title: `Lucrarea ${index}` }),
  );
  await client.post(`/requests/${cancelled.id}/cancel`);
  await (await server.installer()).apply(first);
  await letMailGoOut();

  expect(server.alertMails(installer)).toMatchObject([{ subject: 'You have 2 new notifications' }]);
  expect(
    server
      .alertMails(installer)[0]
      .text.match(/Lucrarea \d/g)
      .sort(),
  ).toEqual(['Lucrarea 0', 'Lucrarea 1']);
  expect(server.alertMails(client)).toMatchObject([{ subject: 'Ai primit o ofertă: Lucrarea 0' }]);
});

test('mail queued while SMTP is down arrives once it is back', async () => {
  const installer = await confirmed(server.installer());
  const client = await confirmed(server.client());
  await server.stopSmtp();
  expect((await client.postRequest()).notifiedCount).toBe(1);
  await server.endWaits();
  await eventually(
    async () => (await server.query('SELECT FROM outbox WHERE last_error IS NOT NULL')).length,
  );
  await server.startSmtp();
  await eventually(() => server.alertMails(installer).length);
  await letMailGoOut();
  expect(server.alertMails(installer)).toHaveLength(1);
});

test('an alert whose job was lost is picked up by the timed sweep', async () => {
  const installer = await confirmed(server.installer());
  await (await server.client()).postRequest();
  await server.query(
    'SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))',
  );
  server.setTime(Date.now() + 3_601_000);
  await server.runJob('queue_alert_mail');
  await letMailGoOut();
  expect(server.alertMails(installer)).toHaveLength(1);
});

test('markup and line breaks in a title stay text', async () => {
  const installer = await confirmed(server.installer());
  await (await server.client()).postRequest({ title: '<img src=x>"&\r\nBcc: spy@example.com' });
  await letMailGoOut();
  const [mail] = server.alertMails(installer);
  expect(mail.subject).toBe('Cerere nouă în zona ta: <img src=x>"& Bcc: […]');
  expect(mail.html).toContain('&lt;img src=x&gt;&quot;&amp;');
  expect(mail.html).not.toContain('<img');
  expect(mail.headers.has('bcc')).toBe(false);
  expect(server.inbox.filter(({ to }) => to === 'spy@example.com')).toEqual([]);
});

test('opening the unsubscribe link only asks; one click turns mail off', async () => {
  const installer = await confirmed(server.installer());
  await (await server.client()).postRequest();
  await letMailGoOut();
  const headers = server
    .alertMails(installer)[0]
    .headerLines.map(({ line }) => line)
    .join('\n');
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const [, link] = /List-Unsubscribe:\s+<(https:\S+)>/.exec(headers);

  expect(await (await server.follow(link)).text()).toContain('<form method="post">');
  expect((await installer.get('/me')).emailAlerts).toBe(true);
  await server.follow(link, {
    method: 'POST',
    body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  });
  expect((await installer.get('/me')).emailAlerts).toBe(false);
});

test('the privacy notice names the operator and a contact, in both languages', async () => {
  for (const [lang, deletion] of [
    ['ro', 'Șterge contul'],
    ['en', 'Delete account'],
  ]) {
    const page = await server.guest.get('/privacy', { lang });
    for (const part of ['Exemplu &lt;SRL&gt;', 'alerte@racord.example', deletion])
      expect(page).toContain(part);
  }
});

test("no mail goes out about a request edited out of the installer's trade", async () => {
  const installer = await confirmed(server.installer());
  const client = await server.client();
  const { id } = await client.postRequest();
  await client.put(`/requests/${id}`, requestBody({ category: 'electrical' }));
  await letMailGoOut();
  expect(server.alertMails(installer)).toEqual([]);
});

test('an unsubscribe link that no longer belongs to anyone shows a page', async () => {
  const { status, body } = await server.guest.call('GET', `/unsubscribe/${crypto.randomUUID()}`);
  expect(status).toBe(404);
  expect(body).toContain('<h1>');
});

test('an urgent request says so, with its village, first words and photo count, and never whom to call', async () => {
  const installer = await confirmed(server.installer());
  const client = await server.client();
  const request = await client.postRequest({
    urgent: true,
    locality: 'Făget',
    description: `Curge apă\nsub chiuvetă. ${'Tot curge. '.repeat(30)}Sfârșit.`,
    photoIds: idsOf(await times(2, () => client.upload())),
    contactName: 'Mătușa Veta',
    contactPhone: '+39 312 345 6789',
  });
  await letMailGoOut();
  const { id: applicationId } = await installer.apply(request);
  await client.post(`/requests/${request.id}/accept`, { applicationId });
  await letMailGoOut();

  const [posted, accepted] = server.alertMails(installer);
  expect(posted.subject).toBe('Urgent · Cerere nouă în zona ta: Țeavă spartă în baie');
  expect(accepted.subject).toMatch(/^Urgent · Oferta ta a fost acceptată/);
  for (const body of [posted.text, posted.html])
    for (const part of ['Făget', 'Curge apă sub chiuvetă. Tot curge.', '2 fotografii'])
      expect(body).toContain(part);
  for (const { text, html } of [posted, accepted])
    expect(text + html).not.toMatch(/Sfârșit|Veta|312 ?345|722 ?123|Ascunsă/);
});

test("an application's mail has the name, price and rating", async () => {
  const rated = await server.installer({ displayName: 'Dan Pop' });
  await server.rate(rated, [5, 4]);
  const client = await confirmed(server.client());
  const request = await client.postRequest();
  await rated.apply(request, { priceEstimateRon: 1350 });
  await (await server.installer({ displayName: 'Ion Nou' })).apply(request);
  await letMailGoOut();
  const [{ text }] = server.alertMails(client);
  expect(text).toMatch(/Dan Pop · 1\.350 lei · ★ 4,50? \(2 recenzii\)/);
  expect(text).toContain('Ion Nou · fără preț estimat · încă fără recenzii');
});

test('no link or domain name that a user wrote is mailed', async () => {
  const installer = await confirmed(server.installer({ displayName: 'Ion de la capcana.ro' }));
  const client = await confirmed(server.client());
  const request = await client.postRequest({
    title: 'Avans pe capcana.com',
    description: 'Intră pe https://capcana.example/card și plătește',
    locality: 'www.capcana.ro',
  });
  await letMailGoOut();
  await installer.apply(request);
  await letMailGoOut();
  const mails = [installer, client].flatMap(server.alertMails);
  expect(mails).toHaveLength(2);
  expect(mails[0].text).toContain('Intră pe […] și plătește');
  for (const { subject, text, html } of mails)
    expect(subject + text + html).not.toContain('capcana');
});

test('an applicant whose request expired is not told that someone else was chosen', async () => {
  const installer = await confirmed(server.installer());
  await installer.apply(await (await server.client()).postRequest({ urgent: true }));
  server.setTime(hoursFromNow(6));
  await server.runJob('expire_requests');
  await letMailGoOut();
  expect(server.alertMails(installer)).toMatchObject([
    { subject: 'Cererea a expirat: Țeavă spartă în baie' },
  ]);
});

test('"Mark all as read" and the mail job take their locks in one order', async () => {
  const installer = await confirmed(server.installer());
  const client = await server.client();
  await times(8, () => client.postRequest());
  const ids = idsOf(await installer.alerts()).sort();
  const held = await holdLock(server, 'SELECT FROM notifications WHERE id = $1 FOR UPDATE', [
    ids[0],
  ]);
  server.setTime(hoursFromNow(2));
  const both = Promise.all([
    installer.post('/notifications/read'),
    server.runJob('queue_alert_mail'),
  ]);
  await held.waitedForBy(2);

  // Both wait for the first row, and neither has taken a later one.
  expect(await server.query('SELECT FROM notifications FOR UPDATE SKIP LOCKED')).toHaveLength(7);
  await held.release();
  await both;
  expect((await installer.get('/notifications')).unreadCount).toBe(0);
});
