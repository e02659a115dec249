import { shownAlertType } from '@racord/domain/alerts';
import { expect, test } from 'vitest';

import { idsOf, requestBody, times } from '../support/api';
import { beforeWriting, overlapping } from '../support/overlap';
import { hoursFromNow } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

async function followUpAt(hours) {
  server.setTime(hoursFromNow(hours));
  await server.runJob('follow_up_requests');
}

const alerted = async (user, type) =>
  (await user.alerts()).filter((alert) => alert.type === type).map(({ targetId }) => targetId);

test('silence is broken once: after 15 minutes if urgent, and 4 hours otherwise', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const post = (urgent) => client.postRequest({ urgent, windowEnd: hoursFromNow(48) });
  const [urgent, ordinary, answered, cancelled] = [
    await post(true),
    await post(false),
    await post(true),
    await post(true),
  ];
  await installer.apply(answered);
  await client.post(`/requests/${cancelled.id}/cancel`);

  for (const [hours, due] of [
    [0.2, []],
    [0.26, [urgent]],
    [3.9, [urgent]],
    [4.1, [ordinary, urgent]],
    [20, [ordinary, urgent]],
  ]) {
    await followUpAt(hours);
    expect(await alerted(client, 'no_offers_yet'), `after ${hours} h`).toEqual(idsOf(due));
  }
});

test('silence is also broken when the only application is withdrawn later', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const request = await client.postRequest({ urgent: true });
  const { id } = await installer.apply(request);
  await followUpAt(1);
  await installer.post(`/applications/${id}/withdraw`);
  await followUpAt(1.1);
  expect(await alerted(client, 'no_offers_yet')).toEqual([request.id]);
});

test('the client hears at once when all who were alerted have declined, and not again', async () => {
  const [first, second] = await times(2, () => server.installer());
  const client = await server.client();
  const { id } = await client.postRequest();
  await first.post(`/requests/${id}/decline`);
  expect(await client.alerts()).toEqual([]);
  await second.post(`/requests/${id}/decline`);
  expect(await client.alertTypes()).toEqual(['no_offers_yet']);
  await second.delete(`/requests/${id}/decline`);
  await second.post(`/requests/${id}/decline`);
  await followUpAt(4.5);
  expect(await client.alertTypes()).toEqual(['no_offers_yet']);
});

test('two servers that find the same requests due send each timed alert once', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const silent = await client.postRequest({ windowEnd: hoursFromNow(48) });
  const assigned = await server.assignedJob(client, installer);
  await server.completedJob(client, installer);
  await installer.post(`/requests/${(await server.assignedJob(client, installer)).id}/back-out`);
  await server.assignedJob(client, installer, { windowEnd: hoursFromNow(48) });
  await overlapping(server, beforeWriting('notifications'), [
    () => followUpAt(6),
    () => followUpAt(6),
  ]);
  await followUpAt(7);
  expect(await alerted(client, 'no_offers_yet')).toEqual([silent.id]);
  expect(await alerted(client, 'window_ended')).toEqual([assigned.id]);
});

test.each(['no_show', 'backed_out'])(
  'a repost after %s leaves that installer out, and fills the others in',
  async (reason) => {
    const [failed, other] = await times(2, () => server.installer());
    const client = await server.client();
    const first = await client.postRequest();
    await other.apply(first, { message: 'Vin eu', priceEstimateRon: 300 });
    await client.post(`/requests/${first.id}/accept`, {
      applicationId: (await failed.apply(first)).id,
    });
    if (reason === 'backed_out') {
      await times(2, () => failed.post(`/requests/${first.id}/back-out`));
      expect(await alerted(client, 'installer_backed_out')).toEqual([first.id]);
    }
    expect((await client.post(`/requests/${first.id}/cancel`, { reason })).cancelReason).toBe(
      reason,
    );

    expect((await client.get('/requests/reach', requestBody({ repostOf: first.id }))).count).toBe(
      1,
    );
    const second = await client.postRequest({ repostOf: first.id });
    const third = await client.postRequest({ repostOf: second.id });
    await failed.publish({ radiusKm: 30 });
    expect(await alerted(failed, 'new_request_nearby')).toEqual([first.id]);
    expect((await failed.get('/requests/open')).items).toEqual([]);
    await expect(failed.apply(third)).rejects.toThrow('not_found');
    expect((await other.get(`/requests/${second.id}`)).earlierApplication).toEqual({
      message: 'Vin eu',
      priceEstimateRon: 300,
    });
  },
);

test("repeating a request that went well alerts its installer again, and a stranger's cannot be repeated", async () => {
  const installer = await server.installer();
  const [client, stranger] = await times(2, () => server.client());
  const { id: repostOf } = await server.completedJob(client, installer);
  expect((await client.postRequest({ repostOf })).notifiedCount).toBe(1);
  expect((await stranger.call('POST', '/requests', requestBody({ repostOf }))).body.fields).toEqual(
    { repostOf: 'invalid' },
  );
});

test('alerts about a request that fell through say so, and those that it overtook are no news', async () => {
  const installer = await server.installer();
  const client = await server.client();
  const { id } = await server.assignedJob(client, installer);
  await client.post(`/requests/${id}/cancel`);
  await installer.apply(await client.postRequest());
  server.setTime(hoursFromNow(6));
  await server.runJob('expire_requests');
  expect(
    (await installer.alerts()).map(
      (alert) => `${alert.type} ${shownAlertType(alert)} ${alert.isNews}`,
    ),
  ).toEqual([
    'application_rejected request_expired true',
    'new_request_nearby request_expired false',
    'request_cancelled request_cancelled true',
    'application_accepted request_cancelled false',
    'new_request_nearby request_cancelled false',
  ]);
});

test("old alerts go without changing a request's counts or who may see it", async () => {
  const installer = await server.installer();
  const client = await server.client();
  const { id } = await client.postRequest();
  await installer.get(`/requests/${id}`);
  await client.post(`/requests/${id}/cancel`);
  await server.query(`UPDATE notifications SET created_at = now() - interval '181 days'`);
  const recent = await client.postRequest();
  await server.runJob('tidy_up');
  expect(await alerted(installer, 'new_request_nearby')).toEqual([recent.id]);
  expect(await client.get(`/requests/${id}`)).toMatchObject({ notifiedCount: 1, openedCount: 1 });
  expect((await installer.get(`/requests/${id}`)).status).toBe('cancelled');
});
