import { once } from 'node:events';

import { expect, onTestFinished, test } from 'vitest';
import { WebSocketServer } from 'ws';

import { beat } from '../../server/src/realtime/heartbeat';
import { times } from '../support/api';
import { CLUJ, northOf } from '../support/places';
import { serverForTests } from '../support/server';
import { startServerProcess } from '../support/server-process';
import { openSocket, signedInSocket } from '../support/socket';

const server = await serverForTests();

const signInAgain = ({ email, password }) => server.guest.post('/auth/login', { email, password });

test('a request posted on one process reaches both phones of an installer, on either process', async () => {
  const other = await startServerProcess(server.settings);
  onTestFinished(() => other.stop());
  const installer = await server.installer(northOf(CLUJ, 3));
  const outsider = await signedInSocket(
    other.url,
    await server.installer({ categories: ['thermal'] }),
  );
  const phones = [
    await signedInSocket(other.url, installer),
    await signedInSocket(server.url, await signInAgain(installer)),
  ];
  const request = await (await server.client()).postRequest();
  for (const phone of phones) {
    const { notification } = await phone.next('notification.created');
    expect([notification]).toEqual(await installer.alerts());
    expect(notification).toMatchObject({
      type: 'new_request_nearby',
      targetId: request.id,
      category: 'sanitary',
      city: 'Cluj-Napoca',
      distanceKm: 2.8,
    });
  }
  expect(outsider.received('notification.created')).toEqual([]);
});

test('both sides hear of each change to an application', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const phones = [
    await signedInSocket(server.url, installer),
    await signedInSocket(server.url, client),
  ];
  const application = await installer.apply(await client.postRequest());
  for (const phone of phones)
    expect((await phone.next('application.updated')).application).toEqual(application);
  await installer.post(`/applications/${application.id}/withdraw`);
  for (const phone of phones)
    expect((await phone.next('application.updated', 1)).application.status).toBe('withdrawn');
});

test('after a cut LISTEN connection, phones are told to catch up and revoked ones are closed', async () => {
  const [installer, leaver] = await times(2, () => server.installer());
  const phone = await signedInSocket(server.url, installer);
  const revoked = await signedInSocket(server.url, leaver);
  await server.query(
    `WITH cut AS (SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN changes')
     DELETE FROM sessions WHERE user_id = $1 AND EXISTS (SELECT FROM cut)`,
    [leaver.id],
  );
  await phone.next('ready', 1);
  expect(await revoked.closed).toBe(4401);
  await (await server.client()).postRequest();
  expect(await phone.next('notification.created')).toBeDefined();
});

test("signing out closes that sign-in's socket only", async () => {
  const installer = await server.installer();
  const leaving = await signedInSocket(server.url, installer);
  const staying = await signedInSocket(server.url, await signInAgain(installer));
  await installer.post('/auth/logout');
  expect(await leaving.closed).toBe(4401);
  await (await server.client()).postRequest();
  expect(await staying.next('notification.created')).toBeDefined();
});

test.each([
  ['says nothing', undefined, 1008],
  ['sends no JSON', 'hello', 1008],
  ['sends an unknown token', JSON.stringify({ type: 'auth', token: 'x\0' }), 4401],
  ['sends over 4 KB', 'x'.repeat(4097), 1009],
])('a socket that %s is closed', async (_, frame, code) => {
  const phone = await openSocket(server.url);
  if (frame) phone.socket.send(frame);
  expect(await phone.closed).toBe(code);
  expect(phone.frames).toEqual([]);
});

test('the heartbeat drops a socket that stops answering, and keeps one that answers', async () => {
  const host = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => host.close());
  await once(host, 'listening');
  const url = `http://127.0.0.1:${host.address().port}`;
  const alive = await openSocket(url);
  const dead = await openSocket(url, { autoPong: false });
  const sockets = [...host.clients];
  beat(sockets);
  await once(sockets[0], 'pong');
  beat(sockets);
  expect(await dead.closed).toBe(1006);
  expect(await alive.next('heartbeat', 1)).toEqual({ type: 'heartbeat' });
  alive.socket.close();
});

test('the Notifications list pages, and its count agrees with it', async () => {
  const installer = await server.installer();
  const client = await server.client();
  await times(5, () => client.postRequest());
  const first = await installer.get('/notifications', { limit: 3 });
  const second = await installer.get('/notifications', { limit: 3, cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toEqual(await installer.alerts());
  await installer.post('/notifications/read', { ids: [first.items[0].id] });
  await installer.post('/notifications/delivered', { ids: [first.items[1].id] });
  const unseen = await installer.get('/notifications', { unseen: true });
  expect([unseen.items.length, unseen.unreadCount]).toEqual([3, 4]);
  await installer.post('/notifications/read');
  expect((await installer.get('/notifications')).unreadCount).toBe(0);
});
