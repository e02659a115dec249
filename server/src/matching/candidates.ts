/** Who has been alerted to a request. A row here, its alert and the request's count change together. */
import sql, { type Sql } from 'sql-template-tag';

import { about, removeAlerts, updateAlerts } from '../alerts/changes';
import { insertAlerts, scheduleAlertMail } from '../alerts/send';
import { fits, STORED_REQUEST } from '../fit/rule';
import type { Scope } from '../platform/services';

/**
 * `pairs` selects an installer's id and a request's id. Those who have not been alerted, applied
 * or declined yet are alerted. Says how many that was.
 */
export async function alertCandidates(scope: Scope, pairs: Sql): Promise<number> {
  const { userIds } = await scope.db.one<{ userIds: string[] }>(sql`
    WITH added AS (
      INSERT INTO candidates AS c (installer_id, request_id, alerted)
      SELECT installer, request, true FROM (${pairs}) pair (installer, request)
      WHERE NOT EXISTS (SELECT FROM applications WHERE request_id = request AND installer_id = installer)
      ON CONFLICT (request_id, installer_id) DO UPDATE SET alerted = true WHERE NOT (c.alerted OR c.declined)
      RETURNING installer_id, request_id
    ), sent AS (
      ${insertAlerts(scope, 'new_request_nearby', sql`TABLE added`)}
    ), counted AS (
      UPDATE requests SET notified_count = notified_count + tally.count
      FROM (SELECT request_id, count(*) FROM added GROUP BY request_id) tally
      WHERE id = tally.request_id
    )
    SELECT ARRAY(TABLE sent) AS "userIds"`);
  await scheduleAlertMail(scope, userIds);
  return userIds.length;
}

/** Takes locked requests back from those whom `condition` picks. It is over `requests r` and `installers i`. */
export async function dropCandidates(
  scope: Scope,
  requestIds: string[],
  condition: Sql,
): Promise<void> {
  const alerts = await scope.db.rows<{ id: string }>(sql`
    WITH dropped AS (
      DELETE FROM candidates c USING requests r, installers i
      WHERE r.id = ANY (${requestIds}) AND c.request_id = r.id AND i.id = c.installer_id AND ${condition}
      RETURNING c.request_id, c.installer_id
    ), recounted AS (
      UPDATE requests SET notified_count = (
        SELECT count(*) FROM candidates
        WHERE request_id = requests.id AND alerted AND (request_id, installer_id) NOT IN (TABLE dropped))
      WHERE id = ANY (${requestIds})
    )
    SELECT id FROM notifications
    WHERE request_id = ANY (${requestIds}) AND ((request_id, user_id) IN (TABLE dropped)) IS TRUE`);
  await removeAlerts(scope, sql`n.id = ANY (${alerts.map(({ id }) => id)})`);
}

/** Those who no longer fit the request, and have not applied. */
export function dropUnfitCandidates(scope: Scope, requestId: string): Promise<void> {
  const unfit = sql`NOT (${fits(STORED_REQUEST)})
    AND NOT EXISTS (SELECT FROM applications WHERE request_id = r.id AND installer_id = i.id)`;
  return dropCandidates(scope, [requestId], unfit);
}

/** What is left out keeps its value. */
export function markCandidate(
  { db }: Scope,
  installerId: string,
  requestId: string,
  { opened, declined }: { opened?: boolean; declined?: boolean },
): Promise<void> {
  return db.run(sql`
    INSERT INTO candidates AS c (request_id, installer_id, opened, declined)
    VALUES (${requestId}, ${installerId}, ${opened ?? false}, ${declined ?? false})
    ON CONFLICT (request_id, installer_id) DO UPDATE
    SET opened = coalesce(${opened}, c.opened), declined = coalesce(${declined}, c.declined)`);
}

/** An installer who has seen the request needs neither a banner nor a mail to announce it. */
export async function markOpened(
  scope: Scope,
  installerId: string,
  requestId: string,
): Promise<void> {
  await markCandidate(scope, installerId, requestId, { opened: true });
  await updateAlerts(
    scope,
    sql`${about(requestId, installerId)} AND n.type = 'new_request_nearby' AND NOT n.delivered`,
    sql`delivered = true`,
  );
}

export async function haveAllDeclined({ db }: Scope, requestId: string): Promise<boolean> {
  const { all } = await db.one<{ all: boolean }>(sql`
    SELECT bool_and(declined) IS TRUE AS all FROM candidates WHERE request_id = ${requestId} AND alerted`);
  return all;
}
