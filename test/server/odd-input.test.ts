import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { withQuery } from '../support/api';
import { fillPath, ownedThings, routeTable } from '../support/routes';
import { serverForTests } from '../support/server';

const server = await serverForTests();

const ZERO_ID = '00000000-0000-0000-0000-000000000000';
const forged = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const ODD = [
  null,
  true,
  '',
  ' ',
  '\0',
  'a\ud800',
  '%',
  '../..',
  "' OR 1=1 --",
  'x'.repeat(3000),
  '__proto__',
  [],
  [null],
  [[]],
  {},
  [{ weekday: 1e21 }],
  0,
  -1,
  0.5,
  90,
  -180,
  5e-324,
  1e-200,
  2 ** 31,
  2 ** 53,
  1e308,
  'NaN',
  'Infinity',
  ZERO_ID,
  [ZERO_ID],
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '99999-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  forged(-(2 ** 53) + 1),
  forged(1e300),
  forged([2 ** 53 - 1, 1e308, ZERO_ID]),
  forged([0, 5e-324, ZERO_ID]),
  forged([0.5, 0, 'x']),
];

test('no route answers an odd value with a 5xx', async () => {
  const anyValues = fc.sample(
    fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }), fc.double()),
    12,
  );
  for (const route of Object.keys(routeTable({ application: {} }))) {
    const things = await ownedThings(server);
    const { access, input = {}, endsSignIn } = routeTable(things)[route];
    const [method, template] = route.split(' ');
    const user = access === 'installer' ? things.installer : things.client;
    const send = async (path, data) => {
      const { status } = await (method === 'GET'
        ? user.call(method, withQuery(path, data))
        : user.call(method, path, data));
      expect(status, `${method} ${path} ${JSON.stringify(data)}`).toBeLessThan(500);
      if (status === 429) await server.query('DELETE FROM allowances');
    };
    for (const odd of JSON.parse(JSON.stringify([...ODD, ...anyValues]))) {
      const flat = typeof odd === 'object' ? JSON.stringify(odd) : String(odd).toWellFormed();
      for (const field of Object.keys(input))
        await send(fillPath(template, things), {
          ...input,
          [field]: method === 'GET' ? flat : odd,
        });
      if (template.includes('{'))
        await send(
          template.replace(/\{\w+\}/g, () => encodeURIComponent(flat)),
          input,
        );
      if (method !== 'GET' && !endsSignIn) await send(fillPath(template, things), odd);
    }
  }
}, 180_000);

test.each([
  ['/requests', 'application/json', '{"title":'],
  ['/requests', 'application/xml', '<a/>'],
  ['/photos', 'multipart/form-data', 'no boundary'],
  [
    '/photos',
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
  ['/requests/%E0%A4%A/cancel', 'application/json', '{}'],
])('a malformed call to %s as %s is a 400 in the usual shape', async (path, type, body) => {
  const { token } = await server.client();
  const reply = await fetch(server.url + path, {
    method: 'POST',
    body,
    headers: { 'content-type': type, authorization: `Bearer ${token}` },
  });
  expect([reply.status, (await reply.json()).code]).toEqual([400, 'invalid_input']);
});
