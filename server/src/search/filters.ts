import { boundsAround } from '@racord/domain/geo';
import type { SearchQuery } from '@racord/domain/schemas/search';
import sql, { type Sql } from 'sql-template-tag';

import { covers, hasAnyOf, isNoFurther, isWithin, positionOf } from '../installers/conditions';

function placeFilters({ countyCode, city, based }: SearchQuery): Sql[] {
  if (!city) return countyCode ? [sql`i.county_code = ${countyCode}`] : [];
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

export function searchFilters(query: SearchQuery): Sql[] {
  return [...categoryFilters(query), ...placeFilters(query), ...distanceFilters(query)];
}
