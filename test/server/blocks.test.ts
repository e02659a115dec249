import { expect, test } from 'vitest';

import { idsOf, requestBody } from '../support/api';
import { holdLock } from '../support/locks';
import { CLUJ } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const near = { lat: CLUJ.lat, lng: CLUJ.lng };
const block = (user, subject, { id }, more = {}) => user.post('/blocks', { subject, id, ...more });

test.each(['client', 'installer'])(
  'a block by the %s works both ways, until it is undone',
  async (role) => {
    const installer = await server.installer();
    await server.rate(installer, [5, 5, 4]);
    const client = await server.client();
    const answered = await client.postRequest();
    const unanswered = await client.postRequest();
    const application = await installer.apply(answered);
    const [blocker, blocked] = role === 'client' ? [client, installer] : [installer, client];
    const heard = idsOf(await blocked.alerts());
    const seen = async () => ({
      search: idsOf((await client.get('/installers', near)).items),
      top: idsOf((await client.get('/installers/top')).items),
      isOpportunity: idsOf((await installer.get('/requests/open')).items).includes(unanswered.id),
      alerted: (await client.postRequest()).notifiedCount,
    });

    const { id } = await (role === 'client'
      ? block(client, 'application', application)
      : block(installer, 'request', unanswered));
    expect(await seen()).toEqual({ search: [], top: [], isOpportunity: false, alerted: 0 });
    expect(await client.get('/requests/reach', requestBody())).toMatchObject({ count: 0 });
    await expect(installer.apply(unanswered)).rejects.toThrow('not_found');
    const [ended] = (await client.get(`/requests/${answered.id}`)).applications;
    expect(ended.status).toBe(role === 'client' ? 'rejected' : 'withdrawn');

    expect(heard).toEqual(expect.arrayContaining(idsOf(await blocked.alerts())));
    expect((await blocked.get('/blocks')).items).toEqual([]);
    expect((await blocked.call('DELETE', `/blocks/${id}`)).status).toBe(404);
    const [card] = (await server.guest.get('/installers', near)).items;
    expect(card).toMatchObject({ id: installer.id, ratingCount: 3 });

    await blocker.delete(`/blocks/${id}`);
    const listed = [installer.id];
    expect(await seen()).toEqual({ search: listed, top: listed, isOpportunity: true, alerted: 1 });
  },
);

test("an installer's blocks never put a name to a request", async () => {
  const installer = await server.installer();
  const client = await server.client({ displayName: 'Smaranda Ciobanu' });
  const done = await server.completedJob(client, installer);
  const review = await client.post(`/requests/${done.id}/review`, { stars: 1 });
  const job = await server.assignedJob(client, installer);
  const request = await client.postRequest({ title: 'Robinet stricat' });
  const target = { subject: 'request', id: request.id };
  expect(await installer.get('/blocks/assigned', target)).toEqual({ items: [] });

  const first = await block(installer, 'request', request, { endAssigned: true });
  expect(await block(installer, 'request', request)).toEqual(first);
  expect((await installer.get(`/requests/${job.id}`)).backedOut).toBe(false);
  expect((await installer.get('/blocks')).items).toEqual([
    { id: first.id, subject: 'request', label: 'Robinet stricat', createdAt: first.createdAt },
  ]);

  const second = await block(installer, 'review', review);
  expect(second).toMatchObject({ label: 'Smaranda C.' });
  expect(second.id).not.toBe(first.id);
});

test('an accepted job outlives a block, and can be completed and reviewed', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  const job = await server.assignedJob(client, installer);
  await block(installer, 'request', job);
  await block(client, 'installer', installer);
  expect((await installer.get(`/requests/${job.id}`)).address).toBe(job.address);
  await client.post(`/requests/${job.id}/complete`);
  await client.post(`/requests/${job.id}/review`, { stars: 1 });
  expect(await client.get(`/installers/${installer.id}`)).toMatchObject({ ratingAvg: 1 });
});

test('when asked to end an accepted job, a client cancels it and an installer backs out', async () => {
  const client = await server.client();
  const [dropped, leaving] = [await server.installer(), await server.installer()];
  const cancelled = await server.assignedJob(client, dropped);
  const left = await server.assignedJob(client, leaving);
  const { items } = await client.get('/blocks/assigned', { subject: 'installer', id: dropped.id });
  expect(idsOf(items)).toEqual([cancelled.id]);

  await block(client, 'installer', dropped, { endAssigned: true });
  await block(leaving, 'request', left, { endAssigned: true });
  expect((await client.get(`/requests/${cancelled.id}`)).status).toBe('cancelled');
  expect(await client.get(`/requests/${left.id}`)).toMatchObject({
    status: 'assigned',
    backedOut: true,
  });
});

test('a post that overlaps a block does not stay with the blocked installer', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  // The post has chosen whom to alert by the time that it waits for this row.
  const lock = await holdLock(server, 'SELECT FROM profiles WHERE id = $1 FOR UPDATE', [
    installer.id,
  ]);
  const posting = client.postRequest();
  await lock.waitedForBy(1);
  const blocking = block(client, 'installer', installer);
  await lock.waitedForBy(2);
  await lock.release();
  await Promise.all([posting, blocking]);
  expect(await installer.alerts()).toEqual([]);
});

test('nobody blocks themselves, and an account holds 500 blocks', async () => {
  const [client, installer] = [await server.client(), await server.installer()];
  await expect(block(installer, 'installer', installer)).rejects.toThrow('forbidden');
  await server.query(
    `INSERT INTO blocks (blocker_id, blocked_id, subject, subject_id, label, created_at)
     SELECT $1, $2, 'review', gen_random_uuid(), '', now() FROM generate_series(1, 500)`,
    [client.id, (await server.client()).id],
  );
  await expect(block(client, 'installer', installer)).rejects.toThrow('block_limit');
  expect(idsOf((await client.get('/installers', near)).items)).toEqual([installer.id]);
});
