import { CATEGORIES } from '@racord/domain/categories';
import { allPlaces } from '@racord/domain/places/register';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { NO_FILTERS, searchQuery } from '../../lib/search/filters';
import {
  listAmong,
  localListing,
  missingFrom,
  topRatedListing,
  visitorListing,
} from '../../lib/search/listings';
import { idsOf } from '../support/api';
import { anyPin, storeCrowd, TOWNS } from '../support/crowd';
import { CLUJ } from '../support/places';
import { serverForTests } from '../support/server';

const server = await serverForTests();
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });

const townsAndTheirVillages = allPlaces().filter((place) =>
  TOWNS.some(({ city, countyCode }) => place.city === city && place.countyCode === countyCode),
);

const anySearch = fc.record({
  origin: anyPin,
  filters: fc
    .record({
      radiusKm: maybe(fc.constantFrom(5, 10, 25, 50, 100)),
      categories: fc.subarray([...CATEGORIES], { maxLength: 3 }),
      place: maybe(fc.constantFrom(...townsAndTheirVillages)),
      countyCode: maybe(fc.constantFrom('CJ', 'BV')),
      availableNow: maybe(fc.constant(true)),
      coversOrigin: maybe(fc.constant(true)),
      sort: fc.constantFrom('distance', 'rating'),
    })
    .map((filters) => ({
      ...filters,
      countyCode: filters.place?.countyCode ?? filters.countyCode,
    })),
});

async function everyCard(path, query) {
  const { items, nextCursor: cursor } = await server.guest.get(path, { ...query, limit: 100 });
  return cursor ? [...items, ...(await everyCard(path, { ...query, cursor }))] : items;
}

async function saveEveryone() {
  await storeCrowd(server, 300);
  const now = new Date();
  server.setTime(now);
  const saved = await everyCard('/installers', searchQuery({ origin: CLUJ, filters: NO_FILTERS }));
  return { now, saved };
}

test('saved cards give the same lists as the server, for every mix of filters', async () => {
  const { now, saved } = await saveEveryone();
  await fc.assert(
    fc.asyncProperty(anySearch, async (search) => {
      const { origin, filters } = search;
      const query = searchQuery(search);
      const top = { lat: origin.lat, lng: origin.lng, countyCode: filters.countyCode };
      expect(listAmong(saved, localListing(search), now)).toEqual(
        await everyCard('/installers', query),
      );
      expect(listAmong(saved, visitorListing(search), now)).toEqual(
        filters.place ? await everyCard('/installers', { ...query, based: 'elsewhere' }) : [],
      );
      expect(listAmong(saved, topRatedListing(origin, filters.countyCode), now)).toEqual(
        await everyCard('/installers/top', top),
      );
    }),
    { numRuns: 120 },
  );
});

test('a first page rules out those who have left from its stretch of the list, and nobody else', async () => {
  const { now, saved } = await saveEveryone();
  const left = idsOf(saved.filter((_, index) => index % 3 === 0));
  await server.query('UPDATE installers SET suspended = true WHERE id = ANY($1)', [left]);
  await fc.assert(
    fc.asyncProperty(anySearch, async (search) => {
      const listing = localListing(search);
      const page = await server.guest.get('/installers', { ...searchQuery(search), limit: 7 });
      const answer = { cards: page.items, isComplete: !page.nextCursor };
      const missing = idsOf(missingFrom(answer, saved, listing, now));
      expect(left).toEqual(expect.arrayContaining(missing));

      const kept = saved.filter(({ id }) => !missing.includes(id));
      const offline = listAmong(kept, listing, now);
      expect(answer.isComplete ? offline : offline.slice(0, 7)).toEqual(page.items);
    }),
    { numRuns: 60 },
  );
});
