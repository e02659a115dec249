/** An account is closed in one quick step and erased in slow ones, which a job takes up after a crash. */
import sql from 'sql-template-tag';

import { removeAlerts } from '../alerts/changes';
import { leaveLimits } from '../auth/lasting-limits';
import { endAllSessions } from '../auth/sessions';
import { freePlacesOf } from '../matching/free-places';
import { lockMatching } from '../matching/lock';
import { forgetUses } from '../platform/allowances';
import { isOutage } from '../platform/errors';
import { addJob } from '../platform/jobs';
import { inTransaction, type Scope } from '../platform/services';
import { lockAccount } from '../profiles/locks';
import { eraseFromRequests } from '../requests/endings';

const ALERT_BATCH = 2000;

/** After this nobody can sign in to it, find it or alert it, and its address is free. */
function closeAccount(outer: Scope, userId: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'installers');
    await leaveLimits(scope, await lockAccount(scope, userId));
    await scope.db.run(sql`
      UPDATE profiles SET deleted_at = ${scope.now}, email = NULL, email_confirmed = false WHERE id = ${userId}`);
    await scope.db.run(sql`UPDATE installers SET deleted = true WHERE id = ${userId}`);
    await endAllSessions(scope, userId);
  });
}

async function removeAlertsOf(scope: Scope, userId: string): Promise<void> {
  const batch = sql`n.id = ANY (ARRAY(SELECT id FROM notifications WHERE user_id = ${userId} LIMIT ${ALERT_BATCH}))`;
  if ((await removeAlerts(scope, batch)) === ALERT_BATCH) await removeAlertsOf(scope, userId);
}

/**
 * The many rows go first, so that other people's requests are locked only briefly. Then their part
 * in those requests is settled, and foreign keys remove whatever else is the person's alone.
 */
async function eraseAccount(outer: Scope, userId: string): Promise<void> {
  await removeAlertsOf(outer, userId);
  await freePlacesOf(outer, userId);
  await outer.db.run(sql`DELETE FROM candidates WHERE installer_id = ${userId}`);
  await inTransaction(outer, async (scope) => {
    await scope.db.run(sql`SELECT FROM profiles WHERE id = ${userId} FOR NO KEY UPDATE`);
    await eraseFromRequests(scope, userId);
    await scope.db.run(sql`DELETE FROM profiles WHERE id = ${userId}`);
    await forgetUses(scope, userId);
    await addJob(scope, 'remove_ownerless_photos', {});
  });
}

export async function deleteAccount(scope: Scope, userId: string): Promise<void> {
  await closeAccount(scope, userId);
  // The account is gone as far as its owner can tell, so they could not try again.
  await eraseAccount(scope, userId).catch((error: unknown) => {
    if (!isOutage(error)) throw error;
  });
}

export async function eraseClosedAccounts(scope: Scope): Promise<void> {
  const closed = await scope.db.rows<{ id: string }>(
    sql`SELECT id FROM profiles WHERE deleted_at IS NOT NULL`,
  );
  for (const { id } of closed) await eraseAccount(scope, id);
}
