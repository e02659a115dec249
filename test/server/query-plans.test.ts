import { postInput, reachQuery } from '@racord/domain/schemas/requests';
import { searchQuery, topRatedQuery } from '@racord/domain/schemas/search';
import { inBucharest } from '@racord/domain/time';
import sql, { raw } from 'sql-template-tag';
import { afterAll, describe, expect, test } from 'vitest';

import { fill, idOf } from '../../bench/fill';
import { Population } from '../../dev/server/population';
import { readConfig } from '../../server/src/config';
import { alertLateMatch } from '../../server/src/matching/alert-late-match';
import { measureReach } from '../../server/src/matching/nearest';
import { migrate } from '../../server/src/migrate';
import { Database } from '../../server/src/platform/database';
import { inTransaction } from '../../server/src/platform/services';
import { listOpportunities } from '../../server/src/requests/opportunities';
import { postRequest } from '../../server/src/requests/post-request';
import { searchInstallers, topRated } from '../../server/src/search/queries';
import { requestBody } from '../support/api';
import { CLUJ } from '../support/places';
import { startSurroundings } from '../support/surroundings';

const around = await startSurroundings();
const config = readConfig(around.settings);
const db = new Database(config.DATABASE_URL, { connections: 4, timeoutMs: 120_000 });
afterAll(async () => {
  await db.end();
  await around.stop();
});
await migrate(config.DATABASE_URL);
await fill(db, new Population(1), 10_000);
await db.run(sql`
  UPDATE requests SET status = 'open', assigned_installer_id = NULL, notified_count = seq % 4 + 19
  WHERE seq % 5 = 0`);
await db.run(sql`VACUUM ANALYZE`);

const CLIENT = idOf('client', 0);
const INSTALLER = idOf('installer', 1);
const PIN = { lat: String(CLUJ.lat), lng: String(CLUJ.lng) };

const COUNTERS = sql`
  SELECT relname AS name, pg_stat_get_xact_numscans(oid) AS scans, pg_stat_get_xact_blocks_fetched(oid) AS pages
  FROM pg_class WHERE relnamespace = 'public'::regnamespace ORDER BY oid`;

/** What PostgreSQL itself counted while `work` ran: the tables and indexes scanned, and the pages read. */
function observe(plans, work) {
  return inTransaction({ db, config, now: new Date() }, async (scope) => {
    await scope.db.run(raw(`SET LOCAL plan_cache_mode = force_${plans}_plan`));
    const before = await scope.db.rows(COUNTERS);
    const result = await work(scope);
    const after = await scope.db.rows(COUNTERS);
    return {
      result,
      scanned: after.filter(({ scans }, at) => scans > before[at].scans).map(({ name }) => name),
      pages: after.reduce((sum, { pages }, at) => sum + pages - before[at].pages, 0),
    };
  });
}

const search = (query) => (scope) =>
  searchInstallers(scope, searchQuery.parse({ ...PIN, ...query }), CLIENT);
const top = (query) => (scope) => topRated(scope, topRatedQuery.parse(query), CLIENT);
const reach = (scope) =>
  measureReach(scope, {
    ...reachQuery.parse(requestBody(PIN)),
    clientId: CLIENT,
    leftOutInstallerIds: [],
  });
const post = (scope) => postRequest(scope, CLIENT, postInput.parse(requestBody()));
const MONDAY = inBucharest(new Date()).plus({ weeks: 1 }).startOf('week');
const onDutyAt = (hour) => (scope) =>
  search({ availableNow: 'true' })({ ...scope, now: MONDAY.set({ hour }).toJSDate() });

describe.each(['custom', 'generic'])('with %s plans', (plans) => {
  test.each([
    ['search', search({}), /^installers_near/],
    ['search by category', search({ category: 'water', radiusKm: '25' }), /^installers_near_water/],
    ['search in a far county', search({ countyCode: 'B' }), /^installers_near_(county|on_duty)/],
    ['search late in the evening', onDutyAt(22), /^installers_near_on_duty/],
    ['search at night', onDutyAt(3), /^installers_near_at_night/],
    ['reach', reach, /^installers_near_sanitary/],
    ['posting', post, /^installers_near_sanitary/],
    ['a late match', (scope) => alertLateMatch(scope, INSTALLER), /^requests_with_room_near/],
    [
      'Opportunities',
      (scope) => listOpportunities(scope, INSTALLER, { limit: 20 }),
      /^requests_open_near/,
    ],
  ])('%s uses its geographic index, and reads no large table whole', async (_, work, index) => {
    const { scanned } = await observe(plans, work);
    expect(scanned).toContainEqual(expect.stringMatching(index));
    expect(scanned.filter((name) => /^(installers|requests|profiles)$/.test(name))).toEqual([]);
  });
});

test.each([
  ['none has lapsed', 0],
  ['four in five have lapsed', 15],
])('those who come to Bucharest are found without reading its own, when %s', async (_, days) => {
  const now = inBucharest(new Date()).plus({ days }).toJSDate();
  const query = searchQuery.parse({ countyCode: 'B', city: 'București', based: 'elsewhere' });
  const { scanned } = await observe('custom', (scope) =>
    searchInstallers({ ...scope, now }, query),
  );
  expect(scanned).toContain('installers_near_elsewhere');
});

/** Turns clients into installers who all have the centre of Cluj and the best rating. */
async function crowdThePin(from, to) {
  await db.run(sql`
    INSERT INTO installers (id, lat, lng, county_code, city, categories, radius_km, rating_avg, rating_count, kind, description)
    SELECT md5('client' || number)::uuid, ${CLUJ.lat}, ${CLUJ.lng}, 'CJ', ${CLUJ.city}, '{sanitary}', 25, 5, 90, 'person', ''
    FROM generate_series(${from}::int, ${to}) number`);
  await db.run(sql`VACUUM ANALYZE installers`);
}

/** The most pages that any one call reads, from the first page to the last that the crowd fills. */
async function worstPage(find, query, crowd) {
  let cursor;
  let worst = 0;
  for (let shown = 20; shown < crowd; shown += 20) {
    const { result, pages } = await observe('custom', find({ ...query, cursor }));
    cursor = result.nextCursor;
    worst = Math.max(worst, pages);
  }
  return worst;
}

test('5,000 installers on one pin cost at most twice the pages of 500', async () => {
  const measure = async (crowd) => ({
    search: await worstPage(search, { category: 'sanitary', radiusKm: '25' }, crowd),
    topRated: await worstPage(top, {}, crowd),
    topRatedNearby: await worstPage(top, { ...PIN, countyCode: 'CJ' }, crowd),
    town: await worstPage(search, { countyCode: 'CJ', city: CLUJ.city }, 100),
    bestRated: await worstPage(search, { sort: 'rating', radiusKm: '50' }, 100),
    reach: (await observe('custom', reach)).pages,
    posting: (await observe('custom', post)).pages,
  });
  await crowdThePin(1, 500);
  const few = await measure(500);
  await crowdThePin(501, 5000);
  const many = await measure(5000);
  for (const call of Object.keys(few)) expect(many[call] / few[call], call).toBeLessThanOrEqual(2);
}, 120_000);
