import { times } from '../support/api';
import { expect, test } from '../support/browser';

const banner = (phone) => phone.page.getByRole('alert').filter({ hasText: 'New request near you' });

test('after a cut socket, a cut LISTEN connection and a restart, each alert shows exactly once', async ({
  server,
  openPhone,
}) => {
  const client = await server.client();
  let socket;
  let reachable = true;
  const phone = await openPhone({
    user: await server.installer(),
    async before(page) {
      await page.routeWebSocket('**/ws', (route) =>
        reachable ? (socket = route).connectToServer() : route.close(),
      );
      // With every report lost, the server offers each old alert again at each reconnection.
      await page.route('**/notifications/delivered', (route) => route.abort());
    },
  });

  const faults = {
    async 'cut socket'() {
      reachable = false;
      await socket.close();
    },
    'cut LISTEN': () =>
      server.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN changes'`,
      ),
    'server restart': server.restart,
    'app restart': () => phone.page.reload(),
  };
  await expect.poll(() => socket).toBeDefined();
  for (const [title, cause] of Object.entries(faults)) {
    await cause();
    await client.postRequest({ title });
    reachable = true;
    await expect(banner(phone)).toContainText(title);
    await expect(banner(phone)).not.toContainText('more', { timeout: 1000 });
    await phone.tap('Close');
    await expect(phone.cards.first()).toContainText(title);
  }

  await phone.tap('Notifications, 4 unread');
  await expect(phone.labelled('Unread')).toHaveCount(4);
  await expect(banner(phone)).toHaveCount(0, { timeout: 1000 });
  await phone.tap('cut socket', 'Back');
  await expect(phone.labelled('Unread')).toHaveCount(3);
  await phone.tap('Mark all as read', 'Back');
  await expect(phone.control('Notifications')).toBeVisible();
});

test("an alert that the app showed is not mailed; a closed app's is, and its link leads through Sign-in", async ({
  server,
  openPhone,
}) => {
  const [watching, absent] = await times(2, async () => {
    const user = await server.installer();
    await user.post('/auth/email/confirm', { code: await server.nextCode(user.email) });
    return user;
  });
  const open = await openPhone({ user: watching });
  await open.see('No open requests in your area');
  const request = await (await server.client()).postRequest();
  await expect(banner(open)).toBeVisible();
  await expect.poll(() => server.alertMails(absent)).toHaveLength(1);
  expect(server.alertMails(watching)).toEqual([]);

  const page = await (
    await fetch(/http\S+\/open\/\S+/.exec(server.alertMails(absent)[0].text)[0])
  ).text();
  const phone = await openPhone({ path: `/#${/href="racord:\/\/([^"]+)"/.exec(page)[1]}` });
  await phone.signIn(absent);
  await phone.see(request.description);
});

test('a start makes each call once, and misses nothing that came before the socket was ready', async ({
  server,
  openPhone,
}) => {
  const user = await server.installer();
  const client = await server.client();
  await client.postRequest({ title: 'Earlier' });
  await server.query(`UPDATE notifications SET created_at = created_at - interval '1 hour'`);
  let ready = Promise.resolve();
  const phone = await openPhone({
    user,
    before: (page) =>
      page.routeWebSocket('**/ws', (socket) =>
        socket.connectToServer().onMessage((frame) => ready.then(() => socket.send(frame))),
      ),
  });
  await expect(phone.control('Notifications, 1 unread')).toBeVisible();
  await expect.poll(() => phone.callsTo('POST /notifications/delivered')).toHaveLength(1);
  const paths = phone
    .callsTo('GET /(?!assets|_expo).+')
    .map((call) => new URL(call.url()).pathname);
  expect(paths).toContain('/notifications');
  expect(paths).toEqual([...new Set(paths)]);

  let letThrough;
  ready = new Promise((resolve) => (letThrough = resolve));
  await phone.page.reload();
  await expect(phone.cards).toHaveText([/Earlier/]);
  // With the trigger off, no frame tells of it, as if the socket had signed in a moment later.
  await server.query('ALTER TABLE notifications DISABLE TRIGGER USER');
  await client.postRequest({ title: 'In between', urgent: true });
  await server.query('ALTER TABLE notifications ENABLE TRIGGER USER');
  letThrough();
  await expect(banner(phone)).toHaveText(/Urgent.*In between/);
  await expect(phone.cards).toHaveText([/In between/, /Earlier/]);
  await phone.tap('Close', 'Notifications, 2 unread');
  await expect(phone.cards.first()).toHaveText(/In between.*Urgent.*New request near you/);
});

test('what only a newer server knows shows harmlessly', async ({ server, openPhone }) => {
  const user = await server.installer();
  const client = await server.client();
  await server.assignedJob(client, user, { title: 'Accepted' });
  await user.post('/notifications/read');
  const fromTheFuture = (text) =>
    text
      .replaceAll('"sanitary"', '"roofing"')
      .replaceAll('"new_request_nearby"', '"request_boosted"')
      .replaceAll('tatus":"open"', 'tatus":"paused"')
      .replaceAll('"cancelReason":null', '"cancelReason":"flooded"')
      .replaceAll('"actions":["', '"actions":["boost","');
  const phone = await openPhone({
    user,
    async before(page) {
      await page.route(/\/(requests|applications|installers|notifications)\b/, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, body: fromTheFuture(await response.text()) });
      });
      await page.routeWebSocket('**/ws', (socket) =>
        socket.connectToServer().onMessage((frame) => {
          for (const odd of ['{"type":"chat.typing"}', 'null', 'ping']) socket.send(odd);
          socket.send(fromTheFuture(frame));
        }),
      );
    },
  });
  await phone.see('No open requests in your area');
  await client.postRequest();
  await phone.tap('News about this request');
  await phone.see('Updated', 'Update Racord to see all of it.', 'Other work', 'Apply');
  await phone.page.reload();
  await phone.tap('Applications', 'Accepted');
  await phone.see('The job is yours', 'Other work');
  await expect(phone.text(/roofing|paused|boost|flooded|undefined/)).toHaveCount(0);
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});
