import { CATEGORIES } from '@racord/domain/categories';
import { findCity } from '@racord/domain/places/register';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { idsOf, installerBody, times, withQuery } from '../support/api';
import { anyPin, storeCrowd, TOWNS } from '../support/crowd';
import { BRASOV, CLUJ, greatCircleKm, hoursFromNow, northOf } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const { guest } = server;
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const rounded = ({ lat, lng }) => ({
  lat: Math.round(lat * 1000) / 1000,
  lng: Math.round(lng * 1000) / 1000,
});

async function everyPage(path, query, viewer = guest) {
  const { items, nextCursor } = await viewer.get(path, query);
  if (nextCursor) expect(items).toHaveLength(query.limit);
  return nextCursor
    ? [...items, ...(await everyPage(path, { ...query, cursor: nextCursor }, viewer))]
    : items;
}

function isOnDuty({ slots }, time) {
  const local = new Date(new Date(time).toLocaleString('en-US', { timeZone: 'Europe/Bucharest' }));
  const minute = local.getHours() * 60 + local.getMinutes();
  return slots.some(
    (slot) => slot.weekday === local.getDay() && slot.startMin <= minute && minute < slot.endMin,
  );
}

function ranked(installers, sort, origin) {
  const better = (a, b) =>
    sort === 'rating' ? b.ratingAvg - a.ratingAvg || b.ratingCount - a.ratingCount : 0;
  const nearer = (a, b) => (origin ? greatCircleKm(origin, a) - greatCircleKm(origin, b) : 0);
  return installers
    .filter(({ isListed }) => isListed)
    .sort((a, b) => better(a, b) || nearer(a, b) || (a.id < b.id ? -1 : 1));
}

test('every mix of filters, sort and paging equals a brute-force answer', async () => {
  const crowd = await storeCrowd(server, 400);
  const anySearch = fc.record({
    pin: anyPin,
    radiusKm: maybe(fc.constantFrom(5, 10, 25, 50, 100)),
    category: fc.subarray([...CATEGORIES], { maxLength: 3 }),
    town: fc.constantFrom(...TOWNS),
    place: fc.constantFrom('anywhere', 'county', 'there', 'elsewhere'),
    fromCentre: fc.boolean(),
    availableNow: maybe(fc.boolean()),
    coversOrigin: maybe(fc.boolean()),
    time: fc.integer({ min: 0, max: 23 }).map(hoursFromNow),
    sort: fc.constantFrom('distance', 'rating'),
    limit: fc.constantFrom(3, 7, 20, 21, 100),
  });
  await fc.assert(
    fc.asyncProperty(anySearch, async ({ pin, town, place, fromCentre, time, ...query }) => {
      server.setTime(time);
      const byCity = place === 'there' || place === 'elsewhere';
      const centre = findCity(town.countyCode, town.city);
      const origin = byCity && fromCentre ? centre : pin;
      const isLocal = (installer) =>
        installer.countyCode === town.countyCode && installer.city === town.city;
      const inPlace = {
        anywhere: () => true,
        county: (installer) => installer.countyCode === town.countyCode,
        there: isLocal,
        elsewhere: (installer) =>
          !isLocal(installer) && greatCircleKm(rounded(centre), installer) <= installer.radiusKm,
      }[place];
      const expected = ranked(crowd, query.sort, origin)
        .filter(inPlace)
        .filter((installer) => greatCircleKm(origin, installer) <= (query.radiusKm ?? Infinity))
        .filter(
          ({ categories }) =>
            query.category.length === 0 || categories.some((one) => query.category.includes(one)),
        )
        .map((installer) => ({
          id: installer.id,
          distanceKm: Math.round(greatCircleKm(origin, installer) * 10) / 10,
          coversOrigin: greatCircleKm(rounded(origin), installer) <= installer.radiusKm,
          availableNow: isOnDuty(installer, time),
        }))
        .filter((card) => card.availableNow || !query.availableNow)
        .filter((card) => card.coversOrigin || !query.coversOrigin);

      const found = await everyPage('/installers', {
        ...query,
        ...(origin === pin && { lat: pin.lat, lng: pin.lng }),
        ...(place !== 'anywhere' && { countyCode: town.countyCode }),
        ...(byCity && { city: town.city, based: place }),
      });
      expect(found).toMatchObject(expected);
    }),
    { numRuns: 200 },
  );
});

test('paging through crowds who share a pin and a rating skips and repeats nobody', async () => {
  const crowd = await storeCrowd(server, 1500, 20);
  const origins = [CLUJ, northOf(CLUJ, 15)].map(({ lat, lng }) => ({ lat, lng }));
  for (const [index, origin] of origins.entries()) {
    for (const sort of ['distance', 'rating']) {
      const found = await everyPage('/installers', { ...origin, sort, limit: [20, 13][index] });
      expect(idsOf(found)).toEqual(idsOf(ranked(crowd, sort, origin)));
    }
  }
  for (const origin of [undefined, origins[1]]) {
    for (const countyCode of [undefined, 'CJ', 'BV']) {
      const expected = ranked(crowd, 'rating', origin).filter(
        (one) => one.ratingCount >= 3 && one.countyCode === (countyCode ?? one.countyCode),
      );
      const found = await everyPage('/installers/top', { ...origin, countyCode, limit: 20 });
      expect(idsOf(found)).toEqual(idsOf(expected));
    }
  }
});

