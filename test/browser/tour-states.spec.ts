import { expect, test } from '../support/browser';
import { tour } from '../support/tour';

tour('loading, failed and offline', async ({ server, openPhone, w, visit }) => {
  const phone = await openPhone({ user: await server.client() });
  await phone.refuse('GET /requests/mine', { times: Infinity });
  const release = await phone.hold('GET /requests/mine');
  await visit(phone, [['loading', [w.tabs.requests], w.myRequests.group.open]]);
  await expect(phone.labelled(w.common.loading)).toBeVisible();
  release();
  await visit(phone, [['failed', [], w.common.loadFailed]]);
  await phone.setOffline(true);
  await visit(phone, [['offline', [], w.common.needsNetwork]]);
});

test('the theme follows the phone until one is chosen', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await server.client(), colorScheme: 'light' });
  const [light, dark] = ['rgb(249, 249, 251)', 'rgb(16, 16, 24)'];
  const expectCanvas = (color) =>
    expect(phone.page.locator('body')).toHaveCSS('background-color', color);
  await expectCanvas(light);
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await expectCanvas(dark);
  await phone.tap('Account', 'Light');
  await expectCanvas(light);
  await phone.page.reload();
  await phone.see('Account');
  await expectCanvas(light);
});
