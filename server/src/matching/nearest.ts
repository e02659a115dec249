/** The matching query, which both alerts installers and tells a client whom it would alert. */
import { type Point, roundPin, shownDistanceKm } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import type { Reach, ReachQuery } from '@racord/domain/schemas/requests';
import sql, { raw, type Sql } from 'sql-template-tag';

import { covers, hasAnyOf, isFreeFor, positionOf } from '../installers/conditions';
import type { Scope } from '../platform/services';
import { alertMatches } from './alert-matches';

const MOST = raw(String(LIMITS.alertedInstallers));

/** The nearest matches, with all who tie for the last place: adding `id` here would lose the index. */
export function nearestMatches(now: Date, job: ReachQuery): Sql {
  return sql`
    SELECT i.id, i.lat, i.lng, i.position <-> ${positionOf(roundPin(job))} AS chord
    FROM installers i
    WHERE ${hasAnyOf([job.category])} AND ${covers(job)} AND ${isFreeFor(now, job.windowStart, job.windowEnd)}
    ORDER BY chord FETCH FIRST ${MOST} ROWS WITH TIES`;
}

/** Ties fall differently for each request, so installers who share a town centre take turns. */
export function alertNearest(scope: Scope, requestId: string, job: ReachQuery): Promise<number> {
  return alertMatches(
    scope,
    sql`
      SELECT id, ${requestId}::uuid FROM (${nearestMatches(scope.now, job)}) nearest
      ORDER BY chord, md5(id::text || ${requestId}) LIMIT ${MOST}`,
  );
}

export async function measureReach({ db, now }: Scope, job: ReachQuery): Promise<Reach> {
  const nearest = await db.first<Point & { count: number }>(sql`
    SELECT lat, lng, least(count(*) OVER (), ${MOST}) AS count
    FROM (${nearestMatches(now, job)}) nearest ORDER BY chord LIMIT 1`);
  return nearest
    ? { count: nearest.count, nearestKm: shownDistanceKm(roundPin(job), nearest) }
    : { count: 0, nearestKm: null };
}
