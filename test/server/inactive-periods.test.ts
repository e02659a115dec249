import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { requestBody } from '../support/api';
import { CLUJ } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const { guest } = server;

const START = Date.parse('2027-06-01T21:00:00Z');
const day = (number, ms = 0) => new Date(START + number * 86_400_000 + ms).toISOString();
/** From the start of the first day to the end of the last. */
const days = (first, last) => ({
  from: first === null ? null : day(first),
  until: day(last + 1, -1),
});
const periodsOf = async (installer) => (await installer.get('/me')).inactivePeriods;

beforeEach(() => server.setTime(day(0.5)));

test('search, Top Rated, reach, matching and applying agree with a calendar', async () => {
  const installer = await server.installer();
  await server.rate(installer, [5, 5, 4], { windowStart: day(1), windowEnd: day(2) });
  const anyDay = fc.noBias(fc.integer({ min: 0, max: 11 }));
  const anySpan = fc.tuple(anyDay, fc.integer({ min: 0, max: 2 }));
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(anySpan, { maxLength: 7 }),
      anyDay,
      anySpan,
      async (spans, today, job) => {
        server.setTime(day(0.5));
        await installer.put('/me/inactive-periods', {
          periods: spans.map(([first, more]) => days(first || null, first + more)),
        });
        const isOff = (date) =>
          spans.some(([first, more]) => first <= date && date <= first + more);
        const lastOff = (date) => (isOff(date + 1) ? lastOff(date + 1) : date);
        const calendar = Array.from({ length: 14 }, (_, date) => date)
          .filter((date) => isOff(date) && !isOff(date - 1) && lastOff(date) >= today)
          .map((date) => days(date || null, lastOff(date)));
        const jobStart = today + 1 + (job[0] % 3);
        const window = { windowStart: day(jobStart), windowEnd: day(jobStart + job[1] + 1) };
        const active = !isOff(today);
        const free = active && !(isOff(jobStart) && lastOff(jobStart) >= jobStart + job[1]);
        seen.add(`${active} ${free}`);

        server.setTime(day(today + 0.5));
        const client = await server.client();
        const request = await client.postRequest(window);
        const applied = await installer.call('POST', `/requests/${request.id}/applications`, {
          message: 'Vin',
        });
        expect({
          ...(await installer.get('/me')),
          searched: (await guest.get('/installers', { lat: CLUJ.lat, lng: CLUJ.lng })).items.length,
          top: (await guest.get('/installers/top')).items.length,
          reached: (await client.get('/requests/reach', requestBody(window))).count,
          alerted: request.notifiedCount,
          refusal: applied.body.code,
          unavailableUntil: (await guest.get(`/installers/${installer.id}`)).inactiveUntil,
        }).toMatchObject({
          isActive: active,
          inactivePeriods: calendar,
          inactiveFrom: calendar[0]?.from ?? null,
          inactiveUntil: calendar[0]?.until ?? null,
          searched: Number(active),
          top: Number(active),
          reached: Number(free),
          alerted: Number(free),
          refusal: active ? undefined : 'installer_inactive',
          unavailableUntil: active ? null : calendar[0].until,
        });
      },
    ),
    { numRuns: 40 },
  );
  expect(seen.size).toBe(3);
});

const NOW_AND_LATER = [days(null, 2), days(10, 12)];
const TWO_LATER = [days(5, 6), days(10, 12)];

test.each([
  ['a day off leaves the planned ones', TWO_LATER, days(null, 0), [days(null, 0), ...TWO_LATER]],
  ['the present one is shortened', NOW_AND_LATER, days(null, 1), [days(null, 1), days(10, 12)]],
  ['the present one grows into the next', NOW_AND_LATER, days(null, 9), [days(null, 12)]],
  ['the next one is moved', TWO_LATER, days(7, 8), [days(7, 8), days(10, 12)]],
  ['coming back early leaves the later one', NOW_AND_LATER, { until: null }, [days(10, 12)]],
  ['only the next one is cancelled', TWO_LATER, { until: null }, [days(10, 12)]],
])('PUT /me/inactive: %s', async (_, periods, { from, until }, expected) => {
  const installer = await server.installer();
  expect(await installer.put('/me/inactive-periods', { periods })).toEqual({ periods });
  expect(await installer.put('/me/inactive', { inactiveFrom: from, inactiveUntil: until })).toEqual(
    {
      inactiveFrom: expected[0].from,
      inactiveUntil: expected[0].until,
    },
  );
  expect(await periodsOf(installer)).toEqual(expected);
});

const apart = (count) =>
  Array.from({ length: count }, (_, index) => days(2 + index * 2, 2 + index * 2));

test.each([
  ['too_many_periods', apart(11)],
  ['too_many_periods', apart(500)],
  ['period_too_long', [days(1, 370)]],
  ['period_too_long', [days(1, 200), days(201, 400)]],
  ['ends_in_past', [days(null, 5), days(-3, -2)]],
  ['ends_before_start', [days(1, 9), days(5, 3)]],
])('periods are refused as %s, and nothing changes (%#)', async (problem, periods) => {
  const installer = await server.installer();
  await installer.put('/me/inactive-periods', { periods: apart(10) });
  const { status, body } = await installer.call('PUT', '/me/inactive-periods', { periods });
  expect([status, body.fields]).toEqual([400, { periods: problem }]);
  expect(await periodsOf(installer)).toEqual(apart(10));
});

test('a day off cannot be the eleventh period', async () => {
  const installer = await server.installer();
  await installer.put('/me/inactive-periods', { periods: apart(10) });
  const { body } = await installer.call('PUT', '/me/inactive', { inactiveUntil: day(1, -1) });
  expect(body.fields).toEqual({ inactiveUntil: 'too_many_periods' });
});
