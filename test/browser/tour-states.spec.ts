import { expect } from '../support/browser';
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
