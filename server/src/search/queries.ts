/** Search and Top Rated: the listed installers, a page at a time. */
import { isDeepStrictEqual } from 'node:util';

import { LIMITS } from '@racord/domain/limits';
import type { Page } from '@racord/domain/schemas/envelopes';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import type { CardsQuery, SearchQuery, Sort, TopRatedQuery } from '@racord/domain/schemas/search';
import sql, { join, raw, type Sql } from 'sql-template-tag';

import { CARD_SOURCE, cardColumns, type CardRow, toCard } from '../installers/cards';
import { isNotBlocked, opaque } from '../installers/conditions';
import { readCursor, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';
import { needsReplan, searchFilters, topRatedFilters } from './filters';
import {
  chordTo,
  comesAfter,
  cursorSchema,
  ID,
  type Key,
  keysOf,
  RANK,
  type Place,
  toCursor,
} from './order';

/** Ties with a page's last row are fetched whole and sorted, unless there are this many more. */
const CROWD = 40;

interface Search extends CardsQuery {
  scope: Scope;
  sort: Sort;
  /** The filters, in the form that suits the indexes for an order. */
  filterFor: (sort: Sort) => Sql;
  replan: boolean;
}

type Found = CardRow & Place;

/** One page's worth in the order of `key`. `isCut` says that its last rows are a few of a crowd. */
function fetchBy(
  { scope, origin, limit, sort, filterFor, replan }: Search,
  key: Key,
  ties: Sql[],
  start: Sql[],
): Promise<(Found & { isCut: boolean })[]> {
  // Literals, so that a prepared plan knows how few rows it needs; of two sizes, so plans stay few.
  const rows = (limit > LIMITS.page.standard ? LIMITS.page.max : LIMITS.page.standard) + 1;
  const [page, most] = [raw(String(rows)), raw(String(rows + CROWD))];
  const filter = filterFor(key === RANK ? 'rating' : 'distance');
  // On one pin, the filters' own indexes would read the whole crowd.
  const conditions = [key === ID && origin ? opaque(filter) : filter, ...ties, ...start];
  const order = origin ? sql`rank, chord, lat, lng, id` : sql`rank, id`;
  return scope.db.rows(
    sql`
      SELECT ${cardColumns(scope.now)}, i.rank, i.chord, i."isCut", ${raw(String(ties.length))} AS crowds
      FROM (
        SELECT *, count(*) OVER () = ${most} AS "isCut" FROM (
          SELECT * FROM (
            SELECT ${CARD_SOURCE}, ${chordTo(origin)} AS chord,
              ${sort === 'rating' ? sql`i.rating_rank` : sql`0`} AS rank
            FROM installers i WHERE ${join(conditions, ' AND ')}
            ORDER BY ${key.columns[0]} FETCH FIRST ${page} ROWS WITH TIES
          ) tied LIMIT ${most}
        ) bounded ORDER BY ${order} LIMIT ${page}
      ) i JOIN profiles p USING (id)
      ORDER BY ${order}`,
    { replan: replan || (sort === 'rating' && ties.length > 0), inIndexOrder: true },
  );
}

/**
 * An index gives the order of one key only, and thousands can tie on it: they share a rating, or
 * all gave a town's centre as their base. Such a crowd is never read whole. It is searched by the
 * next key instead, both when a page ends in it and when the next page starts in it.
 */
async function findInOrder(
  search: Search,
  [key = ID, ...finer]: Key[],
  ties: Sql[],
  after?: Place,
): Promise<Found[]> {
  const inCrowdOf = (place: Place, start?: Place): Promise<Found[]> =>
    findInOrder(search, finer, [...ties, key.isTiedWith(place)], start);

  const startsInCrowd = after && finer.length > 0 && after.crowds > ties.length;
  const restOfCrowd = startsInCrowd ? await inCrowdOf(after, after) : [];
  if (restOfCrowd.length > search.limit) return restOfCrowd;

  const start = after ? [comesAfter(after, startsInCrowd ? [key] : [key, ...finer])] : [];
  const rows = await fetchBy(search, key, ties, start);
  const last = rows.at(-1);
  if (!last?.isCut) return [...restOfCrowd, ...rows];
  const whole = rows.filter((row) => !isDeepStrictEqual(key.valuesAt(row), key.valuesAt(last)));
  return [...restOfCrowd, ...whole, ...(await inCrowdOf(last))];
}

async function findPage(search: Search): Promise<Page<InstallerCard>> {
  const { scope, sort, origin, cursor, limit } = search;
  const rows = await findInOrder(
    search,
    keysOf(sort, origin),
    [],
    readCursor(cursor, cursorSchema),
  );
  return toPage(rows, limit, toCursor, (row) => toCard(scope.config, row, origin));
}

function shownTo(viewerId: string | undefined, filters: Sql[]): Sql {
  return join([...filters, ...(viewerId ? [isNotBlocked(viewerId)] : [])], ' AND ');
}

export function searchInstallers(
  scope: Scope,
  query: SearchQuery,
  viewerId?: string,
): Promise<Page<InstallerCard>> {
  const { origin, cursor, limit } = query;
  return findPage({
    origin,
    cursor,
    limit,
    sort: query.sort,
    scope,
    filterFor: (sort) => shownTo(viewerId, searchFilters(scope.now, query, sort)),
    replan: needsReplan(scope.now, query),
  });
}

export function topRated(
  scope: Scope,
  query: TopRatedQuery,
  viewerId?: string,
): Promise<Page<InstallerCard>> {
  const filterFor = (): Sql => shownTo(viewerId, topRatedFilters(scope.now, query));
  return findPage({ ...query, scope, sort: 'rating', filterFor, replan: false });
}
