import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { idsOf, installerBody, requestBody, times } from '../support/api';
import { beforeWriting, overlapping } from '../support/overlap';
import { BRASOV, CLUJ, hoursFromNow, northOf } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

const RUSE = { lat: 43.8356, lng: 25.9657, countyCode: 'GR', city: 'Giurgiu' };

test.each([
  ['an empty title', { title: '  ' }, { title: 'required' }],
  ['a long title', { title: 'a'.repeat(81) }, { title: 'too_long' }],
  [
    'a long description and address',
    { description: 'a'.repeat(2001), address: 'a'.repeat(201) },
    { description: 'too_long', address: 'too_long' },
  ],
  ['NUL in text', { title: 'a\0b' }, { title: 'invalid_characters' }],
  ['a backward window', { windowEnd: hoursFromNow(0.5) }, { windowEnd: 'ends_before_start' }],
  [
    'a past window',
    { windowStart: hoursFromNow(-5), windowEnd: hoursFromNow(-1) },
    { windowEnd: 'ends_in_past' },
  ],
  ['a time with no zone', { windowEnd: '2030-01-01T10:00:00' }, { windowEnd: 'invalid' }],
  ['a pin abroad', RUSE, { lat: 'outside_romania' }],
  ['a pin far from its city', northOf(CLUJ, 51), { city: 'far_from_city' }],
  [
    'seven photos',
    { photoIds: Array.from({ length: 7 }, () => randomUUID()) },
    { photoIds: 'too_many_photos' },
  ],
  ['an unknown photo', { photoIds: [randomUUID()] }, { photoIds: 'unknown_photo' }],
])('%s is refused on its field, and nothing is stored', async (_, changes, fields) => {
  const client = await server.client();
  const { status, body } = await client.call('POST', '/requests', requestBody(changes));
  expect([status, body.fields]).toEqual([400, fields]);
  expect((await client.get('/requests/mine')).items).toEqual([]);
});

test("an installer's pin follows the same rules", async () => {
  const user = await server.signUp('installer');
  const refusal = async (changes) =>
    (await user.call('PUT', `/installers/${user.id}`, installerBody(changes))).body.fields;
  expect(await refusal(RUSE)).toEqual({ lat: 'outside_romania' });
  expect(await refusal(northOf(CLUJ, 51))).toEqual({ city: 'far_from_city' });
  expect((await user.get('/me')).isPublished).toBe(false);
});

test('text is kept as typed, counted in characters, and a start just past is fine', async () => {
  const typed = {
    title: '🔧'.repeat(80),
    description: `<b>"Țeavă"</b>'); DROP TABLE requests;--\n$1`,
  };
  expect(
    await (await server.client()).postRequest({ ...typed, windowStart: hoursFromNow(-0.1) }),
  ).toMatchObject(typed);
});

test.each([
  ['2027-10-15T10:00:00+03:00', '2027-11-14T10:00:00+02:00', 201],
  ['2027-10-15T10:00:00+03:00', '2027-11-14T10:01:00+02:00', 400],
  ['2027-03-15T10:00:00+02:00', '2027-04-14T10:00:00+03:00', 201],
  ['2027-03-15T10:00:00+02:00', '2027-04-14T10:01:00+03:00', 400],
])('across a clock change, %s to %s gives %i', async (windowStart, windowEnd, status) => {
  server.setTime(windowStart);
  const client = await server.client();
  expect(
    (await client.call('POST', '/requests', requestBody({ windowStart, windowEnd }))).status,
  ).toBe(status);
});

test('posting needs a phone', async () => {
  const client = await server.client({ phone: undefined });
  expect(await client.call('POST', '/requests', requestBody())).toMatchObject({
    status: 409,
    body: { code: 'phone_required' },
  });
});

test('one key makes one request and one set of alerts, at once or much later', async () => {
  const installer = await server.installer();
  const [client, other] = await times(2, () => server.client());
  const body = requestBody();
  const post = (user) => user.call('POST', '/requests', body, { 'idempotency-key': 'one-draft' });
  const replies = await overlapping(
    server,
    beforeWriting('requests'),
    Array(4).fill(() => post(client)),
  );
  expect((await post(other)).body.id).not.toBe(replies[0].body.id);
  server.setTime(hoursFromNow(6));
  replies.push(await post(client));
  expect(new Set(replies.map(({ status, body }) => `${status} ${body.id}`))).toEqual(
    new Set([`201 ${replies[0].body.id}`]),
  );
  expect(await installer.alerts()).toHaveLength(2);
});

