/** The order of results: by rank, then by distance, then by id. */
import type { Point } from '@racord/domain/geo';
import { id } from '@racord/domain/schemas/fields';
import { point } from '@racord/domain/schemas/location';
import type { Sort } from '@racord/domain/schemas/search';
import sql, { join, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import { positionOf } from '../installers/conditions';

/** Where an installer stands in the order. They share their first `crowds` keys with a crowd. */
export interface Place extends Point {
  rank: number;
  chord: number;
  id: string;
  crowds: number;
}

export const toCursor = (place: Place): unknown => [
  place.rank,
  place.chord,
  place.lat,
  place.lng,
  place.id,
  place.crowds,
];

export const cursorSchema = z
  .tuple([z.int(), z.number(), point.shape.lat, point.shape.lng, id, z.int().min(0).max(2)])
  .transform(([rank, chord, lat, lng, id, crowds]): Place => ({
    rank,
    chord,
    lat,
    lng,
    id,
    crowds,
  }));

export interface Key {
  /** An index gives the order of the first. */
  columns: [Sql, ...Sql[]];
  valuesAt: (place: Place) => unknown[];
  isTiedWith: (place: Place) => Sql;
}

export const RANK: Key = {
  columns: [sql`i.rating_rank`],
  valuesAt: ({ rank }) => [rank],
  isTiedWith: ({ rank }) => sql`i.rating_rank = ${rank}`,
};

export const ID: Key = {
  columns: [sql`i.id`],
  valuesAt: ({ id }) => [id],
  isTiedWith: ({ id }) => sql`i.id = ${id}`,
};

export const chordTo = (origin: Point | undefined): Sql =>
  origin ? sql`i.position <-> ${positionOf(origin)}` : sql`0::float8`;

const distanceFrom = (origin: Point): Key => ({
  columns: [chordTo(origin), sql`i.lat`, sql`i.lng`],
  valuesAt: ({ chord, lat, lng }) => [chord, lat, lng],
  isTiedWith: ({ lat, lng }) => sql`i.lat = ${lat} AND i.lng = ${lng}`,
});

export function keysOf(sort: Sort, origin: Point | undefined): Key[] {
  return [...(sort === 'rating' ? [RANK] : []), ...(origin ? [distanceFrom(origin)] : []), ID];
}

export function comesAfter(place: Place, keys: Key[]): Sql {
  const columns = keys.flatMap((key) => key.columns);
  return sql`(${join(columns)}) > (${join(keys.flatMap((key) => key.valuesAt(place)))})`;
}
