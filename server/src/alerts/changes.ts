/** Every change to stored alerts. They all lock rows in one order, so that no two can deadlock. */
import { ALERT_TYPES, ALERTS } from '@racord/domain/alerts';
import { LIMITS } from '@racord/domain/limits';
import type { ReadInput } from '@racord/domain/schemas/alerts';
import sql, { empty, raw, type Sql } from 'sql-template-tag';

import type { Scope } from '../platform/services';

const REMOVAL_BATCH = 5000;

const SHOWN_BY_REQUEST = ALERT_TYPES.filter((type) => ALERTS[type].leadsTo === 'requests');

/** A condition that locks and picks the rows of `notifications n` that meet `condition`. */
export const lockedInOrder = (condition: Sql): Sql =>
  sql`id = ANY (ARRAY(SELECT id FROM notifications n WHERE ${condition} ORDER BY id FOR UPDATE))`;

/** `condition` is over `notifications n`, and `changes` is a SET list. */
export function updateAlerts({ db }: Scope, condition: Sql, changes: Sql): Promise<void> {
  return db.run(sql`UPDATE notifications SET ${changes} WHERE ${lockedInOrder(condition)}`);
}

/** Says how many it removed. */
export async function removeAlerts({ db }: Scope, condition: Sql): Promise<number> {
  const removed = await db.rows(
    sql`DELETE FROM notifications WHERE ${lockedInOrder(condition)} RETURNING seq`,
  );
  return removed.length;
}

/**
 * One person's alerts about one request. `IS TRUE` hides the person's own indexes from the planner:
 * they may have thousands of alerts, and a request has a few dozen.
 */
export const about = (requestId: string, userId: string): Sql =>
  sql`n.request_id = ${requestId} AND (n.user_id = ${userId}) IS TRUE`;

/** Those of `ids` that are this person's, found by id for the same reason. */
const among = (ids: string[], userId: string): Sql =>
  sql`n.id = ANY (${ids}) AND (n.user_id = ${userId}) IS TRUE`;

export function markRead(
  scope: Scope,
  userId: string,
  { ids, requestId }: ReadInput,
): Promise<void> {
  const listed = ids ? among(ids, userId) : sql`n.user_id = ${userId}`;
  const chosen = requestId
    ? sql`${about(requestId, userId)} AND n.type = ANY (${SHOWN_BY_REQUEST}) ${ids ? sql`AND ${listed}` : empty}`
    : listed;
  return updateAlerts(scope, sql`${chosen} AND NOT n.read`, sql`read = true`);
}

export function markDelivered(scope: Scope, userId: string, ids: string[]): Promise<void> {
  return updateAlerts(scope, sql`${among(ids, userId)} AND NOT n.delivered`, sql`delivered = true`);
}

/** A batch a statement, so that no lock is held for long. */
export async function removeOldAlerts(scope: Scope): Promise<void> {
  const oldest = sql`n.id = ANY (ARRAY(
    SELECT id FROM notifications
    WHERE created_at < ${scope.now}::timestamptz - make_interval(hours => ${LIMITS.alertDays * 24})
    ORDER BY created_at LIMIT ${raw(String(REMOVAL_BATCH))}))`;
  if ((await removeAlerts(scope, oldest)) === REMOVAL_BATCH) await removeOldAlerts(scope);
}
