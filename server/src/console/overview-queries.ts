import type { Category } from '@racord/domain/categories';
import { inBucharest, toInstant, ZONE } from '@racord/domain/time';
import sql from 'sql-template-tag';

import { IS_VISIBLE, isPublished } from '../installers/conditions';
import type { Scope } from '../platform/services';

export const OVERVIEW_DAYS = 30;

export interface Day {
  /** Its first moment in Bucharest. */
  start: string;
  requests: number;
  answered: number;
}

export interface Tally {
  countyCode: string;
  category: Category;
  count: number;
}

export interface Overview {
  days: Day[];
  installers: Tally[];
  unanswered: Tally[];
}

export async function readOverview({ db, now }: Scope): Promise<Overview> {
  const today = inBucharest(now).startOf('day');
  const starts = Array.from({ length: OVERVIEW_DAYS }, (_, place) =>
    toInstant(today.minus({ days: OVERVIEW_DAYS - 1 - place })),
  );
  // What the operator removed was never demand.
  const recent = sql`(
    SELECT r.*, (SELECT true FROM applications WHERE request_id = r.id LIMIT 1) AS answered
    FROM requests r WHERE created_at >= ${starts[0]} AND cancel_reason IS DISTINCT FROM 'removed') recent`;
  const [busyDays, unanswered, installers] = await Promise.all([
    db.rows<Day>(
      sql`SELECT date_trunc('day', created_at, ${ZONE}) AS start, count(*) AS requests, count(answered) AS answered
        FROM ${recent} GROUP BY 1`,
      { replan: true },
    ),
    db.rows<Tally>(
      sql`SELECT county_code AS "countyCode", category, count(*) FROM ${recent} WHERE answered IS NULL GROUP BY 1, 2`,
      { replan: true },
    ),
    db.rows<Tally>(sql`
      SELECT county_code AS "countyCode", category, count(*)
      FROM installers i, unnest(categories) category WHERE ${IS_VISIBLE} AND ${isPublished(now)} GROUP BY 1, 2`),
  ]);
  const days = starts.map(
    (start) => busyDays.find((day) => day.start === start) ?? { start, requests: 0, answered: 0 },
  );
  return { days, installers, unanswered };
}
