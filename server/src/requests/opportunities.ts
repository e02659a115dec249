/** The open requests that an installer fits: the urgent first, and each group newest first. */
import type { Page, PageQuery } from '@racord/domain/schemas/envelopes';
import type { AreaRequest } from '@racord/domain/schemas/requests';
import sql from 'sql-template-tag';
import { z } from 'zod';

import { fits, FURTHEST_FIT_KM, isOpen, openRequestsAround, STORED_REQUEST } from '../fit/rule';
import { candidateIs } from '../fit/standing';
import { readCursor, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';
import { areaRequests } from './installer-view';

/** Up to this many are gathered and sorted. With more, it is quicker to read them in order. */
const FEW = 40;

const IS_OPPORTUNITY = sql`${fits(STORED_REQUEST)} AND NOT ${candidateIs(sql`declined`)}`;

/** No degree of latitude is under 111 km long, and in Romania none of longitude is under 73. */
const IS_IN_BOX = sql`
  r.lat BETWEEN i.lat - ${FURTHEST_FIT_KM} / 111 AND i.lat + ${FURTHEST_FIT_KM} / 111
  AND r.lng BETWEEN i.lng - ${FURTHEST_FIT_KM} / 73 AND i.lng + ${FURTHEST_FIT_KM} / 73`;

const sortKey = z.tuple([z.boolean(), z.int()]);

/**
 * In the countryside the geographic index finds a handful, and reading in order would pass over the
 * whole country's requests. In a city it is the other way round. PostgreSQL cannot tell the two
 * apart, since it has no statistics for open requests alone, so a bounded look around decides.
 */
async function pageOfIds(
  { db, now }: Scope,
  installerId: string,
  query: PageQuery,
): Promise<string[]> {
  const [urgent, seq] = readCursor(query.cursor, sortKey) ?? [true, Number.MAX_SAFE_INTEGER];
  const inOrder = sql`(r.urgent, r.seq) < (${urgent}, ${seq})
    ORDER BY r.urgent DESC, r.seq DESC LIMIT ${query.limit + 1}`;
  const around = await db.rows<{ id: string }>(
    sql`SELECT r.id FROM ${openRequestsAround(now, installerId, IS_OPPORTUNITY)} LIMIT ${FEW + 1}`,
    { inIndexOrder: true },
  );
  const page = await db.rows<{ id: string }>(
    around.length <= FEW
      ? sql`SELECT r.id FROM requests r WHERE r.id = ANY (${around.map(({ id }) => id)}) AND ${inOrder}`
      : sql`
        SELECT page.id FROM installers i, LATERAL (
          SELECT r.id FROM requests r
          WHERE r.status = 'open' AND ${IS_IN_BOX} AND (${isOpen(now)} AND ${IS_OPPORTUNITY}) IS TRUE AND ${inOrder}
        ) page WHERE i.id = ${installerId}`,
    { inIndexOrder: true },
  );
  return page.map(({ id }) => id);
}

export async function listOpportunities(
  scope: Scope,
  installerId: string,
  query: PageQuery,
): Promise<Page<AreaRequest>> {
  return toPage(
    await areaRequests(scope, installerId, await pageOfIds(scope, installerId, query)),
    query.limit,
    ({ urgent, seq }) => [urgent, seq],
    (request) => request,
  );
}
