import { expect, test } from 'vitest';

import { idsOf, requestBody, times } from '../support/api';
import { beforeWriting, overlapping } from '../support/overlap';
import { CLUJ, hoursFromNow, northOf } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

test('declining hides a request, can be undone, and alerts nobody in its place', async () => {
  const [installer] = await times(20, () => server.installer());
  const next = await server.installer(northOf(CLUJ, 3));
  const client = await server.client();
  const { id } = await client.postRequest();
  await installer.post(`/requests/${id}/decline`);
  await next.publish({ description: 'Tot aici' });
  expect((await installer.get('/requests/open')).items).toEqual([]);
  expect((await installer.get('/notifications')).unreadCount).toBe(0);
  expect(await client.get(`/requests/${id}`)).toMatchObject({
    notifiedCount: 20,
    declinedCount: 1,
  });
  expect(await next.alerts()).toEqual([]);

  await installer.delete(`/requests/${id}/decline`);
  expect(idsOf((await installer.get('/requests/open')).items)).toEqual([id]);
  expect((await client.get(`/requests/${id}`)).declinedCount).toBe(0);
});

test('a card says whether it was opened, and how many have applied', async () => {
  const [reader, applicant] = await times(2, () => server.installer());
  const request = await (await server.client()).postRequest();
  const card = async () => (await reader.get('/requests/open')).items[0];
  expect(await card()).toMatchObject({ opened: false, applicationCount: 0 });
  await Promise.all([reader.get(`/requests/${request.id}`), applicant.apply(request)]);
  expect(await card()).toMatchObject({ opened: true, applicationCount: 1, myApplication: null });
});

test('a corrected application tells the client once, and its old price cannot be accepted', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const request = await client.postRequest();
  const { id, revision } = await installer.apply(request, { priceEstimateRon: 35 });
  const revise = (priceEstimateRon) =>
    installer.put(`/applications/${id}`, { message: 'Vin', priceEstimateRon });
  const accept = (seen) =>
    client.post(`/requests/${request.id}/accept`, { applicationId: id, revision: seen });
  await revise(305);
  const latest = await revise(350);
  expect(latest).toMatchObject({ priceEstimateRon: 350, revision: revision + 2 });
  expect(await revise(350)).toEqual(latest);
  expect(await client.alertTypes()).toEqual(['application_updated', 'new_application']);

  await expect(accept(revision)).rejects.toThrow('application_changed');
  expect(await installer.alertTypes()).toEqual(['new_request_nearby']);
  expect((await accept(latest.revision)).status).toBe('assigned');
});

test('a correction that is being stored while the client accepts stops the accept', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const request = await client.postRequest();
  const { id, revision } = await installer.apply(request, { priceEstimateRon: 35 });
  const [, accept] = await overlapping(server, beforeWriting('notifications'), [
    () => installer.put(`/applications/${id}`, { message: 'Vin', priceEstimateRon: 350 }),
    () => client.call('POST', `/requests/${request.id}/accept`, { applicationId: id, revision }),
  ]);
  expect(accept.body.code).toBe('application_changed');
});

test('twelve edits leave an applicant one unread alert, and another once that is read', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const body = requestBody();
  const request = await client.post('/requests', body);
  await installer.apply(request);
  const edit = (title) => client.put(`/requests/${request.id}`, { ...body, title });
  for (let count = 0; count < 12; count++) await edit(`Titlul ${count}`);
  expect(await installer.alertTypes()).toEqual(['request_updated', 'new_request_nearby']);
  await installer.post('/notifications/read', { requestId: request.id });
  await edit('Ultimul');
  expect((await installer.get('/notifications')).unreadCount).toBe(1);
});

test('accepting fills in a missing address only, and alerts nobody of an edit', async () => {
  const installer = await server.installer();
  const client = await server.client();
  for (const [address, stored] of [
    ['', 'Strada Nouă 1'],
    ['Strada Veche 2', 'Strada Veche 2'],
  ]) {
    const request = await client.postRequest({ address });
    const { id: applicationId } = await installer.apply(request);
    await client.post(`/requests/${request.id}/accept`, {
      applicationId,
      address: ' Strada Nouă 1 ',
    });
    expect((await installer.get(`/requests/${request.id}`)).address).toBe(stored);
  }
  expect(await installer.alertTypes()).not.toContain('request_updated');
});

test('applications fall into three groups, with work ahead in order of time', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const inHours = (hours) => ({
    windowStart: hoursFromNow(hours),
    windowEnd: hoursFromNow(hours + 2),
  });
  const applied = async (fields) => {
    const request = await client.postRequest(fields);
    await installer.apply(request);
    return request;
  };
  const later = await server.assignedJob(client, installer, inHours(30));
  const soon = await server.assignedJob(client, installer, inHours(3));
  const latest = await server.assignedJob(client, installer, inHours(50));
  const waiting = [await applied(inHours(10)), await applied(inHours(20))];
  const expired = await applied(inHours(-1));
  const left = await server.assignedJob(client, installer);
  await installer.post(`/requests/${left.id}/back-out`);
  const done = await server.completedJob(client, installer);
  server.setTime(hoursFromNow(2));

  async function group(name, cursor?) {
    const page = await installer.get('/applications/mine', { group: name, limit: 2, cursor });
    return [
      ...page.items.map(({ requestId }) => requestId),
      ...(page.nextCursor ? await group(name, page.nextCursor) : []),
    ];
  }
  expect(await group('to_do')).toEqual(idsOf([soon, later, latest]));
  expect(await group('waiting')).toEqual(idsOf(waiting));
  expect(await group('closed')).toEqual(idsOf([done, left, expired]));
});
