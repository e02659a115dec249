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
  const [watching, away] = await times(2, async () => {
    const user = await server.installer();
    await user.post('/auth/email/confirm', { code: await server.nextCode(user.email) });
    return user;
  });
  const open = await openPhone({ user: watching });
  await open.see('No open requests in your area');
  const request = await (await server.client()).postRequest();
  await expect(banner(open)).toBeVisible();
  await expect.poll(() => server.alertMails(away)).toHaveLength(1);
  expect(server.alertMails(watching)).toEqual([]);

  const page = await (
    await fetch(/http\S+\/open\/\S+/.exec(server.alertMails(away)[0].text)[0])
  ).text();
  const phone = await openPhone({ path: `/#${/href="racord:\/\/([^"]+)"/.exec(page)[1]}` });
  await phone.signIn(away);
  await phone.see(request.description);
});
