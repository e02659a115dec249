import { once } from 'node:events';
import { connect } from 'node:net';

import pLimit from 'p-limit';
import { expect, onTestFinished, test, vi } from 'vitest';

import { fairQueue } from '../../server/src/platform/fair-queue';
import { RATE_LIMITS } from '../../server/src/platform/rate-limits';
import { fileForm, picture, times } from '../support/api';
import { gate } from '../support/gate';
import { serverForTests } from '../support/server';
import { eventually } from '../support/surroundings';

const server = await serverForTests({ MIN_APP_VERSION: '1.1.0' });

/** As a proxy on this machine names its caller. */
const from = (address) => ({ 'x-forwarded-for': address });

/** Starts many calls at once, and settles when the first is turned away. */
async function flood(count, call) {
  const statuses = [];
  const over = times(count, async (index) => statuses.push((await call(index)).status));
  await Promise.race([over, eventually(() => statuses.includes(429))]);
  return { statuses, over };
}

test("a caller's flood waits in their own line, and is refused past half of the places", async () => {
  const inTurn = fairQueue({ places: 8 });
  const { open, opened } = gate();
  const flooded = Promise.allSettled(Array.from({ length: 6 }, () => inTurn('Ion', () => opened)));
  expect(await inTurn('Ana', async () => 'served')).toBe('served');
  open();
  expect((await flooded).map(({ reason }) => reason?.code ?? 'served')).toEqual([
    ...Array(4).fill('served'),
    ...Array(2).fill('too_often'),
  ]);
  expect(await inTurn('Ion', async () => 'served')).toBe('served');
});

test('while one account sends 42 uploads at once, another is served ahead of them', async () => {
  const [greedy, other] = await times(2, () => server.client());
  const large = await picture('teal', 3000, 3000).png().toBuffer();
  const { statuses, over } = await flood(42, () => greedy.call('POST', '/photos', fileForm(large)));
  await other.upload();
  expect(statuses.length).toBeLessThan(42);
  await over;
  expect(new Set(statuses)).toEqual(new Set([201, 429]));
});

test('while one network floods sign-in from many addresses, others sign in ahead of it', async () => {
  const { email, password } = await server.client();
  const signIn = (credentials, address) =>
    server.guest.call('POST', '/auth/login', credentials, from(address));
  const { statuses, over } = await flood(260, (index) =>
    signIn({ email: `ion${index}@example.com`, password }, `2001:db8:0:1::${index}`),
  );
  expect((await signIn({ email, password }, '2001:db8:0:2::1')).status).toBe(200);
  expect(statuses.length).toBeLessThan(260);
  await over;
  expect(new Set(statuses)).toEqual(new Set([401, 429]));
});

test.each([
  ['anyCall', 'GET', '/nowhere', '/me', 401],
  ['publicPost', 'POST', '/auth/login', '/auth/signup', 400],
])(
  '%s has one limit for all routes and a whole /64',
  async (limit, method, path, other, status) => {
    const { max, timeWindow } = RATE_LIMITS[limit];
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => vi.useRealTimers());
    const call = (url, address) => server.inject({ method, url, headers: from(address) });
    const within = await pLimit(20).map(Array(max).keys(), (index) =>
      call(path, `2001:db8:0:3::${index}`),
    );
    expect(within.filter(({ statusCode }) => statusCode === 429)).toEqual([]);

    const refused = await call(other, '2001:db8:0:3:ffff::1');
    expect([refused.json().code, refused.headers['retry-after']]).toEqual([
      'too_often',
      String(timeWindow / 1000),
    ]);
    expect((await call(other, '2001:db8:0:4::1')).statusCode).toBe(status);
    vi.setSystemTime(Date.now() + timeWindow);
    expect((await call(other, '2001:db8:0:3::1')).statusCode).toBe(status);
  },
);

test.each([
  ['GET /health', 'h2c', '', 200],
  ['GET /health', 'websocket', '', 200],
  ['GET /nowhere', 'h2c', '', 404],
  ['GET /%zz', 'h2c', '', 400],
  ['GET /ws', 'h2c', '', 404],
  ['GET /ws', 'websocket\r\nRacord-Version: 1.0.0', '', 426],
  ['POST /auth/password/forgot', 'h2c', '{"email":"ana@example.com"}', 204],
])(
  '%s with "Upgrade: %s" is answered, and leaves nothing open',
  async (call, upgrade, body, status) => {
    const socket = connect(new URL(server.url).port, '127.0.0.1');
    let reply = '';
    socket.on('data', (chunk) => (reply += chunk));
    socket.write(
      [
        `${call} HTTP/1.1`,
        'Host: racord.example',
        'Connection: Upgrade',
        `Upgrade: ${upgrade}`,
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        '',
        body,
      ].join('\r\n'),
    );
    await once(socket, 'close');
    expect(reply).toMatch(`HTTP/1.1 ${status}`);
  },
);
