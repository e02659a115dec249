import { approximateArea } from '@racord/domain/geo';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { idsOf, requestBody, times } from '../support/api';
import { anyPin } from '../support/crowd';
import { CLUJ, greatCircleKm, hoursFromNow, northOf } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();

const VATRA_DORNEI = { lat: 47.346, lng: 25.356, countyCode: 'SV', city: 'Vatra Dornei' };

async function allOpportunities(installer, limit) {
  const found = [];
  let cursor;
  do {
    const page = await installer.get('/requests/open', { limit, cursor });
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}

test("PostgreSQL and the app agree on the centre of a pin's area", async () => {
  const halves = fc
    .integer({ min: 44_000, max: 48_000 })
    .map((n) => ({ lat: (n + 0.5) / 1000, lng: (n - 21_999.5) / 1000 }));
  const pins = fc.sample(fc.oneof(anyPin, halves), 2000);
  const centres = await server.query(
    `SELECT area_centre(lat, 9) AS lat, area_centre(lng, 13) AS lng FROM json_to_recordset($1) AS pin (lat float8, lng float8)`,
    [JSON.stringify(pins)],
  );
  expect(centres).toEqual(pins.map(approximateArea));
});

test('moving a base, or signing up anew, tells two homes in one area apart no better than the area does', async () => {
  const prowler = await server.installer({ ...northOf(CLUJ, 30), radiusKm: 5 });
  const client = await server.client();
  const centre = { ...CLUJ, ...approximateArea(CLUJ) };
  const homes = await Promise.all(
    [-0.42, 0.42].map((km) => client.postRequest(northOf(centre, km))),
  );

  for (const km of [5.4, 5.2, 5.02, -5.02, -5.3, 4.98, 4.7, -4.98]) {
    const base = { ...northOf(centre, km), radiusKm: 5 };
    await prowler.publish(base);
    const expected = Math.abs(km) < 5 ? idsOf(homes).sort() : [];
    for (const installer of [prowler, await server.installer(base)]) {
      expect(idsOf(await allOpportunities(installer)).sort(), `${km} km`).toEqual(expected);
      expect((await installer.alerts()).map(({ targetId }) => targetId).sort()).toEqual(expected);
      for (const { id } of homes)
        expect((await installer.call('GET', `/requests/${id}`)).status).toBe(
          expected.length ? 200 : 404,
        );
    }
  }
});

test('an edit that leaves the pin alone does not judge a later installer by it', async () => {
  const client = await server.client();
  const centre = { ...CLUJ, ...approximateArea(CLUJ) };
  const body = requestBody(northOf(centre, 0.42));
  const { id } = await client.post('/requests', body);
  const later = await server.installer({ ...northOf(centre, 5.2), radiusKm: 5 });
  await client.put(`/requests/${id}`, { ...body, windowEnd: hoursFromNow(9) });
  expect(await later.alerts()).toEqual([]);
});

test('an edit takes a request back from those who no longer fit, and late matches fill it again', async () => {
  const [applicant, ...plumbers] = await times(20, () => server.installer());
  const electrician = { ...VATRA_DORNEI, categories: ['electrical'] };
  await times(3, () => server.installer(electrician));
  const client = await server.client();
  const request = await client.postRequest();
  await applicant.apply(request);
  await plumbers[0].get(`/requests/${request.id}`);

  const edited = await client.put(
    `/requests/${request.id}`,
    requestBody({ ...VATRA_DORNEI, category: 'electrical' }),
  );
  expect(edited).toMatchObject({
    notifiedCount: 4,
    openedCount: 1,
    applications: [{ status: 'pending' }],
  });
  expect(await plumbers[0].alerts()).toEqual([]);
  await expect(plumbers[0].apply(request)).rejects.toThrow('not_found');
  expect(await applicant.alerts()).toMatchObject([
    { type: 'request_updated', isNews: true },
    { type: 'new_request_nearby', isNews: false },
  ]);

  expect(await (await server.installer(electrician)).alertTypes()).toEqual(['new_request_nearby']);
  expect((await client.get(`/requests/${request.id}`)).notifiedCount).toBe(5);
});

test('an alerted installer who drops the category can still read the request, but not apply', async () => {
  const installer = await server.installer();
  const request = await (await server.client()).postRequest();
  await installer.publish({ categories: ['electrical'] });
  expect((await installer.get(`/requests/${request.id}`)).actions).toEqual(['decline']);
  await expect(installer.apply(request)).rejects.toThrow('does_not_fit');
});

test('Opportunities equals brute force through every page, with few requests around and with many', async () => {
  const bases = [
    { ...CLUJ, radiusKm: 8, categories: ['sanitary'] },
    { ...CLUJ, radiusKm: 35, categories: ['sanitary', 'thermal'] },
  ];
  const installers = await Promise.all(bases.map((base) => server.installer(base)));
  const anyFields = fc.record({
    pin: anyPin,
    urgent: fc.boolean(),
    category: fc.constantFrom('sanitary', 'thermal', 'water'),
  });
  const clients = await times(18, () => server.client());
  const posted = [];
  for (const [index, { pin, ...fields }] of fc.sample(anyFields, 180).entries())
    posted.unshift(await clients[index % 18].postRequest({ ...pin, ...fields }));

  const counts = [];
  for (const [index, base] of bases.entries()) {
    const rounded = ({ lat, lng }) => ({
      lat: Math.round(lat * 1000) / 1000,
      lng: Math.round(lng * 1000) / 1000,
    });
    const expected = posted
      .filter(
        (request) =>
          base.categories.includes(request.category) &&
          greatCircleKm(rounded(request), base) <= base.radiusKm,
      )
      .sort((a, b) => b.urgent - a.urgent);
    expect(idsOf(await allOpportunities(installers[index], 7))).toEqual(idsOf(expected));
    counts.push(expected.length);
  }
  expect(counts[0]).toBeGreaterThan(0);
  expect(counts[0]).toBeLessThan(40);
  expect(counts[1]).toBeGreaterThan(40);
});
