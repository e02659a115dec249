import { expect, test } from 'vitest';

import { withQuery } from '../support/api';
import { BRASOV } from '../support/places';
import { fillPath, ownedThings, routeTable } from '../support/routes';
import { serverForTests } from '../support/server';

const server = await serverForTests();

test('every route is in the table, and turns away guests, the wrong role and strangers', async () => {
  const things = await ownedThings(server);
  const table = routeTable(things);
  const { paths } = await server.guest.get('/openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(served.sort()).toEqual(Object.keys(table).sort());

  for (const [route, { access, stranger, input }] of Object.entries(table)) {
    const [method, template] = route.split(' ');
    const path = fillPath(template, things);
    const callers = {
      guest: server.guest,
      client: await server.client(),
      installer: await server.installer(BRASOV),
    };
    for (const [role, user] of Object.entries(callers)) {
      const { status, body } = await (method === 'GET'
        ? user.call(method, withQuery(path, input))
        : user.call(method, path, input));
      const label = `${route} as ${role}`;
      const admitted =
        access === 'public' || access === role || (access === 'anyone' && role !== 'guest');
      if (!admitted) expect(status, label).toBe(role === 'guest' ? 401 : 403);
      else if (stranger) expect(status, label).toBe(stranger);
      else expect(['not_signed_in', 'forbidden', 'internal'], label).not.toContain(body.code);
    }
  }
});

test("nobody can mark another person's alerts", async () => {
  const { installer, client } = await ownedThings(server);
  const [alert] = await installer.alerts();
  await client.post('/notifications/read', { ids: [alert.id] });
  await client.post('/notifications/delivered', { ids: [alert.id] });
  expect((await installer.get('/notifications', { unseen: true })).items).toEqual([alert]);
});

test('the published API describes errors and uploads', async () => {
  const { requestBody, responses } = (await server.guest.get('/openapi.json')).paths['/photos']
    .post;
  expect(requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
  expect(responses.default.content['application/json'].schema.required).toEqual([
    'code',
    'message',
  ]);
});
