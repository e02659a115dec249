import { expect, test } from 'vitest';

import { requestBody, times } from '../support/api';
import { CLUJ, northOf } from '../support/places';
import { serverForTests } from '../support/server';
import { eventually } from '../support/surroundings';

const server = await serverForTests({
  ALERT_MAIL_DELAY_SECONDS: '3600',
  OPERATOR_NAME: 'Exemplu <SRL>',
});

async function confirmed(made) {
  const user = await made;
  await server.confirm(user);
  return user;
}

const { letMailGoOut } = server;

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
  expect(await page.text()).toContain(`href="racord://requests/${request.id}"`);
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
  expect(body).toContain('This link is no longer valid.');
});
