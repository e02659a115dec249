/** Creates alerts. A trigger signals each to the sockets when the transaction commits. */
import { ALERTS, type AlertType } from '@racord/domain/alerts';
import sql, { empty, type Sql } from 'sql-template-tag';

import { addJob } from '../platform/jobs';
import type { Scope } from '../platform/services';

/**
 * `pairs` selects a user's id and a request's id. The statement returns `user_id` for each alert
 * that it made. Unique indexes hold back a second alert of the types that come only once.
 */
export function insertAlerts(
  { now }: Scope,
  type: AlertType,
  pairs: Sql,
  applicationId?: string,
): Sql {
  const noneUnread = sql`WHERE NOT EXISTS (
    SELECT FROM notifications n
    WHERE n.request_id = pair.request_id AND n.type = ${type}
      AND (n.user_id, n.application_id, n.read) IS NOT DISTINCT FROM (pair.user_id, ${applicationId}::uuid, false))`;
  return sql`
    INSERT INTO notifications (user_id, request_id, type, created_at, application_id)
    SELECT pair.*, ${type}, ${now}, ${applicationId} FROM (${pairs}) pair (user_id, request_id)
    ${ALERTS[type].onceWhileUnread ? noneUnread : empty}
    ON CONFLICT DO NOTHING RETURNING user_id`;
}

/** After a short wait, mails those of this scope's alerts that no phone has shown. */
export async function scheduleAlertMail(scope: Scope, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  await addJob(
    scope,
    'queue_alert_mail',
    { batch: { userIds, createdAt: scope.now.toISOString() } },
    { delaySeconds: scope.config.ALERT_MAIL_DELAY_SECONDS },
  );
}

export async function sendAlerts(
  scope: Scope,
  type: AlertType,
  requestId: string,
  recipientIds: string[],
  applicationId?: string,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const pairs = sql`SELECT unnest(${recipientIds}::uuid[]), ${requestId}::uuid`;
  const { userIds } = await scope.db.one<{ userIds: string[] }>(sql`
    WITH sent AS (${insertAlerts(scope, type, pairs, applicationId)})
    SELECT ARRAY(TABLE sent) AS "userIds"`);
  await scheduleAlertMail(scope, userIds);
}
