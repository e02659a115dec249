import type { Category } from '@racord/domain/categories';
import { inBucharest, toInstant } from '@racord/domain/time';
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

interface Daily {
  day: number;
  count: number;
}

export const sum = (numbers: number[]): number => numbers.reduce((one, other) => one + other, 0);
export const total = (rows: { count: number }[]): number => sum(rows.map(({ count }) => count));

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
  const isRecent = sql`created_at >= ${starts[0]}
    AND (cancel_reason IS DISTINCT FROM 'removed' OR assigned_installer_id IS NOT NULL)`;
  const day = sql`width_bucket(created_at, ${starts}::timestamptz[]) - 1 AS day`;
  const [posted, unanswered, installers] = await Promise.all([
    db.rows<Daily>(sql`SELECT ${day}, count(*) FROM requests WHERE ${isRecent} GROUP BY 1`, {
      replan: true,
    }),
    // An assigned request had an application, so only the others are looked up.
    db.rows<Daily & Tally>(
      sql`
      SELECT ${day}, county_code AS "countyCode", category, count(*) FROM requests r
      WHERE ${isRecent} AND assigned_installer_id IS NULL
        AND NOT EXISTS (SELECT FROM applications WHERE request_id = r.id)
      GROUP BY 1, 2, 3`,
      { replan: true },
    ),
    db.rows<Tally>(sql`
      SELECT county_code AS "countyCode", category, sum(count) AS count
      FROM (
        SELECT county_code, categories, count(*) FROM installers i
        WHERE ${IS_VISIBLE} AND ${isPublished(now)} GROUP BY 1, 2
      ) trades, unnest(categories) category
      GROUP BY 1, 2`),
  ]);
  const days = starts.map((start, place) => {
    const onDay = (rows: Daily[]): number => total(rows.filter((row) => row.day === place));
    return { start, requests: onDay(posted), answered: onDay(posted) - onDay(unanswered) };
  });
  return { days, installers, unanswered };
}
