import { CATEGORIES } from '@racord/domain/categories';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { installerBody, requestBody, times } from '../support/api';
import { anyPin, storeCrowd } from '../support/crowd';
import { beforeWriting, overlapping } from '../support/overlap';
import { BRASOV, CLUJ, greatCircleKm, hoursFromNow, northOf } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

const alertedTo = async ({ id }) =>
  (
    await server.query(
      `SELECT user_id FROM notifications WHERE request_id = $1 AND type = 'new_request_nearby'`,
      [id],
    )
  ).map((row) => row.user_id);

test('matching and reach equal a brute-force ranking of the listed installers', async () => {
  const crowd = await storeCrowd(server, 900, 1);
  const counts = new Set();
  await fc.assert(
    fc.asyncProperty(
      anyPin,
      fc.constantFrom(...CATEGORIES),
      fc.boolean(),
      async (pin, category, duringPlannedPeriods) => {
        const window = duringPlannedPeriods
          ? { windowStart: hoursFromNow(30), windowEnd: hoursFromNow(40) }
          : { windowStart: hoursFromNow(1), windowEnd: hoursFromNow(40) };
        const rounded = {
          lat: Math.round(pin.lat * 1000) / 1000,
          lng: Math.round(pin.lng * 1000) / 1000,
        };
        const eligible = new Map(
          crowd
            .filter(
              ({ isListed, period }) => isListed && !(duringPlannedPeriods && period === 'planned'),
            )
            .filter(
              (installer) =>
                installer.categories.includes(category) &&
                greatCircleKm(rounded, installer) <= installer.radiusKm,
            )
            .map((installer) => [installer.id, greatCircleKm(rounded, installer)]),
        );
        const nearest = [...eligible.values()].sort((a, b) => a - b).slice(0, 20);

        const client = await server.client();
        const reach = await client.get('/requests/reach', {
          lat: pin.lat,
          lng: pin.lng,
          category,
          ...window,
        });
        const request = await client.postRequest({ ...pin, category, ...window });
        expect(
          (await alertedTo(request)).map((id) => eligible.get(id)).sort((a, b) => a - b),
        ).toEqual(nearest);
        expect(request.notifiedCount).toBe(nearest.length);
        expect(reach).toEqual({
          count: nearest.length,
          nearestKm: Math.round(nearest[0] * 10) / 10,
        });
        counts.add(nearest.length === 20 ? 'full' : 'short');
      },
    ),
    { numRuns: 60 },
  );
  expect(counts).toEqual(new Set(['full', 'short']));
});

test('installers who share a point take turns', async () => {
  await times(26, () => server.installer());
  const client = await server.client();
  const alerted = await times(10, async () => alertedTo(await client.postRequest()));
  expect(alerted.map(({ length }) => length)).toEqual(Array(10).fill(20));
  expect(new Set(alerted.flat()).size).toBe(26);
});

test('an installer who was there before the request is judged by its rounded pin', async () => {
  const pin = { ...CLUJ, lat: CLUJ.lat + 0.0004 };
  const reachesOnlyExact = { ...northOf(CLUJ, 5.02), radiusKm: 5 };
  const reachesOnlyRounded = { ...northOf(CLUJ, -4.98), radiusKm: 5 };
  const [outside, inside] = await Promise.all(
    [reachesOnlyExact, reachesOnlyRounded].map((base) => server.installer(base)),
  );
  const request = await (await server.client()).postRequest(pin);
  expect(await outside.alerts()).toHaveLength(0);
  expect((await outside.get('/requests/open')).items).toHaveLength(0);
  expect((await outside.call('GET', `/requests/${request.id}`)).status).toBe(404);
  expect(await inside.alerts()).toHaveLength(1);
  expect((await inside.get('/requests/open')).items).toHaveLength(1);
});

test('an installer who comes to match is alerted, once', async () => {
  const client = await server.client();
  const electrician = await server.installer({ categories: ['electrical'] });
  const distant = await server.installer({ ...northOf(CLUJ, 30) });
  const elsewhere = await server.installer(BRASOV);
  const request = await client.postRequest();
  expect(request.notifiedCount).toBe(0);
  expect(await client.get('/requests/reach', requestBody())).toEqual({ count: 0, nearestKm: null });

  await electrician.publish({ categories: ['electrical', 'sanitary'] });
  await distant.publish({ radiusKm: 40 });
  await distant.publish({ radiusKm: 50 });
  await elsewhere.publish(CLUJ);
  expect((await alertedTo(request)).sort()).toEqual(
    [electrician.id, distant.id, elsewhere.id].sort(),
  );
  await times(2, () => distant.get(`/requests/${request.id}`));
  expect(await client.get(`/requests/${request.id}`)).toMatchObject({
    notifiedCount: 3,
    openedCount: 1,
  });
});

