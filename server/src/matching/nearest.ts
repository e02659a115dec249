/** The matching query, which both alerts installers and tells a client whom it would alert. */
import { type Point, roundPin, shownDistanceKm } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import type { Reach, ReachQuery } from '@racord/domain/schemas/requests';
import sql, { raw, type Sql } from 'sql-template-tag';

import { matches, STORED_REQUEST } from '../fit/rule';
import { positionOf } from '../installers/conditions';
import type { Scope } from '../platform/services';
import { alertCandidates } from './candidates';

const MOST = raw(String(LIMITS.alertedInstallers));

/** What matching needs to know of a request, whether it is stored yet or not. */
export interface Matchable extends Omit<ReachQuery, 'repostOf'> {
  clientId: string;
  leftOutInstallerIds: string[];
}

const matchesPin = (now: Date, request: Matchable): Sql =>
  matches(now, { ...request, point: positionOf(roundPin(request)) });

/** The box ends the scan at the widest radius that anyone can have. */
function nearestTo(pin: Point, condition: Sql): Sql {
  const point = positionOf(roundPin(pin));
  return sql`
    SELECT i.id, i.lat, i.lng, i.position <-> ${point} AS chord FROM installers i
    WHERE i.position <@ cube_enlarge(${point}, ${LIMITS.radiusKm.max}, 3) AND ${condition}
    ORDER BY chord LIMIT ${MOST}`;
}

/** The installers whom posting this request now would alert. */
export const nearestMatches = (now: Date, request: Matchable): Sql =>
  nearestTo(request, matchesPin(now, request));

export async function measureReach({ db, now }: Scope, request: Matchable): Promise<Reach> {
  const [nearest] = await db.rows<Point & { count: number }>(
    sql`SELECT lat, lng, count(*) OVER () FROM (${nearestMatches(now, request)}) nearest ORDER BY chord LIMIT 1`,
    { inIndexOrder: true },
  );
  return nearest
    ? { count: nearest.count, nearestKm: shownDistanceKm(roundPin(request), nearest) }
    : { count: 0, nearestKm: null };
}

/**
 * Many installers give a town's centre as their base, so the last of the nearest may stand for
 * thousands on one pin. Instead of reading them all, this takes those on that pin whose ids lie
 * just above and below the request's, and a hash settles the tie. They thereby take turns.
 * Those who were placed after the pin are few, and are measured to the area's centre.
 */
function nearestInTurn(now: Date, requestId: string, request: Matchable): Sql {
  const wasThere = sql`${matchesPin(now, request)}
    AND (i.placement <= (SELECT placement FROM requests WHERE id = ${requestId})) IS TRUE`;
  const onLastPin = (side: Sql): Sql => sql`
    SELECT tied.id, last.chord FROM last, LATERAL (
      SELECT i.id FROM installers i
      WHERE i.lat = last.lat AND i.lng = last.lng AND (${wasThere}) IS TRUE AND ${side} LIMIT ${MOST}
    ) tied`;
  return sql`
    WITH nearest AS (${nearestTo(request, wasThere)}),
      last AS (SELECT * FROM nearest ORDER BY chord DESC LIMIT 1)
    SELECT id FROM (
      SELECT id, chord FROM nearest WHERE (lat, lng) <> (SELECT lat, lng FROM last)
      UNION ALL ${onLastPin(sql`i.id >= ${requestId} ORDER BY i.id`)}
      UNION ALL ${onLastPin(sql`i.id < ${requestId} ORDER BY i.id DESC`)}
      UNION ALL SELECT later.* FROM requests r, LATERAL (
        SELECT i.id, i.position <-> r.area_position FROM installers i
        WHERE i.placement BETWEEN r.placement + 1 AND (SELECT last_value FROM placements)
          AND (${matches(now, STORED_REQUEST)}) IS TRUE
        OFFSET 0
      ) later WHERE r.id = ${requestId}
    ) found
    ORDER BY chord, md5(id::text || ${requestId}) LIMIT ${MOST}`;
}

/** Alerts those of a stored request's nearest matches who have not heard yet, and says how many. */
export async function alertNearest(
  scope: Scope,
  requestId: string,
  request: Matchable,
): Promise<number> {
  const nearest = await scope.db.rows<{ id: string }>(
    nearestInTurn(scope.now, requestId, request),
    {
      inIndexOrder: true,
    },
  );
  const ids = nearest.map(({ id }) => id);
  return alertCandidates(scope, sql`SELECT unnest(${ids}::uuid[]), ${requestId}::uuid`);
}
