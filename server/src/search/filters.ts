import { boundsAround, type Point, roundPin } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import type { SearchQuery, Sort, TopRatedQuery } from '@racord/domain/schemas/search';
import sql, { raw, type Sql } from 'sql-template-tag';

import {
  covers,
  hasAnyOf,
  isListed,
  isNoFurther,
  isWithin,
  opaque,
  positionOf,
} from '../installers/conditions';
import { isNight, isOnDuty, steadyHoursAt } from '../installers/hours';

const countyFilters = (countyCode: string | undefined): Sql[] =>
  countyCode ? [sql`i.county_code = ${countyCode}`] : [];

function placeFilters({ countyCode, city, based }: SearchQuery): Sql[] {
  if (!city) return countyFilters(countyCode);
  return based === 'there'
    ? [sql`i.city = ${city.name} AND i.county_code = ${city.countyCode}`]
    : [sql`i.county_code || i.city <> ${city.countyCode + city.name}`, covers(city)];
}

/**
 * For the order by rating. The planner has statistics for degrees and none for cubes. With them it
 * can tell a city, where it should walk down the ratings, from a village, where it should sort the
 * few nearby.
 */
function isInDegrees(centre: Point, km: number): Sql {
  const { south, north, west, east } = boundsAround(centre, km);
  return sql`i.lat BETWEEN ${south} AND ${north} AND i.lng BETWEEN ${west} AND ${east}`;
}

function distanceFilters({ origin, radiusKm }: SearchQuery, sort: Sort): Sql[] {
  if (!origin || radiusKm === undefined) return [];
  if (sort === 'distance') return [isWithin(sql`i.position`, positionOf(origin), radiusKm)];
  return [
    isNoFurther(sql`i.position`, positionOf(origin), radiusKm),
    isInDegrees(origin, radiusKm),
  ];
}

function coverFilters({ origin, coversOrigin, radiusKm }: SearchQuery, sort: Sort): Sql[] {
  if (!origin || !coversOrigin) return [];
  if (sort === 'distance') return [covers(origin)];

  const widest = radiusKm === undefined ? [isInDegrees(roundPin(origin), LIMITS.radiusKm.max)] : [];
  return [isNoFurther(sql`i.position`, positionOf(roundPin(origin)), sql`i.radius_km`), ...widest];
}

function categoryFilters(now: Date, { categories, based, availableNow }: SearchQuery): Sql[] {
  if (categories.length === 0) return [];
  const offered = hasAnyOf(categories);
  // Fewer work at night than offer any one category, so the night's index is the better one.
  if (availableNow && isNight(now)) return [opaque(offered)];
  // Those from elsewhere come after all of the town's own, who in Bucharest are thousands. The
  // category's index would fetch each of those only to drop it, so IS TRUE hides that index from
  // the planner. It then takes `installers_near_elsewhere`, which passes over them unread.
  return [based === 'elsewhere' ? sql`(${offered}) IS TRUE` : offered];
}

/** For these the best index depends on how crowded the place is, or on the hour. */
export function needsReplan(
  now: Date,
  { sort, based, availableNow, countyCode }: SearchQuery,
): boolean {
  if (sort === 'rating' || based === 'elsewhere') return true;
  return availableNow && countyCode !== undefined && !steadyHoursAt(now);
}

export function searchFilters(now: Date, query: SearchQuery, sort: Sort): Sql[] {
  const replan = needsReplan(now, query);
  return [
    isListed(now, { replan }),
    ...categoryFilters(now, query),
    ...placeFilters(query),
    ...distanceFilters(query, sort),
    ...(query.availableNow ? [isOnDuty(now, { replan })] : []),
    ...coverFilters(query, sort),
  ];
}

export function topRatedFilters(now: Date, { countyCode }: TopRatedQuery): Sql[] {
  return [
    isListed(now),
    raw(`i.rating_count >= ${LIMITS.topRatedReviews}`),
    ...countyFilters(countyCode),
  ];
}
