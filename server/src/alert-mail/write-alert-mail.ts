import sql from 'sql-template-tag';

import { alertRows, toAlert } from '../alerts/queries';
import type { WaitingAlerts } from '../mail/attempts';
import type { Letter } from '../mail/letter';
import type { Scope } from '../platform/services';
import { alertLetter, type Details, type Recipient } from './letter';

/** Over `profiles p`. */
export const WANTS_ALERT_MAIL = sql`
  p.email_confirmed AND p.email_alerts AND NOT p.mailbox_missing AND p.suspension_id IS NULL`;

/** Written as it leaves, so it has only the alerts that are still unseen and still news. */
export async function writeAlertMail(
  scope: Scope,
  { userId, alertIds }: WaitingAlerts,
): Promise<Letter | undefined> {
  const { db, config } = scope;
  const recipient = await db.first<Recipient>(sql`
    SELECT email, language, unsubscribe_token AS "unsubscribeToken"
    FROM profiles p WHERE id = ${userId} AND ${WANTS_ALERT_MAIL}`);
  // `IS NOT TRUE` keeps the planner off the indexes of unread alerts, which can hold millions.
  const unseen = await alertRows(
    scope,
    sql`n.id = ANY (${alertIds}) AND (n.read OR n.delivered) IS NOT TRUE`,
  );
  const news = unseen.map(toAlert).filter(({ isNews }) => isNews);
  if (!recipient) return undefined;

  const details = await db.rows<Details & { id: string }>(sql`
    SELECT n.id, r.description,
      (SELECT count(*) FROM request_photos WHERE request_id = r.id) AS "photoCount",
      (SELECT json_build_object(
          'name', p.display_name, 'priceRon', a.price_estimate_ron,
          'ratingAvg', i.rating_avg, 'ratingCount', i.rating_count)
        FROM applications a JOIN installers i ON i.id = a.installer_id JOIN profiles p ON p.id = i.id
        WHERE a.id = n.application_id) AS application
    FROM notifications n JOIN requests r ON r.id = n.request_id
    WHERE n.id = ANY (${news.map(({ id }) => id)})`);
  const detailsOf = new Map(details.map((row) => [row.id, row]));
  const [first, ...others] = news
    .flatMap((alert) => {
      const found = detailsOf.get(alert.id);
      return found ? { ...alert, ...found } : [];
    })
    .sort((one, other) => Number(other.urgent) - Number(one.urgent));
  return first && alertLetter(config, recipient, [first, ...others]);
}
