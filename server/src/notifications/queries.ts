import type {
  Alert,
  AlertPage,
  AlertsQuery,
  ReadInput,
} from '@racord/domain/schemas/notifications';
import sql, { empty, type Sql } from 'sql-template-tag';

import { hasOpportunity } from '../installers/conditions';
import { bySequence, newestFirst, type Sequenced, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';
import { type PinAndBase, PIN_AND_BASE, seenFromBase } from '../requests/installer-view';

export type AlertRow = Omit<Alert, 'distanceKm'> &
  PinAndBase &
  Sequenced & { isOpportunity: boolean };

/** `selection` ends a WHERE over `notifications n`. Newest first. */
export function alertRows({ db, now }: Scope, selection: Sql): Promise<AlertRow[]> {
  return db.rows(sql`
    SELECT n.id, n.seq, n.user_id AS "userId", n.type, n.read, n.created_at AS "createdAt",
      CASE n.type WHEN 'review_received' THEN n.user_id ELSE n.request_id END AS "targetId",
      r.category, r.title, r.city, r.window_start AS "windowStart", r.window_end AS "windowEnd",
      (${hasOpportunity(now)}) IS TRUE AS "isOpportunity", ${PIN_AND_BASE}
    FROM (SELECT * FROM notifications n WHERE ${selection}) n
      JOIN requests r ON r.id = n.request_id
      LEFT JOIN installers i ON i.id = n.user_id
    ORDER BY n.seq DESC`);
}

export function toAlert({ pin, base, seq, isOpportunity, ...alert }: AlertRow): Alert {
  return { ...alert, distanceKm: seenFromBase({ pin, base }).distanceKm };
}

export async function listAlerts(
  scope: Scope,
  userId: string,
  query: AlertsQuery,
): Promise<AlertPage> {
  const unseen = query.unseen ? sql`AND NOT n.read AND NOT n.delivered` : empty;
  const rows = await alertRows(
    scope,
    sql`n.user_id = ${userId} ${unseen} ${newestFirst('n', query)}`,
  );
  const { count } = await scope.db.one<{ count: number }>(sql`
    SELECT count(*) FROM notifications WHERE user_id = ${userId} AND NOT read`);
  return { ...toPage(rows, query.limit, bySequence, toAlert), unreadCount: count };
}

export function markRead(
  { db }: Scope,
  userId: string,
  { ids, requestId }: ReadInput,
): Promise<void> {
  return db.run(sql`
    UPDATE notifications SET read = true
    WHERE user_id = ${userId} AND NOT read ${ids ? sql`AND id = ANY (${ids})` : empty}
      ${requestId ? sql`AND request_id = ${requestId} AND type <> 'review_received'` : empty}`);
}

export function markDelivered({ db }: Scope, userId: string, ids: string[]): Promise<void> {
  return db.run(sql`
    UPDATE notifications SET delivered = true WHERE user_id = ${userId} AND id = ANY (${ids}) AND NOT delivered`);
}

export function markOpened({ db }: Scope, installerId: string, requestId: string): Promise<void> {
  return db.run(sql`
    UPDATE notifications SET opened = true, delivered = true
    WHERE request_id = ${requestId} AND user_id = ${installerId} AND type = 'new_request_nearby' AND NOT opened`);
}
