import { expect, test } from 'vitest';

import { withQuery } from '../support/api';
import { BRASOV, CLUJ } from '../support/places';
import { fillPath, ownedThings, routeTable } from '../support/routes';
import { serverForTests } from '../support/server';

const server = await serverForTests({ MIN_APP_VERSION: '1.10.0' });

test('every route is in the table, and turns away guests, the wrong role and strangers', async () => {
  const things = await ownedThings(server);
  const table = routeTable(things);
  const { paths } = await server.guest.get('/openapi.json');
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(served.sort()).toEqual(Object.keys(table).sort());

  for (const [route, { access, stranger, gives }] of Object.entries(table)) {
    const [method, template] = route.split(' ');
    const path = fillPath(template, things);
    const [success] = Object.keys(paths[template][method.toLowerCase()].responses);
    const callers = {
      guest: server.guest,
      client: await server.client(),
      installer: await server.installer(BRASOV),
    };
    for (const [role, user] of Object.entries(callers)) {
      const { input } = routeTable(things)[route];
      const { status } = await (method === 'GET'
        ? user.call(method, withQuery(path, input))
        : user.call(method, path, input));
      const label = `${route} as ${role}`;
      const admitted =
        access === 'public' || access === role || (access === 'anyone' && role !== 'guest');
      if (admitted) expect.soft(status, label).toBe(stranger ?? gives ?? Number(success));
      else expect.soft(status, label).toBe(role === 'guest' ? 401 : 403);
    }
  }
});

test('a public read serves a stale token as a guest', async () => {
  const { id } = await server.installer();
  const stale = await server.client();
  await stale.post('/auth/logout');
  for (const path of [
    withQuery('/installers', CLUJ),
    '/installers/top',
    `/installers/${id}`,
    `/installers/${id}/reviews`,
  ])
    expect(await stale.call('GET', path), path).toEqual({
      ...(await server.guest.call('GET', path)),
      status: 200,
    });
});

test.each([
  ['1.9.0', 426],
  ['1.10.0', 200],
  ['2.0.0', 200],
  [undefined, 200],
])('when 1.10.0 is the oldest app served, %s gets %i', async (version, status) => {
  const reply = await server.guest.call(
    'GET',
    '/installers/top',
    undefined,
    version && { 'Racord-Version': version },
  );
  expect(reply.status).toBe(status);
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
