/** Creates notifications. A trigger signals each to the sockets when the transaction commits. */
import type { AlertType } from '@racord/domain/schemas/notifications';
import sql, { type Sql } from 'sql-template-tag';

import { addJob } from '../platform/jobs';
import type { Scope } from '../platform/services';

/** `pairs` selects a user's id and a request's id. */
export function insertNotifications(
  { now }: Scope,
  type: AlertType,
  pairs: Sql,
  applicationId?: string,
): Sql {
  return sql`
    INSERT INTO notifications (user_id, request_id, type, created_at, application_id)
    SELECT pair.*, ${type}, ${now}, ${applicationId} FROM (${pairs}) pair (user_id, request_id)`;
}

/** After a short wait, mails those of this scope's notifications that no phone has shown. */
export function scheduleAlertMail(scope: Scope, userIds: string[]): Promise<void> {
  const delaySeconds = scope.config.ALERT_MAIL_DELAY_SECONDS;
  return addJob(
    scope,
    'queue_alert_mail',
    { batch: { userIds, createdAt: scope.now.toISOString() } },
    { delaySeconds },
  );
}

export async function notify(
  scope: Scope,
  type: AlertType,
  requestId: string,
  users: (string | null)[],
  applicationId?: string,
): Promise<void> {
  const userIds = users.filter((user) => user !== null);
  if (userIds.length === 0) return;
  await scope.db.run(
    insertNotifications(
      scope,
      type,
      sql`SELECT unnest(${userIds}::uuid[]), ${requestId}::uuid`,
      applicationId,
    ),
  );
  await scheduleAlertMail(scope, userIds);
}
