import { expect, test } from 'vitest';

import { times } from '../support/api';
import { overlapping } from '../support/overlap';
import { serverForTests } from '../support/server';

const server = await serverForTests();

async function wholeDatabase() {
  const [{ dump }] = await server.query(
    `SELECT schema_to_xml('public', false, false, '')::text AS dump`,
  );
  return dump;
}

test('a deleted client leaves only anonymous reviews and emptied requests', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const photo = await client.upload();
  const fields = { photoIds: [photo.id], lat: 46.771234 };
  const done = await server.completedJob(client, installer, fields);
  await client.post(`/requests/${done.id}/review`, { stars: 4, comment: 'Bine' });
  const assigned = await server.assignedJob(client, installer, fields);
  const unanswered = await client.postRequest(fields);
  const open = await client.postRequest({
    ...fields,
    contactName: 'Bunica',
    contactPhone: '+39 312 345 6789',
    locality: 'Mănăștur',
  });
  await installer.apply(open);
  await client.put(`/favourites/${installer.id}`);
  await client.post('/devices', { token: 'phone-of-the-client', platform: 'ios' });

  await client.delete('/account');

  const dump = await wholeDatabase();
  expect(dump).toContain(installer.id);
  for (const trace of [
    client.id,
    client.email,
    unanswered.id,
    'Popescu',
    'Bunica',
    '3123456789',
    'Mănăștur',
    '722123456',
    'Ascunsă',
    'Țeavă',
    'chiuvetă',
    '46.771234',
    'phone-of-the-client',
  ]) {
    expect(dump).not.toContain(trace);
  }
  expect((await client.call('GET', '/me')).status).toBe(401);
  expect(await server.guest.get(`/installers/${installer.id}`)).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
  expect((await server.guest.get(`/installers/${installer.id}/reviews`)).items).toMatchObject([
    { comment: 'Bine', authorName: null },
  ]);
  for (const { id } of [assigned, open]) {
    expect(await installer.get(`/requests/${id}`)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'account_deleted',
      title: '',
      photos: [],
      area: null,
    });
    expect(await installer.alerts()).toContainEqual(
      expect.objectContaining({ type: 'request_cancelled', targetId: id }),
    );
  }
  await expect
    .poll(async () => (await server.follow(photo.thumbnailUrl)).status, { timeout: 20_000 })
    .toBe(404);
  expect((await server.client({ email: client.email })).id).not.toBe(client.id);
});

test("a deleted installer's job is cancelled, and the client's other requests go on", async () => {
  const [installer, rival] = await times(2, () => server.installer());
  const client = await server.client();
  const done = await server.completedJob(client, installer);
  const assigned = await server.assignedJob(client, installer);
  const lost = await client.postRequest();
  await installer.apply(lost);
  await client.post(`/requests/${lost.id}/accept`, { applicationId: (await rival.apply(lost)).id });
  const open = await client.postRequest();
  await installer.apply(open);
  await client.put(`/favourites/${installer.id}`);

  await installer.delete('/account');

  expect(await wholeDatabase()).not.toContain(installer.id);
  expect(await client.get(`/requests/${assigned.id}`)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'account_deleted',
  });
  expect(await client.get(`/requests/${done.id}`)).toMatchObject({
    assignedInstallerId: null,
    actions: [],
  });
  expect((await client.alerts())[0]).toMatchObject({
    type: 'request_cancelled',
    targetId: assigned.id,
  });
  expect((await client.get(`/requests/${lost.id}`)).status).toBe('assigned');
  expect(await client.get(`/requests/${open.id}`)).toMatchObject({
    status: 'open',
    applications: [],
  });
  await expect(client.post(`/requests/${done.id}/review`, { stars: 5 })).rejects.toThrow(
    'installer_gone',
  );
});

test("the client's alert about an application goes with its installer", async () => {
  const [leaving, staying] = [await server.installer(), await server.installer()];
  const client = await server.client();
  const request = await client.postRequest();
  await Promise.all([leaving.apply(request), staying.apply(request)]);
  await leaving.delete('/account');
  expect(await client.alertTypes()).toEqual(['new_application']);
});

test("a deletion that races the installer's review never deadlocks", async () => {
  for (const reviewsFirst of [true, false]) {
    const [installer, client] = [await server.installer(), await server.client()];
    const { id } = await server.completedJob(client, installer);
    const calls = [
      () => client.call('POST', `/requests/${id}/review`, { stars: 5 }),
      () => installer.call('DELETE', '/account'),
    ];
    const replies = await overlapping(
      server,
      'SELECT FROM requests FOR UPDATE',
      reviewsFirst ? calls : calls.reverse(),
    );
    expect(replies.map(({ status }) => status)).toEqual(reviewsFirst ? [201, 204] : [204, 409]);
  }
});
