import sql, { type Sql } from 'sql-template-tag';

import { insertNotifications, scheduleAlertMail } from '../notifications/notify';
import type { Scope } from '../platform/services';

/** Alerts each (installer, request) pair that has not heard or applied yet, and says how many that was. */
export async function alertMatches(scope: Scope, pairs: Sql): Promise<number> {
  const unaware = sql`
    SELECT * FROM (${pairs}) pair (installer, request)
    WHERE NOT EXISTS (SELECT FROM applications WHERE request_id = request AND installer_id = installer)`;
  const { userIds } = await scope.db.one<{ userIds: string[] }>(sql`
    WITH alerted AS (
      ${insertNotifications(scope, 'new_request_nearby', unaware)}
      ON CONFLICT (request_id, user_id) WHERE type = 'new_request_nearby' DO NOTHING
      RETURNING user_id, request_id
    ), counted AS (
      UPDATE requests SET notified_count = notified_count + added.count
      FROM (SELECT request_id, count(*) FROM alerted GROUP BY request_id) added
      WHERE id = added.request_id
    )
    SELECT ARRAY(SELECT user_id FROM alerted) AS "userIds"`);
  if (userIds.length > 0) await scheduleAlertMail(scope, userIds);
  return userIds.length;
}
