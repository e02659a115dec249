/** Search and Top Rated: active installers in order of rank, then distance, then id. */
import type { Point } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import type { Page } from '@racord/domain/schemas/envelopes';
import { id } from '@racord/domain/schemas/fields';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { CardsQuery, SearchQuery, Sort } from '@racord/domain/schemas/search';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';

import { searchFilters } from './filters';
import { cardColumns, type CardRow, toCard } from '../installers/cards';
import { isActive, positionOf } from '../installers/conditions';
import { readCursor, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';

const sortKey = z.tuple([z.int(), z.number(), id]);

const chordTo = (origin: Point | undefined): Sql =>
  origin ? sql`i.position <-> ${positionOf(origin)}` : sql`0::float8`;

type RankedRow = CardRow & { rank: number; chord: number };

function rankedRows(
  { db, now }: Scope,
  { origin, cursor, limit }: CardsQuery,
  sort: Sort,
  filters: Sql[],
  replan: boolean,
): Promise<RankedRow[]> {
  const byRating = sort === 'rating';
  const rank = byRating ? sql`i.rating_rank` : sql`0::bigint`;
  const after = readCursor(cursor, sortKey);
  const conditions = [isActive(now), ...filters];
  if (after) conditions.push(sql`(${rank}, ${chordTo(origin)}, i.id) > (${join(after)})`);
  // A literal, so that a prepared plan knows how few rows it needs; of two sizes, so plans stay few.
  const fetched = raw(
    String((limit > LIMITS.page.standard ? LIMITS.page.max : LIMITS.page.standard) + 1),
  );

  // An index gives the order of the first key only, so ties are fetched whole and broken outside.
  return db.rows(
    sql`
      SELECT ${cardColumns(now)}, i.rank, i.chord
      FROM (
        SELECT * FROM (
          SELECT i.*, ${rank} AS rank, ${chordTo(origin)} AS chord
          FROM installers i WHERE ${join(conditions, ' AND ')}
          ORDER BY ${byRating ? sql`rank` : sql`chord`} FETCH FIRST ${fetched} ROWS WITH TIES
        ) tied ORDER BY rank, chord, id LIMIT ${fetched}
      ) i JOIN profiles p USING (id)
      ORDER BY i.rank, i.chord, i.id`,
    { replan, inIndexOrder: true },
  );
}

function toCards(
  { config }: Scope,
  { origin, limit }: CardsQuery,
  rows: RankedRow[],
): Page<InstallerCard> {
  return toPage(
    rows,
    limit,
    (row) => [row.rank, row.chord, row.id],
    (row) => toCard(config, row, origin),
  );
}

/** For ratings and for visitors the best index depends on how crowded the place is, hence `replan`. */
export async function searchInstallers(
  scope: Scope,
  query: SearchQuery,
): Promise<Page<InstallerCard>> {
  const find = (sort: Sort, ...more: Sql[]): Promise<RankedRow[]> => {
    const replan = sort === 'rating' || query.based === 'elsewhere';
    return rankedRows(scope, query, sort, [...searchFilters(query), ...more], replan);
  };
  if (query.sort === 'distance') return toCards(scope, query, await find('distance'));
  // The unrated all tie for last, so they are found by distance instead of being fetched whole.
  const rated = await find('rating', sql`i.rating_rank < 0`);
  const unrated = rated.length > query.limit ? [] : await find('distance', sql`i.rating_count = 0`);
  return toCards(scope, query, [...rated, ...unrated]);
}

export async function topRated(scope: Scope, query: CardsQuery): Promise<Page<InstallerCard>> {
  const reviewed = raw(`i.rating_count >= ${LIMITS.topRatedReviews}`);
  return toCards(scope, query, await rankedRows(scope, query, 'rating', [reviewed], false));
}
