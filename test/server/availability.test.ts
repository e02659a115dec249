import { expect, test } from 'vitest';

import { installerBody, requestBody, times } from '../support/api';
import { CLUJ, hoursFromNow, northOf } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const { guest } = server;

const profileOf = ({ id }) => guest.get(`/installers/${id}`);
const slot = (weekday, startHour, endHour) => ({
  weekday,
  startMin: startHour * 60,
  endMin: endHour * 60,
});

test.each([
  ['a winter Sunday, just before 08:00', '2027-01-10T05:59:59Z', false],
  ['a winter Sunday, at 08:00', '2027-01-10T06:00:00Z', true],
  ['the end of a range', '2027-01-10T10:00:00Z', false],
  ['the last second before 24:00', '2027-01-10T21:59:59Z', true],
  ['Monday at 00:00', '2027-01-10T22:00:00Z', false],
  ['08:00 after the clocks went forward', '2027-03-28T05:00:00Z', true],
  ['07:59 after the clocks went back', '2027-10-31T05:59:00Z', false],
  ['11:59 after the clocks went back', '2027-10-31T09:59:00Z', true],
])('"available now" on %s', async (_, time, availableNow) => {
  server.setTime(time);
  const installer = await server.installer();
  await installer.put('/me/schedule', { slots: [slot(0, 20, 24), slot(0, 8, 12)] });
  expect(await profileOf(installer)).toMatchObject({
    availableNow,
    schedule: [slot(0, 8, 12), slot(0, 20, 24)],
  });
});

const SATURDAY_NIGHT = [slot(6, 22, 24), slot(0, 0, 6)];
const ALWAYS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => slot(weekday, 0, 24));
const holiday = (from) => [{ from, until: '2027-11-20T21:59:59.999Z' }];

test.each([
  ['the end of the range', [slot(6, 8, 23.5)], [], '2027-10-30T20:30:00.000Z'],
  ['the morning, over a change of the clocks', SATURDAY_NIGHT, [], '2027-10-31T04:00:00.000Z'],
  ['the next period', SATURDAY_NIGHT, holiday('2027-10-30T21:00:00Z'), '2027-10-30T21:00:00.000Z'],
  [
    'the end of tomorrow at most',
    ALWAYS,
    holiday('2027-11-03T22:00:00Z'),
    '2027-10-31T22:00:00.000Z',
  ],
])('on a Saturday at 23:00, "available now" holds until %s', async (_, slots, periods, until) => {
  server.setTime('2027-10-30T20:00:00Z');
  const installer = await server.installer();
  await installer.put('/me/schedule', { slots });
  await installer.put('/me/inactive-periods', { periods });
  expect((await profileOf(installer)).availableUntil).toBe(until);
});

test('hours that were saved before the profile count once it is published', async () => {
  const newcomer = await server.signUp('installer');
  await newcomer.put('/me/schedule', { slots: ALWAYS });
  expect((await newcomer.put(`/installers/${newcomer.id}`, installerBody())).availableNow).toBe(
    true,
  );
});

test.each([
  [[slot(1, 8, 12), slot(1, 11, 14)], 'ranges_overlap'],
  [[slot(1, 8, 9), slot(1, 10, 11), slot(1, 12, 13)], 'too_many_ranges'],
  [[slot(1, 9, 9)], 'ends_before_start'],
  [[slot(7, 8, 9)], 'out_of_range'],
])('the schedule %j is refused as %s, and the old one stays', async (slots, problem) => {
  const installer = await server.installer();
  const touching = [slot(1, 8, 12), slot(1, 12, 16)];
  await installer.put('/me/schedule', { slots: touching });
  expect((await installer.call('PUT', '/me/schedule', { slots })).body.fields).toEqual({
    slots: problem,
  });
  expect((await profileOf(installer)).schedule).toEqual(touching);
});

