import { expect } from '../support/browser';
import { tour } from '../support/tour';

/** Spoils the replies to a path with what no screen can draw. Gives a function that ends it. */
async function spoil(phone, pathname, change) {
  const isCall = (url) => url.pathname === pathname;
  phone.expectedError = /Minified React error #31|TypeError/;
  await phone.page.route(isCall, async (call) =>
    call.fulfill({ json: { ...(await (await call.fetch()).json()), ...change } }),
  );
  return () => phone.page.unroute(isCall);
}

tour('a screen that cannot be drawn', async ({ server, openPhone, w, visit }) => {
  const installer = await server.installer();
  const phone = await openPhone({ user: await server.client() });
  const { back, retry } = w.common;

  const mend = await spoil(phone, `/installers/${installer.id}`, { description: { rich: [] } });
  await visit(phone, [['crash', ['Ion Instalatorul'], w.crash.hint]]);
  await phone.tap(back, 'Ion Instalatorul');
  await phone.see(w.crash.hint);
  await mend();
  await phone.tap(retry);
  await phone.see('Lucrez curat.');

  // The first screen fails at every try, so there is nothing to go back to.
  await spoil(phone, '/me', { displayName: { first: 'Ana' } });
  await phone.page.reload();
  await visit(phone, [
    ['crash-again', [retry], w.crash.again],
    ['crash-reset', [w.crash.reset.yes], w.crash.reset.title],
  ]);
  await phone.tap(w.crash.reset.yes);
  await phone.see(w.welcome.title);
});

tour('a version that is no longer served', async ({ server, openPhone, w, visit }) => {
  const phone = await openPhone({ user: await server.client() });
  await phone.refuse('GET /requests/mine', { status: 426, code: 'update_required' });
  await visit(phone, [['update', [w.tabs.requests], w.update.title]]);
  const store = phone.page.context().waitForEvent('request', (call) => call.isNavigationRequest());
  await phone.tap(w.update.open);
  expect((await store).url()).toBe(`${server.url}/store/android`);
  await phone.tap(w.common.retry);
  await phone.see(w.tabs.requests);
});
