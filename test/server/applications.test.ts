import { expect, test } from 'vitest';

import { idsOf, requestBody, times } from '../support/api';
import { beforeWriting, overlapping } from '../support/overlap';
import { BRASOV, CLUJ, hoursFromNow, northOf } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

const statusesOf = async (client, { id }) =>
  (await client.get(`/requests/${id}`)).applications.map(({ status }) => status);

test('Opportunities pages through every open match, alerted or not, newest first', async () => {
  await times(20, () => server.installer());
  const twentyFirst = await server.installer(northOf(CLUJ, 9));
  const client = await server.client();
  const posted = [];
  for (const fields of [{}, BRASOV, {}, { category: 'thermal' }, {}, {}])
    posted.push(await client.postRequest(fields));
  await client.post(`/requests/${posted[4].id}/cancel`);

  const first = await twentyFirst.get('/requests/open', { limit: 2 });
  const second = await twentyFirst.get('/requests/open', { limit: 2, cursor: first.nextCursor });
  expect(idsOf([...first.items, ...second.items])).toEqual(
    idsOf([posted[5], posted[2], posted[0]]),
  );
  expect(second.nextCursor).toBeNull();
  expect(await twentyFirst.alerts()).toEqual([]);
  expect((await twentyFirst.apply(posted[0])).status).toBe('pending');
});

test('one application per installer and request, withdrawn or not', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const request = await client.postRequest();
  const { id } = await installer.apply(request, { priceEstimateRon: 250 });
  await expect(installer.apply(request)).rejects.toThrow('already_applied');
  expect(await installer.post(`/applications/${id}/withdraw`)).toMatchObject({
    status: 'withdrawn',
    priceEstimateRon: 250,
  });
  await expect(installer.apply(request)).rejects.toThrow('already_applied');
  await expect(
    client.post(`/requests/${request.id}/accept`, { applicationId: id }),
  ).rejects.toThrow('application_status');
  expect((await installer.get('/applications/mine')).items).toMatchObject([
    { id, request: { id: request.id, status: 'open' } },
  ]);
});

test('an application to another request cannot be accepted', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const [request, other] = await times(2, () => client.postRequest());
  const { id: applicationId } = await installer.apply(other);
  expect(
    (await client.call('POST', `/requests/${request.id}/accept`, { applicationId })).status,
  ).toBe(404);
});

test('accepts at once leave one winner, and everyone is told', async () => {
  const installers = await times(5, () => server.installer());
  const client = await server.client();
  const request = await client.postRequest();
  const applications = await Promise.all(installers.map((installer) => installer.apply(request)));
  const replies = await overlapping(
    server,
    beforeWriting('applications'),
    applications.map(
      ({ id }) =>
        () =>
          client.call('POST', `/requests/${request.id}/accept`, { applicationId: id }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  for (const [index, installer] of installers.entries()) {
    const won = replies[index].status === 200;
    expect(await installer.alertTypes()).toEqual([
      won ? 'application_accepted' : 'application_rejected',
      'new_request_nearby',
    ]);
    expect('clientPhone' in (await installer.get(`/requests/${request.id}`))).toBe(won);
  }
});

test.each(['accept', 'cancel'])(
  'an application that races %s is never left pending',
  async (action) => {
    const [first, racer] = await times(2, () => server.installer());
    const client = await server.client();
    for (const appliesFirst of [true, false]) {
      const request = await client.postRequest();
      const { id: applicationId } = await first.apply(request);
      const calls = [
        () => racer.call('POST', `/requests/${request.id}/applications`, { message: 'Vin' }),
        () => client.post(`/requests/${request.id}/${action}`, { applicationId }),
      ];
      await overlapping(
        server,
        beforeWriting('notifications'),
        appliesFirst ? calls : calls.reverse(),
      );
      expect((await statusesOf(client, request)).slice(1)).toEqual(
        appliesFirst ? ['rejected'] : [],
      );
    }
  },
);

test('an edit keeps applications and tells their installers; cancelling rejects them', async () => {
  const [applicant, bystander] = await times(2, () => server.installer());
  const client = await server.client();
  const body = requestBody();
  const request = await client.post('/requests', body);
  await applicant.apply(request);
  await client.put(`/requests/${request.id}`, body);
  await client.put(`/requests/${request.id}`, { ...body, title: 'Două țevi' });
  expect(await statusesOf(client, request)).toEqual(['pending']);
  await client.post(`/requests/${request.id}/cancel`);
  expect(await statusesOf(client, request)).toEqual(['rejected']);
  expect(await applicant.alertTypes()).toEqual([
    'request_cancelled',
    'request_updated',
    'new_request_nearby',
  ]);
  expect(await bystander.alerts()).toMatchObject([
    { type: 'new_request_nearby', title: 'Două țevi' },
  ]);
  expect((await bystander.get(`/requests/${request.id}`)).status).toBe('cancelled');
});

test('an inactive installer keeps accepted jobs, and their pending application says until when', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const assigned = await server.assignedJob(client, installer);
  const request = await client.postRequest();
  await installer.apply(request);
  const inactiveUntil = hoursFromNow(48);
  await installer.put('/me/inactive', { inactiveUntil });
  expect((await installer.get(`/requests/${assigned.id}`)).clientPhone).toBe('+40722123456');
  expect((await client.get(`/requests/${request.id}`)).applications).toMatchObject([
    { status: 'pending', installer: { id: installer.id, inactiveUntil } },
  ]);
});

test('reviews that land together give the right average, once each, under a short name', async () => {
  const installer = await server.installer();
  const client = await server.client({ displayName: 'Ștefan Țurcanu' });
  const completed = await times(6, () => server.completedJob(client, installer));
  const stars = [5, 4, 4, 1, 5, 3];
  await overlapping(
    server,
    beforeWriting('reviews'),
    completed.map(
      ({ id }, index) =>
        () =>
          client.post(`/requests/${id}/review`, { stars: stars[index], comment: ' ' }),
    ),
  );
  await expect(client.post(`/requests/${completed[0].id}/review`, { stars: 1 })).rejects.toThrow(
    'already_reviewed',
  );
  expect(await server.guest.get(`/installers/${installer.id}`)).toMatchObject({
    ratingAvg: 3.67,
    ratingCount: 6,
  });
  expect((await server.guest.get(`/installers/${installer.id}/reviews`)).items[0]).toMatchObject({
    authorName: 'Ștefan Ț.',
    comment: null,
  });
  expect((await installer.alerts())[0]).toMatchObject({
    type: 'review_received',
    targetId: installer.id,
  });
});
