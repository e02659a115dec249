import { CATEGORIES } from '@racord/domain/categories';
import * as fc from 'fast-check';

import { BRASOV, CLUJ, FLORESTI, hoursFromNow } from './places';

export const TOWNS = [
  CLUJ,
  FLORESTI,
  BRASOV,
  { lat: 45.035, lng: 25.794, countyCode: 'PH', city: 'Florești' },
];

const offset = fc.noBias(fc.integer({ min: -250_000, max: 250_000 })).map((micro) => micro / 1e6);

export const anyPin = fc
  .tuple(fc.constantFrom(...TOWNS), offset, offset)
  .map(([town, north, east]) => ({ ...town, lat: town.lat + north, lng: town.lng + east }));

const period = (from, until) => `[${from ? hoursFromNow(from) : ''},${hoursFromNow(until)})`;

const PERIODS = {
  none: '{}',
  over: `{${period(-12, -1)}}`,
  current: `{${period(null, 48)},${period(100, 120)}}`,
  planned: `{${period(24, 72)},${period(100, 120)}}`,
};

/** Each way to be published or not, and whether it leaves the profile listed. */
const STATES = [
  { unusedDays: 0, mailReaches: true, shown: true },
  { unusedDays: 1, mailReaches: true, shown: true },
  { unusedDays: 59, mailReaches: true, shown: true },
  { unusedDays: 0, mailReaches: false, shown: true },
  { unusedDays: 13, mailReaches: false, shown: true },
  { unusedDays: 61, mailReaches: true, shown: false },
  { unusedDays: 15, mailReaches: false, shown: false },
  { unusedDays: 0, mailReaches: true, shown: false, suspended: true },
  { unusedDays: 0, mailReaches: true, shown: false, deleted: true },
];

const everyDay = (days, ...ranges) =>
  days.flatMap((weekday) =>
    ranges.map(([start, end]) => ({ weekday, startMin: start * 60, endMin: end * 60 })),
  );

const SCHEDULES = [
  [],
  everyDay([1, 2, 3, 4, 5], [8, 12], [13, 17]),
  everyDay([0, 1, 2, 3, 4, 5, 6], [0, 24]),
  everyDay([0, 2, 5, 6], [0, 6], [22, 24]),
  everyDay([0, 3, 6], [9, 20]),
];

const anyInstaller = (atCentre) =>
  fc.record({
    id: fc.noBias(fc.uuid({ version: 4 })),
    // Some share their town's centre, which makes exact ties.
    place: fc.oneof({ weight: 3, arbitrary: anyPin }, fc.constantFrom(...TOWNS), {
      weight: atCentre,
      arbitrary: fc.constant(CLUJ),
    }),
    categories: fc.subarray([...CATEGORIES], { minLength: 1, maxLength: 4 }),
    radiusKm: fc.integer({ min: 5, max: 100 }),
    rating: fc.constantFrom([null, 0], [5, 1], [4.5, 2], [4.5, 4], [4.67, 3], [3.2, 5]),
    period: fc.constantFrom('none', 'none', 'over', 'current', 'planned'),
    state: fc.constantFrom(...STATES),
    slots: fc.constantFrom(...SCHEDULES),
  });

/**
 * Stores many seeded installers at once, and gives them back for brute-force answers.
 * For every four of them, `atCentre` more stand on the centre of Cluj.
 */
export async function storeCrowd(server, count, atCentre = 0) {
  const crowd = fc
    .sample(anyInstaller(atCentre), count)
    .map(({ place, rating, state, ...rest }) => ({
      ...rest,
      ...place,
      ...state,
      ratingAvg: rating[0],
      ratingCount: rating[1],
      inactive: PERIODS[rest.period],
      isListed: state.shown && rest.period !== 'current',
    }));
  const given = [JSON.stringify(crowd)];
  await server.query(
    `WITH given AS (SELECT * FROM json_to_recordset($1) AS given (id uuid, slots json)), accounts AS (
       INSERT INTO profiles (id, role, display_name, language, email, password_hash, created_at)
       SELECT id, 'installer', 'Instalator', 'ro', id, '', now() FROM given
     )
     INSERT INTO schedule_slots (installer_id, weekday, start_min, end_min)
     SELECT id, slot.* FROM given, json_to_recordset(slots) AS slot (weekday int, "startMin" int, "endMin" int)`,
    given,
  );
  await server.query(
    `INSERT INTO installers (id, lat, lng, county_code, city, categories, radius_km, rating_avg, rating_count,
       inactive, mail_reaches, last_used_at, suspended, deleted, hours, kind, description)
     SELECT id, lat, lng, "countyCode", city, categories, "radiusKm", "ratingAvg", "ratingCount",
       inactive, "mailReaches", now() - make_interval(days => "unusedDays"), suspended IS TRUE, deleted IS TRUE,
       weekly_hours(id), 'person', ''
     FROM json_to_recordset($1) AS given (id uuid, lat float8, lng float8, "countyCode" text, city text,
       categories text[], "radiusKm" int, "ratingAvg" numeric, "ratingCount" int, inactive tstzmultirange,
       "mailReaches" boolean, "unusedDays" int, suspended boolean, deleted boolean)`,
    given,
  );
  return crowd;
}
