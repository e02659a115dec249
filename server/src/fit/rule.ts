/** The one rule of who fits a request. Matching, reach, late matches, Opportunities and applying use it. */
import type { Category } from '@racord/domain/categories';
import { AREA_RADIUS_KM } from '@racord/domain/geo';
import sql, { raw, type Sql } from 'sql-template-tag';

import { hasAnyOf, isFreeFor, isNoFurther, isNotBlocked } from '../installers/conditions';

/** What the rule asks of a request: the columns of `requests r`, or the values of a single one. */
export interface Demand {
  clientId: Sql | string;
  category: Sql | Category;
  /** The point that an installer's radius must reach. */
  point: Sql;
  leftOutInstallerIds: Sql | string[];
  windowStart: Sql | string;
  windowEnd: Sql | string;
}

/**
 * An installer could find a home by moving their base and watching its request come and go.
 * So whoever took their base or radius after the pin was set is judged against the centre of the
 * 1 km area, which they are shown anyway. Everyone else is judged against the rounded pin.
 */
export const STORED_REQUEST: Demand = {
  clientId: sql`r.client_id`,
  category: sql`r.category`,
  point: sql`CASE WHEN i.placement > r.placement THEN r.area_position ELSE r.position END`,
  leftOutInstallerIds: sql`r.left_out_installer_ids`,
  windowStart: sql`r.window_start`,
  windowEnd: sql`r.window_end`,
};

/** `installers i` has the category, reaches the place, and is someone the client would deal with. */
export function fits({ clientId, category, point, leftOutInstallerIds }: Demand): Sql {
  const hasCategory =
    typeof category === 'string' ? hasAnyOf([category]) : sql`${category} = ANY (i.categories)`;
  return sql`${hasCategory} AND ${isNoFurther(sql`i.position`, point, sql`i.radius_km`)}
    AND i.id <> ALL (${leftOutInstallerIds}) AND ${isNotBlocked(clientId)}`;
}

/** They fit, and will be at work in the window. Only these are alerted. */
export function matches(now: Date, demand: Demand): Sql {
  return sql`${fits(demand)} AND ${isFreeFor(now, demand.windowStart, demand.windowEnd)}`;
}

/** Unlike a test of `requestStatus`, this can use the indexes that hold open requests alone. */
export const isOpen = (now: Date): Sql => sql`r.status = 'open' AND r.window_end > ${now}`;

/** No request that fits `installers i` has its pin further from their base than this. */
export const FURTHEST_FIT_KM = sql`(i.radius_km + ${raw(String(AREA_RADIUS_KM))})::float8`;

/**
 * A FROM list of one installer as `i` with the open requests around them that meet `condition`,
 * as `r`. A GiST index takes one category at a time, so each of theirs gets a scan of its own.
 * `OFFSET 0` keeps the planner from folding those scans into one that reads every category.
 */
export function openRequestsAround(now: Date, installerId: string, condition: Sql): Sql {
  return sql`
    (SELECT * FROM installers WHERE id = ${installerId}) i, unnest(i.categories) AS offered (name), LATERAL (
      SELECT r.id, r.seq FROM requests r
      WHERE ${isOpen(now)} AND r.category = offered.name
        AND r.position <@ cube_enlarge(i.position, ${FURTHEST_FIT_KM}, 3) AND ${condition}
      OFFSET 0
    ) r`;
}