const publishing = (user) => () => user.put(`/installers/${user.id}`, installerBody());

test('late matches stop at 20 when many arrive at once', async () => {
  await times(18, () => server.installer());
  const request = await (await server.client()).postRequest();
  const newcomers = await times(4, () => server.signUp('installer'));
  await overlapping(server, 'SELECT FROM requests FOR UPDATE', newcomers.map(publishing));
  expect(await alertedTo(request)).toHaveLength(20);
});

test('a request and an installer saved at the same moment find each other', async () => {
  const [client, newcomer] = [await server.client(), await server.signUp('installer')];
  const [, request] = await overlapping(server, beforeWriting('candidates'), [
    publishing(newcomer),
    () => client.postRequest(),
  ]);
  expect(await alertedTo(request)).toEqual([newcomer.id]);
});

test('a request and a lapsed installer who returns at the same moment find each other', async () => {
  const installer = await server.installer();
  server.setTime(hoursFromNow(400));
  const client = await server.client();
  const [, request] = await overlapping(server, beforeWriting('candidates'), [
    () => installer.get('/me'),
    () => client.postRequest({ windowStart: hoursFromNow(401), windowEnd: hoursFromNow(405) }),
  ]);
  expect(await alertedTo(request)).toEqual([installer.id]);
});

test('only an edit of place, category or window takes the count past 20', async () => {
  await times(20, () => server.installer(northOf(CLUJ, 2)));
  const client = await server.client();
  const body = requestBody();
  const { id } = await client.post('/requests', body);
  const nearer = await server.installer();
  expect((await client.put(`/requests/${id}`, { ...body, title: 'Alt titlu' })).notifiedCount).toBe(
    20,
  );
  expect(
    (await client.put(`/requests/${id}`, { ...body, windowEnd: hoursFromNow(9) })).notifiedCount,
  ).toBe(21);
  expect(await nearer.alertTypes()).toEqual(['new_request_nearby']);
});

test('nothing that an installer receives holds the address, the pin or the phone until acceptance', async () => {
  const installer = await server.installer(northOf(CLUJ, 3));
  const client = await server.client();
  const request = await client.postRequest({ lat: 46.771234, lng: 23.598765 });
  const application = await installer.apply(request);
  const seen = () => installer.get(`/requests/${request.id}`);
  const secrets = /Ascunsă|46\.771|23\.59[89]|722123456|Popescu/;
  const everything = [
    application,
    await seen(),
    ...(await Promise.all(
      ['/requests/open', '/applications/mine', '/notifications'].map((path) => installer.get(path)),
    )),
  ];
  expect(JSON.stringify(everything).replace(/T\d\d:[^"]*/g, '')).not.toMatch(secrets);
  const { area, distanceKm } = await seen();
  expect(area).toEqual({ lat: 46.773, lng: 23.595 });
  expect(distanceKm).toBeCloseTo(greatCircleKm(area, northOf(CLUJ, 3)), 1);

  await client.post(`/requests/${request.id}/accept`, { applicationId: application.id });
  expect(await seen()).toMatchObject({
    address: 'Strada Ascunsă 17',
    lat: 46.771234,
    clientName: 'Ana Popescu',
    clientPhone: '+40722123456',
  });
  await client.post(`/requests/${request.id}/cancel`);
  expect(Object.keys(await seen())).not.toEqual(
    expect.arrayContaining([expect.stringMatching(/^(address|lat|client)/)]),
  );
});

test('an installer who applied unalerted is not then told of a new request', async () => {
  await times(20, () => server.installer());
  const farther = await server.installer(northOf(CLUJ, 6));
  const client = await server.client();
  const request = await client.postRequest();
  await farther.apply(request);
  await client.put(`/requests/${request.id}`, requestBody(northOf(CLUJ, 6)));
  expect(await farther.alertTypes()).toEqual(['request_updated']);
});
