import { boundsAround } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import type { SearchQuery, TopRatedQuery } from '@racord/domain/schemas/search';
import sql, { raw, type Sql } from 'sql-template-tag';

import { covers, hasAnyOf, isNoFurther, isWithin, positionOf } from '../installers/conditions';
import { isOnDuty } from '../installers/hours';

const countyFilters = (countyCode: string | undefined): Sql[] =>
  countyCode ? [sql`i.county_code = ${countyCode}`] : [];

function placeFilters({ countyCode, city, based }: SearchQuery): Sql[] {
  if (!city) return countyFilters(countyCode);
  return based === 'there'
    ? [sql`i.city = ${city.name} AND i.county_code = ${city.countyCode}`]
    : [sql`i.county_code || i.city <> ${city.countyCode + city.name}`, covers(city)];
}

function distanceFilters({ origin, radiusKm, sort }: SearchQuery): Sql[] {
  if (!origin || radiusKm === undefined) return [];
  if (sort === 'distance') return [isWithin(sql`i.position`, positionOf(origin), radiusKm)];
  // The planner has statistics for degrees and none for cubes. With them it can tell a city,
  // where it should walk down the ratings, from a village, where it should sort the few nearby.
  const { south, north, west, east } = boundsAround(origin, radiusKm);
  return [
    isNoFurther(sql`i.position`, positionOf(origin), radiusKm),
    sql`i.lat BETWEEN ${south} AND ${north} AND i.lng BETWEEN ${west} AND ${east}`,
  ];
}

function categoryFilters({ categories, based }: SearchQuery): Sql[] {
  if (categories.length === 0) return [];
  const offered = hasAnyOf(categories);
  // IS TRUE hides the category's index, which could not skip a large city's own installers.
  return [based === 'elsewhere' ? sql`(${offered}) IS TRUE` : offered];
}

export function searchFilters(now: Date, query: SearchQuery): Sql[] {
  return [
    ...categoryFilters(query),
    ...placeFilters(query),
    ...distanceFilters(query),
    ...(query.availableNow ? [isOnDuty(now)] : []),
    ...(query.coversOrigin && query.origin ? [covers(query.origin)] : []),
  ];
}

export function topRatedFilters({ countyCode }: TopRatedQuery): Sql[] {
  return [raw(`i.rating_count >= ${LIMITS.topRatedReviews}`), ...countyFilters(countyCode)];
}