test('a block hides the installer from search and Top Rated, whoever of the two made it', async () => {
  const crowd = await storeCrowd(server, 60);
  const client = await server.client();
  const [blocked, blocker] = ranked(crowd, 'rating').filter(({ ratingCount }) => ratingCount >= 3);
  await server.query(
    `INSERT INTO blocks (blocker_id, blocked_id, subject, subject_id, label, created_at)
     VALUES ($1, $2, 'installer', $2, '', now()), ($3, $1, 'request', $1, '', now())`,
    [client.id, blocked.id, blocker.id],
  );
  const query = { lat: CLUJ.lat, lng: CLUJ.lng, limit: 4 };
  for (const path of ['/installers', '/installers/top']) {
    const everyone = idsOf(await everyPage(path, query));
    expect(everyone).toEqual(expect.arrayContaining([blocked.id, blocker.id]));
    expect(idsOf(await everyPage(path, query, client))).toEqual(
      everyone.filter((id) => id !== blocked.id && id !== blocker.id),
    );
  }
  for (const { id } of [blocked, blocker]) await client.put(`/favourites/${id}`);
  expect(idsOf((await client.get('/favourites')).items)).toEqual([blocker.id]);
});

test.each(['suspended', 'deleted'])(
  'a %s installer has no profile, and is no favourite',
  async (state) => {
    const [client, { id }] = [await server.client(), await server.installer()];
    await client.put(`/favourites/${id}`);
    await server.query(`UPDATE installers SET ${state} = true`);
    expect((await guest.call('GET', `/installers/${id}`)).status).toBe(404);
    expect((await client.get('/favourites')).items).toEqual([]);
  },
);

test('a company must have a name, and an individual keeps none', async () => {
  const installer = await server.installer();
  const save = (fields) =>
    installer.call('PUT', `/installers/${installer.id}`, installerBody(fields));
  const long = 'Termo '.repeat(20);
  for (const [companyName, problem] of [
    [undefined, 'required'],
    [' ', 'required'],
    [long, 'too_long'],
  ])
    expect((await save({ kind: 'company', companyName })).body.fields).toEqual({
      companyName: problem,
    });
  expect((await save({ kind: 'company', companyName: ' Termo SRL ' })).body.companyName).toBe(
    'Termo SRL',
  );
  expect((await save({ kind: 'person', companyName: long })).body.companyName).toBeNull();
});

test('Top Rated needs three reviews, and sorts by average and then by count', async () => {
  const crowd = await storeCrowd(server, 120);
  const expected = ranked(crowd, 'rating').filter(({ ratingCount }) => ratingCount >= 3);
  const found = await everyPage('/installers/top', { limit: 7 });
  expect(idsOf(found)).toEqual(idsOf(expected));
  expect(found[0]).toMatchObject({ ratingAvg: 4.67, distanceKm: null, coversOrigin: null });
});

test('a card holds the public fields and no others', async () => {
  const { id } = await server.installer(northOf(CLUJ, 3));
  await server.signUp('installer');
  expect((await guest.get('/installers', { lat: CLUJ.lat, lng: CLUJ.lng })).items).toEqual([
    {
      id,
      displayName: 'Ion Instalatorul',
      phone: '+40733111222',
      photoUrl: null,
      categories: ['sanitary'],
      ratingAvg: null,
      ratingCount: 0,
      ...northOf(CLUJ, 3),
      radiusKm: 25,
      distanceKm: 3,
      coversOrigin: true,
      isPublished: true,
      availableNow: false,
      availableUntil: null,
      inactiveUntil: null,
    },
  ]);
});

test('a city is read however it is spelt, and stored officially', async () => {
  await server.installer({ ...BRASOV, countyCode: 'bv', city: ' BRAŞOV ' });
  const { items } = await guest.get('/installers', { countyCode: 'BV', city: 'brasov' });
  expect(items).toMatchObject([{ countyCode: 'BV', city: 'Brașov' }]);
});

test('an unknown city is refused by name', async () => {
  const { status, body } = await guest.call('GET', '/installers?countyCode=CJ&city=Atlantida');
  expect([status, body.fields]).toEqual([400, { city: 'unknown_city' }]);
  expect(body.message).toContain('Atlantida');
});

test.each([
  [{}, { lat: 'required' }],
  [{ lat: '', lng: 23 }, { lat: 'required' }],
  [{ lat: 46 }, { lng: 'required' }],
  [{ lat: 91, lng: 23 }, { lat: 'out_of_range' }],
  [{ city: 'Cluj-Napoca' }, { countyCode: 'required' }],
  [{ lat: 46, lng: 23, countyCode: 'XX' }, { countyCode: 'unknown_county' }],
  [{ lat: 46, lng: 23, limit: 101 }, { limit: 'out_of_range' }],
  [{ lat: 46, lng: 23, cursor: 'forged' }, { cursor: 'invalid' }],
])('the search %j is refused with %j', async (query, fields) => {
  expect((await guest.call('GET', withQuery('/installers', query))).body.fields).toEqual(fields);
});

test('favourites are kept once, newest first, and can be removed', async () => {
  const client = await server.client();
  const [first, second] = await times(2, () => server.installer());
  for (const { id } of [first, second, first]) await client.put(`/favourites/${id}`);
  expect(idsOf((await client.get('/favourites')).items)).toEqual([second.id, first.id]);
  await client.delete(`/favourites/${second.id}`);
  expect(await client.get(`/favourites/${second.id}`)).toEqual({ saved: false });
  expect((await client.call('PUT', `/favourites/${client.id}`)).status).toBe(404);
});
