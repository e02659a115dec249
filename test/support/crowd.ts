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

const PERIODS = {
  none: [null, null],
  over: [-48, -1],
  current: [null, 48],
  planned: [24, 72],
};

const anyInstaller = fc.record({
  id: fc.noBias(fc.uuid({ version: 4 })),
  // A quarter share their town's centre, which makes exact ties.
  place: fc.oneof({ weight: 3, arbitrary: anyPin }, fc.constantFrom(...TOWNS)),
  categories: fc.subarray([...CATEGORIES], { minLength: 1, maxLength: 4 }),
  radiusKm: fc.integer({ min: 5, max: 100 }),
  rating: fc.constantFrom([null, 0], [5, 1], [4.5, 2], [4.5, 4], [4.67, 3], [3.2, 5]),
  period: fc.constantFrom('none', 'none', 'over', 'current', 'planned'),
});

/** Stores many seeded installers at once, and gives them back for brute-force answers. */
export async function storeCrowd(server, count) {
  const crowd = fc.sample(anyInstaller, count).map(({ place, rating, ...installer }) => {
    const [from, until] = PERIODS[installer.period].map((hours) => hours && hoursFromNow(hours));
    return { ...installer, ...place, ratingAvg: rating[0], ratingCount: rating[1], from, until };
  });
  await server.query(
    `WITH given AS (
       SELECT * FROM json_to_recordset($1) AS given (id uuid, lat float8, lng float8, "countyCode" text, city text,
         categories text[], "radiusKm" int, "ratingAvg" numeric, "ratingCount" int, "from" timestamptz, until timestamptz)
     ), accounts AS (
       INSERT INTO profiles (id, role, display_name, language, email, password_hash, created_at)
       SELECT id, 'installer', 'Instalator', 'ro', id, '', now() FROM given
     )
     INSERT INTO installers (id, lat, lng, county_code, city, categories, radius_km, rating_avg, rating_count,
       inactive_from, inactive_until, kind, description)
     SELECT *, 'person', '' FROM given`,
    [JSON.stringify(crowd)],
  );
  return crowd;
}