test.each([
  ['2027-10-29T20:59:59.999Z', true],
  ['2027-10-29T21:00:00.000Z', false],
  ['2027-10-31T21:59:59.998Z', false],
  ['2027-10-31T22:00:00.000Z', true],
])(
  'at %s search, Top Rated, reach, matching and applying agree that active is %s',
  async (time, active) => {
    server.setTime('2027-10-20T10:00:00Z');
    const installer = await server.installer();
    await server.rate(installer, [5, 5, 4], {
      windowStart: '2027-10-21T08:00:00Z',
      windowEnd: '2027-10-22T08:00:00Z',
    });
    await installer.put('/me/schedule', {
      slots: [0, 1, 5, 6].map((weekday) => slot(weekday, 0, 24)),
    });
    const period = {
      inactiveFrom: '2027-10-29T21:00:00.000Z',
      inactiveUntil: '2027-10-31T21:59:59.999Z',
    };
    expect(await installer.put('/me/inactive', period)).toEqual(period);

    server.setTime(time);
    const client = await server.client();
    const window = { windowStart: '2027-11-02T08:00:00Z', windowEnd: '2027-11-03T08:00:00Z' };
    const request = await client.postRequest(window);
    const applied = await installer.call('POST', `/requests/${request.id}/applications`, {
      message: 'Vin',
    });
    expect([
      (await guest.get('/installers', { lat: CLUJ.lat, lng: CLUJ.lng })).items.length,
      (await guest.get('/installers/top')).items.length,
      (await client.get('/requests/reach', requestBody(window))).count,
      request.notifiedCount,
    ]).toEqual(Array(4).fill(Number(active)));
    expect(applied.body.code).toBe(active ? undefined : 'installer_inactive');
    expect(await profileOf(installer)).toMatchObject({
      availableNow: active,
      inactiveUntil: active ? null : period.inactiveUntil,
    });
    expect((await installer.get('/me')).isActive).toBe(active);
  },
);

test('someone inactive for a whole window gives their place to the next nearest', async () => {
  const nearest = await server.installer();
  await times(20, () => server.installer(northOf(CLUJ, 5)));
  const window = { windowStart: hoursFromNow(24), windowEnd: hoursFromNow(48) };
  const lastMillisecond = new Date(Date.parse(window.windowEnd) - 1).toISOString();
  await nearest.put('/me/inactive', {
    inactiveFrom: window.windowStart,
    inactiveUntil: lastMillisecond,
  });
  expect((await (await server.client()).postRequest(window)).notifiedCount).toBe(20);
  expect(await nearest.alerts()).toHaveLength(0);
});

test('on return, early or by date, they hear of the requests that still have room', async () => {
  const [early, byDate] = await times(2, () => server.installer());
  for (const installer of [early, byDate])
    await installer.put('/me/inactive', { inactiveUntil: hoursFromNow(2) });
  const request = await (await server.client()).postRequest();

  expect(await early.put('/me/inactive', { inactiveUntil: null })).toEqual({
    inactiveFrom: null,
    inactiveUntil: null,
  });
  expect(await early.alerts()).toMatchObject([{ targetId: request.id }]);
  await server.runJob('welcome_back');
  expect(await byDate.alerts()).toHaveLength(0);
  server.setTime(hoursFromNow(3));
  await server.runJob('welcome_back');
  expect(await byDate.alerts()).toMatchObject([{ targetId: request.id }]);
});

test.each([
  [{ inactiveUntil: hoursFromNow(-1) }, 'ends_in_past'],
  [{ inactiveFrom: hoursFromNow(48), inactiveUntil: hoursFromNow(24) }, 'ends_before_start'],
  [{ inactiveUntil: hoursFromNow(368 * 24) }, 'period_too_long'],
])('a bad period is refused (%#)', async (period, problem) => {
  const installer = await server.installer();
  expect((await installer.call('PUT', '/me/inactive', period)).body.fields).toEqual({
    inactiveUntil: problem,
  });
});
