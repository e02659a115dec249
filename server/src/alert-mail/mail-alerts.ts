/** E-mail for the alerts that no phone has shown. */
import type { Alert } from '@racord/domain/schemas/alerts';
import sql from 'sql-template-tag';

import { alertMail, type Recipient } from './message';
import { updateAlerts } from '../alerts/changes';
import { alertRows, toAlert } from '../alerts/queries';
import { addJob, type AlertBatch } from '../platform/jobs';
import type { Bounce, Mailer } from '../platform/mail';
import { inTransaction, type Scope } from '../platform/services';

/**
 * Queues one job a person for a batch of alerts. Without a batch, for all that are overdue:
 * that run, each minute, replaces jobs that died with their server or backed off during an outage.
 */
export async function queueAlertMail(scope: Scope, batch: AlertBatch | undefined): Promise<void> {
  const overdue = new Date(scope.now.getTime() - scope.config.ALERT_MAIL_DELAY_SECONDS * 1000);
  const due = batch
    ? sql`user_id = ANY (${batch.userIds}) AND created_at = ${batch.createdAt}`
    : sql`created_at <= ${overdue}`;
  const waiting = await scope.db.rows<{ userId: string }>(sql`
    SELECT DISTINCT user_id AS "userId" FROM notifications WHERE awaits_mail AND ${due}`);
  for (const { userId } of waiting) {
    await addJob(scope, 'mail_alerts', { userId }, { key: `mail_alerts:${userId}` });
  }
}

const GIVE_UP_MS = 3 * 86_400_000;

const isWorthMailing = ({ isNews, createdAt }: Alert, now: Date): boolean =>
  isNews && now.getTime() - Date.parse(createdAt) <= GIVE_UP_MS;

/** The alerts count as mailed only once the mail server has taken the message. */
export function mailWaitingAlerts(
  outer: Scope,
  mailer: Mailer,
  userId: string,
): Promise<Bounce | undefined> {
  return inTransaction(outer, async (scope) => {
    const { db, config } = scope;
    // Not a row lock, which would make the app's own calls wait for the mail server.
    await db.run(sql`SELECT pg_advisory_xact_lock(hashtext('mail'), hashtext(${userId}))`);
    const waiting = await alertRows(scope, sql`n.user_id = ${userId} AND n.awaits_mail`);
    const recipient = await db.first<Recipient>(sql`
      SELECT email, language, unsubscribe_token AS "unsubscribeToken"
      FROM profiles WHERE id = ${userId} AND email_confirmed AND email_alerts`);
    const news = waiting.map(toAlert).filter((alert) => isWorthMailing(alert, scope.now));
    const bounce =
      recipient && news.length > 0
        ? await mailer.send(alertMail(config, recipient, news))
        : undefined;
    await updateAlerts(
      scope,
      sql`n.id = ANY (${waiting.map(({ id }) => id)})`,
      sql`mail_settled = true`,
    );
    return bounce;
  });
}
