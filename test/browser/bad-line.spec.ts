import { expect, test } from '../support/browser';
import { accountChanges } from './changes/accounts';
import { installerChanges } from './changes/installers';
import { profileChanges } from './changes/profiles';
import { requestChanges } from './changes/requests';

/**
 * Every change that a person can send, by its route. `reach` makes what it needs, goes to its screen
 * and gives: the `phone`, the `button` that sends it, an `edit` to make after the refusal, what the
 * screen `shows` once it is done, and `stored`, which checks that the server has the edited values once.
 */
const CHANGES = [...accountChanges, ...profileChanges, ...requestChanges, ...installerChanges];

/** Web forms, calls that the app makes unasked, and an older form of `PUT /me/inactive-periods`. */
const NOT_SENT_BY_A_TAP = [
  'POST /support',
  'POST /delete-account',
  'POST /reset/:token',
  'POST /keep/:token',
  'POST /unsubscribe/:token',
  'POST /auth/logout',
  'PUT /auth/email/code',
  'PUT /me/inactive',
  'POST /photos',
  'POST /devices',
  'POST /notifications/delivered',
  'POST /notices/read',
];

const REFUSED = 'The service is unavailable. Retry in a moment.';
const UNANSWERED = 'The server did not answer. Check your signal and retry.';

test('the table has every change that the server takes', async ({ server }) => {
  const { paths } = await server.guest.get('/openapi.json');
  const served = Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    )
    .filter((route) => !route.startsWith('GET'))
    .map((route) => route.replace(/\{(\w+)\}/g, ':$1'));
  expect(new Set([...CHANGES.map(({ route }) => route), ...NOT_SENT_BY_A_TAP])).toEqual(
    new Set(served),
  );
});

for (const { name, route, reach } of CHANGES) {
  test(`${name}: tapped twice and refused, edited, retried, and the reply cut`, async ({
    server,
    openPhone,
  }) => {
    const { phone, button, edit, shows, stored } = await reach({ server, openPhone });

    await phone.refuse(route);
    const release = await phone.hold(route);
    const before = phone.callsTo(route).length;
    // Both in one frame, before the button can be redrawn as busy.
    await phone
      .control(button)
      .last()
      .evaluate((control) => [control.click(), control.click()]);
    await expect.poll(() => phone.callsTo(route).length).toBeGreaterThan(before);
    release();
    await phone.see(REFUSED);
    const [sent, ...later] = phone
      .callsTo(route)
      .slice(before)
      .map((call) => call.postData());
    expect(later).not.toContain(sent);

    await edit?.();
    await phone.cutReply(route);
    const cut = phone.page.waitForEvent('requestfailed', (call) =>
      phone.callsTo(route).includes(call),
    );
    await phone.tap('Retry');
    await cut;
    const outcome = phone.text(shows).or(phone.labelled(shows));
    // A change that is harmless to repeat is not looked into: the person is asked to retry it.
    await expect(async () => {
      if (await phone.text(UNANSWERED).isVisible())
        await phone.control('Retry').click({ timeout: 1000 });
      await phone.page.waitForTimeout(300);
      await expect(outcome.first()).toBeVisible({ timeout: 200 });
      await expect(phone.text(UNANSWERED)).toHaveCount(0, { timeout: 200 });
    }).toPass({ timeout: 20_000, intervals: [100] });
    await expect(
      phone.text(/has changed in the meantime|already|is wrong|no longer exists/),
    ).toHaveCount(0, { timeout: 200 });
    await stored();
  });
}
