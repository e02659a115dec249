import { type AlertFacts, alertRule } from '@racord/domain/alerts';
import { LIMITS } from '@racord/domain/limits';
import type { Alert, AlertPage, AlertsQuery } from '@racord/domain/schemas/alerts';
import type { Standing } from '@racord/domain/standing';
import sql, { empty, raw, type Sql } from 'sql-template-tag';

import { PIN_AND_BASE, type PinAndBase, seenFromBase, standingOf } from '../fit/standing';
import { bySequence, newestFirst, type Sequenced, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';

export interface AlertRow
  extends
    Omit<Alert, 'targetId' | 'distanceKm' | 'isNews' | 'requestStatus'>,
    Pick<AlertFacts, 'applicationStatus'>,
    PinAndBase,
    Sequenced {
  requestId: string;
  applicationId: string | null;
  standing: Standing;
}

/** `selection` ends a WHERE over `notifications n`. Newest first. */
export function alertRows({ db, now }: Scope, selection: Sql): Promise<AlertRow[]> {
  return db.rows(sql`
    SELECT n.id, n.seq, n.user_id AS "userId", n.type, n.read, n.created_at AS "createdAt",
      n.request_id AS "requestId", n.application_id AS "applicationId",
      (SELECT status FROM applications WHERE id = n.application_id) AS "applicationStatus",
      r.category, r.title, r.city, r.locality, r.urgent, r.cancel_reason AS "cancelReason",
      r.window_start AS "windowStart", r.window_end AS "windowEnd",
      ${standingOf(now, sql`n.user_id`)} AS standing, ${PIN_AND_BASE}
    FROM (SELECT * FROM notifications n WHERE ${selection}) n
    JOIN requests r ON r.id = n.request_id
    LEFT JOIN installers i ON i.id = n.user_id
    ORDER BY n.seq DESC`);
}

export function toAlert(row: AlertRow): Alert {
  const { pin, base, seq, requestId, applicationId, applicationStatus, standing, ...alert } = row;
  const { leadsTo, isNews } = alertRule(alert.type);
  return {
    ...alert,
    targetId: leadsTo === 'requests' ? requestId : alert.userId,
    requestStatus: standing.status,
    isNews: isNews({ ...standing, applicationStatus }),
    distanceKm: seenFromBase({ pin, base }).distanceKm,
  };
}

export async function listAlerts(
  scope: Scope,
  userId: string,
  query: AlertsQuery,
): Promise<AlertPage> {
  // Spelled as its own index is. `NOT read` would let the planner gather and sort all unread alerts.
  const unseen = query.unseen ? sql`AND (n.read OR n.delivered) IS FALSE` : empty;
  const rows = await alertRows(
    scope,
    sql`n.user_id = ${userId} ${unseen} ${newestFirst('n', query)}`,
  );
  const { count } = await scope.db.one<{ count: number }>(sql`
    SELECT count(*) FROM (
      SELECT FROM notifications WHERE user_id = ${userId} AND NOT read LIMIT ${raw(String(LIMITS.unreadCount))}
    ) unread`);
  return { ...toPage(rows, query.limit, bySequence, toAlert), unreadCount: count };
}
