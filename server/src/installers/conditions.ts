/** The SQL conditions on `installers i` that search, matching and applying share. */
import type { Category } from '@racord/domain/categories';
import { type Point, roundPin } from '@racord/domain/geo';
import { LIMITS } from '@racord/domain/limits';
import sql, { raw, type Sql } from 'sql-template-tag';

/** A subquery, so that a prepared plan works the point out once and not for each row. */
export const positionOf = ({ lat, lng }: Point): Sql => sql`(SELECT earth_point(${lat}, ${lng}))`;

/**
 * The same condition, in a form that the planner cannot look into and expects nearly every row to
 * pass. It has no index chosen for it, and cannot make a page seem so hard to fill that PostgreSQL
 * sorts a whole area, or plans every call afresh.
 */
export const opaque = (condition: Sql): Sql => sql`(nullif(${condition}, false) IS NOT NULL)`;

/** Their profile can be opened: they are neither suspended nor being deleted. */
export const IS_VISIBLE = sql`NOT i.suspended AND NOT i.deleted`;

export const isPublished = (now: Date | Sql): Sql => sql`i.lapses_at > ${now}`;

export const isActive = (now: Date): Sql => sql`NOT i.inactive @> ${now}::timestamptz`;

/**
 * They are in search and Top Rated, and may be alerted and apply. The geographic indexes test
 * `lapses_at`. The subquery lets one plan serve however many have lapsed, but makes the planner
 * guess two in three, so a query that is planned afresh goes without it.
 */
export function isListed(now: Date, { replan = false } = {}): Sql {
  return sql`(${isPublished(replan ? now : sql`(SELECT ${now}::timestamptz)`)}
    AND ${opaque(sql`${isActive(now)} AND ${IS_VISIBLE}`)})`;
}

/** Listed now, and not inactive for all of a window. */
export function isFreeFor(now: Date, windowStart: Sql | string, windowEnd: Sql | string): Sql {
  return sql`${isListed(now)} AND NOT i.inactive @> tstzrange(${windowStart}, ${windowEnd})`;
}

/** A stored period ends one millisecond after the `until` that people give and read. */
export const lastMomentOf = (period: Sql): Sql => sql`upper(${period}) - interval '1 millisecond'`;

export function hasAnyOf(categories: Category[]): Sql {
  const [only, another] = categories;
  // A lone category is spelled out: only a literal lets a prepared plan use its partial index.
  return only && !another ? raw(`i.categories @> '{${only}}'`) : sql`i.categories && ${categories}`;
}

export const isNoFurther = (position: Sql, centre: Sql, km: Sql | number): Sql =>
  sql`${position} <-> ${centre} <= chord_km(${km})`;

/** The box lets the index stop early; the distance decides. */
export function isWithin(position: Sql, centre: Sql, km: Sql | number, boxKm = km): Sql {
  return sql`${position} <@ cube_enlarge(${centre}, ${boxKm}, 3) AND ${isNoFurther(position, centre, km)}`;
}

/** Their own radius reaches the rounded pin. */
export function covers(pin: Point): Sql {
  return isWithin(
    sql`i.position`,
    positionOf(roundPin(pin)),
    sql`i.radius_km`,
    LIMITS.radiusKm.max,
  );
}

/** Neither they nor this person has blocked the other. */
export function isNotBlocked(userId: Sql | string): Sql {
  return sql`i.id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${userId})`;
}