test('ten requests a day, counting edits that alert someone new', async () => {
  await server.installer(BRASOV);
  const client = await server.client();
  const [first, second] = await times(9, () => client.postRequest());
  await client.put(`/requests/${first.id}`, requestBody(BRASOV));
  expect(await client.call('POST', '/requests', requestBody())).toMatchObject({
    status: 429,
    body: { code: 'request_limit' },
  });
  expect((await client.call('PUT', `/requests/${second.id}`, requestBody(BRASOV))).status).toBe(
    429,
  );
  expect(await client.put(`/requests/${second.id}`, requestBody({ title: 'Nou' }))).toMatchObject({
    title: 'Nou',
    notifiedCount: 0,
  });
  server.setTime(hoursFromNow(24.1));
  expect((await client.postRequest({ windowEnd: hoursFromNow(30) })).status).toBe('open');
});

test('twenty changes of pin or radius a day, and any number of other edits', async () => {
  const installer = await server.installer();
  for (let change = 1; change <= 20; change++) await installer.publish({ radiusKm: 25 + change });
  await expect(installer.publish({ radiusKm: 5 })).rejects.toThrow('area_limit');
  expect(await installer.publish({ radiusKm: 45, description: 'Nou' })).toMatchObject({
    description: 'Nou',
  });
});

test('a JSON body over 64 KB is refused', async () => {
  const client = await server.client();
  expect(
    (await client.call('POST', '/requests', requestBody({ description: 'a'.repeat(66_000) }))).body
      .code,
  ).toBe('too_large');
});

test('a request reads as expired when its window ends; the job then stores that and tells everyone once', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const request = await client.postRequest();
  await installer.apply(request);
  server.setTime(request.windowEnd);
  expect(await client.get(`/requests/${request.id}`)).toMatchObject({
    status: 'expired',
    applications: [{ status: 'rejected' }],
  });
  expect(idsOf((await client.get('/requests/mine', { status: 'expired' })).items)).toEqual([
    request.id,
  ]);
  expect((await client.get('/requests/mine', { status: 'open' })).items).toEqual([]);
  expect((await installer.get('/requests/open')).items).toEqual([]);

  await times(2, () => server.runJob('expire_requests'));
  expect(
    await server.query('SELECT r.status, a.status AS application FROM requests r, applications a'),
  ).toEqual([{ status: 'expired', application: 'rejected' }]);
  expect(await client.alertTypes()).toEqual(['request_expired', 'new_application']);
  expect(await installer.alertTypes()).toEqual(['application_rejected', 'new_request_nearby']);
});

test('a client keeps a phone number while a request awaits a call', async () => {
  const client = await server.client();
  const { id } = await client.postRequest();
  const clear = () => client.call('PATCH', '/me', { phone: '' });
  expect((await clear()).body.fields).toEqual({ phone: 'phone_in_use' });
  await client.post(`/requests/${id}/cancel`);
  expect((await clear()).body.phone).toBeNull();
});

test("a contact's number may be foreign, and stands in for the profile's", async () => {
  const installer = await server.installer();
  const client = await server.client({ phone: null });
  const fields = {
    contactName: ' Mama ',
    contactPhone: '0039 312 345 6789',
    locality: 'Mănăștur',
    urgent: true,
  };
  const request = await client.postRequest(fields);
  await expect(client.put(`/requests/${request.id}`, requestBody())).rejects.toThrow(
    'phone_required',
  );
  await expect(client.postRequest({ contactPhone: '+39 12' })).rejects.toThrow(
    '"contactPhone":"invalid_phone"',
  );
  await client.post(`/requests/${request.id}/accept`, {
    applicationId: (await installer.apply(request)).id,
  });

  expect(await installer.get(`/requests/${request.id}`)).toMatchObject({
    contactName: 'Mama',
    contactPhone: '+393123456789',
  });
  const alerts = await installer.alerts();
  expect(alerts[0]).toMatchObject({ urgent: true, locality: 'Mănăștur' });
  expect(JSON.stringify(alerts)).not.toMatch(/Mama|3123456789/);
});

test('asking by key waits for a post that is still being stored, and finds only your own', async () => {
  const [client, other] = await times(2, () => server.client());
  const byKey = async (user) =>
    (await user.get('/requests/mine', { idempotencyKey: 'draft' })).items;
  await client.postRequest();
  const [posted, found] = await overlapping(server, beforeWriting('requests'), [
    () => client.post('/requests', requestBody(), { 'idempotency-key': 'draft' }),
    () => byKey(client),
  ]);
  expect(found).toEqual([posted]);
  expect(await byKey(other)).toEqual([]);
});
