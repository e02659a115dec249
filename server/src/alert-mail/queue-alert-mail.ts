import sql from 'sql-template-tag';

import { lockedInOrder } from '../alerts/changes';
import { PRIORITIES } from '../mail/outbox';
import type { AlertBatch } from '../platform/jobs';
import type { Scope } from '../platform/services';
import { WANTS_ALERT_MAIL } from './write-alert-mail';

/**
 * Hands a batch of alerts to the outbox, if no phone has shown them. Without a batch, all that are
 * overdue: that run, each minute, stands in for jobs that died with their server.
 *
 * A person's younger alerts go along, since their phone is evidently not listening. If a mail of
 * theirs is waiting, the alerts join it and earn it one try, unless it is so old that they would soon
 * be given up with it. It is all one statement, so each alert ends up in exactly one mail.
 */
export function queueAlertMail({ db, now, config }: Scope, batch?: AlertBatch): Promise<void> {
  const due = batch
    ? sql`user_id = ANY (${batch.userIds}) AND created_at = ${batch.createdAt}`
    : sql`created_at <= ${new Date(now.getTime() - config.ALERT_MAIL_DELAY_SECONDS * 1000)}`;
  const unshown = sql`n.awaits_mail AND n.user_id = ANY (ARRAY(
    SELECT user_id FROM notifications WHERE awaits_mail AND ${due}))`;
  return db.run(sql`
    WITH handed AS (
      UPDATE notifications SET mail_settled = true WHERE ${lockedInOrder(unshown)}
      RETURNING id, user_id, (SELECT urgent FROM requests WHERE id = request_id)
    ), mails AS (
      SELECT p.id AS user_id, array_agg(handed.id) AS alert_ids,
        CASE WHEN p.role = 'client' OR bool_or(handed.urgent)
          THEN ${PRIORITIES.urgent}::smallint ELSE ${PRIORITIES.normal} END AS priority
      FROM handed JOIN profiles p ON p.id = handed.user_id
      WHERE ${WANTS_ALERT_MAIL}
      GROUP BY p.id
    ), joined AS (
      UPDATE outbox
      SET alert_ids = outbox.alert_ids || mails.alert_ids, due_at = least(outbox.due_at, now()),
        priority = least(outbox.priority, mails.priority)
      FROM mails
      WHERE NOT outbox.in_flight AND outbox.due_at IS NOT NULL AND outbox.id = (
        SELECT id FROM outbox
        WHERE user_id = mails.user_id AND letter IS NULL AND NOT in_flight
          AND queued_at > now() - interval '24 hours'
        LIMIT 1)
      RETURNING outbox.user_id
    )
    INSERT INTO outbox (user_id, alert_ids, priority)
    SELECT * FROM mails WHERE user_id NOT IN (TABLE joined)`);
}
