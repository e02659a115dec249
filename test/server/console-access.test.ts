import { subscribe } from 'node:diagnostics_channel';

import { beforeEach, expect, test } from 'vitest';

import { ACTIONS } from '../../server/src/console/actions';
import { nextConsoleLink, OPERATOR, signInOperator, visitor } from '../support/console';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

const routes = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (url.startsWith('/console')) routes.push(...[method].flat().map((one) => [one, url]));
  }),
);
const server = await serverForTests({ OPERATOR_EMAILS: OPERATOR });

beforeEach(async () => {
  await server.query('TRUNCATE console_tokens');
  server.inbox.length = 0;
});

const isTurnedAway = ({ status, headers }) =>
  status === 303 && headers.get('location') === '/console/sign-in';

test('no route of the console opens signed out, or with an account or token of the app', async () => {
  // Even an account that has the operator's own address.
  const client = await server.client({ email: OPERATOR });
  await server.confirm({ ...client, email: OPERATOR });
  const installer = await server.installer();
  const guarded = routes.filter(([, url]) => !/^\/console\/sign-in(\/:token)?$/.test(url));
  expect(guarded).toContainEqual(['POST', '/console/decide/:action/:id']);

  for (const token of [undefined, client.token, installer.token]) {
    const stranger = visitor(server.url, token && { authorization: `Bearer ${token}` });
    if (token) stranger.cookies.set('session', token);
    await stranger.open('/console/sign-in');
    for (const [method, url] of guarded) {
      const paths = new Set(Object.keys(ACTIONS).map((action) => url.replace(':action', action)));
      for (const template of paths) {
        const path = template.replace(/:\w+/g, installer.id);
        const reply = await (method === 'POST'
          ? stranger.submit(path, { reason: 'Așa vreau' })
          : stranger.call(method, path));
        expect(isTurnedAway(reply), `${method} ${path}`).toBe(true);
      }
    }
  }
  expect(await server.query('TABLE decisions')).toEqual([]);
});

test("the console's cookie opens nothing of the app's", async () => {
  const { cookies } = await signInOperator(server);
  const headers = { authorization: `Bearer ${cookies.get('session')}` };
  expect((await server.guest.call('GET', '/me', undefined, headers)).status).toBe(401);
});

test('a form from another site changes nothing', async () => {
  const operator = await signInOperator(server);
  const client = await server.client();
  for (const _csrf of ['', 'guessed']) {
    const reply = await operator.submit(`/console/decide/erase/${client.id}`, {
      _csrf,
      reason: 'A cerut',
    });
    expect(reply.status).toBe(400);
  }
  expect((await client.get('/me')).id).toBe(client.id);
});

test('a link works once, is not used up by being opened, and is no sign-in by itself', async () => {
  const operator = visitor(server.url);
  await operator.askForLink(` ${OPERATOR.toUpperCase()} `);
  const link = await nextConsoleLink(server);
  const scanner = visitor(server.url);
  await scanner.open(link);
  scanner.cookies.set('session', /sign-in\/([\w-]+)/.exec(link)[1]);
  expect(isTurnedAway(await scanner.open('/console'))).toBe(true);

  const { headers } = await operator.submit(link);
  expect(headers.get('set-cookie')).toMatch(/Path=\/console; HttpOnly; Secure; SameSite=Lax/);
  expect((await operator.open('/console')).status).toBe(200);
  expect((await scanner.submit(link)).text).toContain('expired or been used');
});

test('a stranger can neither flood the operator nor keep them out, and learns nothing', async () => {
  const stranger = visitor(server.url);
  const answers = new Set([(await stranger.askForLink('nimeni@racord.example')).text]);
  for (let tries = 0; tries < 12; tries++) answers.add((await stranger.askForLink()).text);
  expect(answers.size).toBe(1);
  await server.letMailGoOut();
  expect(server.inbox.map(({ to }) => to)).toEqual(Array(5).fill(OPERATOR));

  expect((await (await signInOperator(server)).open('/console')).status).toBe(200);
  server.setTime(hoursFromNow(1.1));
  expect((await stranger.submit(await nextConsoleLink(server))).status).toBe(404);
  server.inbox.length = 0;
  expect((await (await signInOperator(server)).open('/console')).status).toBe(200);
});

test('a sign-in ends at sign-out, after 12 hours, and when its address is no longer listed', async () => {
  const leaving = await signInOperator(server);
  const session = leaving.cookies.get('session');
  await leaving.submit('/console/sign-out');
  leaving.cookies.set('session', session);
  expect(isTurnedAway(await leaving.open('/console'))).toBe(true);

  const dismissed = await signInOperator(server);
  await server.query(`UPDATE console_tokens SET email = 'fost@racord.example'`);
  expect(isTurnedAway(await dismissed.open('/console'))).toBe(true);

  const idle = await signInOperator(server);
  server.setTime(hoursFromNow(11.9));
  expect((await idle.open('/console')).status).toBe(200);
  server.setTime(hoursFromNow(12.1));
  expect(isTurnedAway(await idle.open('/console'))).toBe(true);
});
