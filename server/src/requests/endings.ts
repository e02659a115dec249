/** What becomes of requests and applications when someone leaves, is suspended or blocks another. */
import sql, { type Sql } from 'sql-template-tag';

import { removeAlerts } from '../alerts/changes';
import { dropUnfitCandidates } from '../matching/candidates';
import type { Scope } from '../platform/services';
import { type LockedRequest, lockRequests, takeActionIfOpen } from './transition';

async function endApplicationOf(
  scope: Scope,
  request: LockedRequest,
  installerId: string,
  action: 'withdraw' | 'reject',
): Promise<void> {
  const pending = await scope.db.first<{ id: string }>(sql`
    SELECT id FROM applications
    WHERE request_id = ${request.id} AND installer_id = ${installerId} AND status = 'pending'`);
  if (pending) await takeActionIfOpen(scope, request, action, { applicationId: pending.id });
}

/**
 * Cancels the requests that a person owns or was given, and withdraws their pending applications.
 * Call it in a transaction that has locked their profile.
 */
export async function settleRequestsOf(
  scope: Scope,
  userId: string,
  cancelReason: 'account_deleted' | 'removed',
): Promise<void> {
  const underWay = await lockRequests(
    scope,
    sql`r.status IN ('open', 'assigned') AND r.id = ANY (ARRAY(
      SELECT id FROM requests WHERE client_id = ${userId}
      UNION ALL SELECT id FROM requests WHERE assigned_installer_id = ${userId} AND status = 'assigned'
      UNION ALL SELECT request_id FROM applications WHERE installer_id = ${userId} AND status = 'pending'))`,
  );
  for (const request of underWay) {
    await takeActionIfOpen(scope, request, 'expire');
    if (userId === request.clientId || userId === request.assigneeId)
      await takeActionIfOpen(scope, { ...request, actorId: userId }, 'cancel', { cancelReason });
    else await endApplicationOf(scope, request, userId, 'withdraw');
  }
}

/** Empties what installers read of the requests that `condition` picks. `more` adds to the SET list. */
export function blankRequests({ db }: Scope, condition: Sql, more = sql``): Promise<void> {
  return db.run(sql`
    WITH blanked AS (
      UPDATE requests SET title = '', description = '', locality = NULL ${more} WHERE ${condition} RETURNING id)
    DELETE FROM request_photos WHERE request_id = ANY (ARRAY(TABLE blanked))`);
}

/**
 * Settles and erases a person's part in requests, before their profile is deleted.
 * An open request that nobody applied to goes. The others stay, blank, in installers' histories.
 */
export async function eraseFromRequests(scope: Scope, userId: string): Promise<void> {
  const { db } = scope;
  // Completed ones too, and all in one order, so that a review cannot deadlock with the deletion.
  await db.run(sql`
    SELECT FROM requests WHERE id = ANY (ARRAY(
      SELECT id FROM requests WHERE client_id = ${userId}
      UNION ALL SELECT request_id FROM applications WHERE installer_id = ${userId} AND status IN ('pending', 'accepted')))
    ORDER BY seq FOR NO KEY UPDATE`);
  const unanswered = sql`ARRAY(
    SELECT id FROM requests r WHERE client_id = ${userId} AND status = 'open'
      AND NOT EXISTS (SELECT FROM applications WHERE request_id = r.id))`;
  await removeAlerts(scope, sql`n.request_id = ANY (${unanswered})`);
  await db.run(sql`DELETE FROM requests WHERE id = ANY (${unanswered})`);
  await settleRequestsOf(scope, userId, 'account_deleted');
  await blankRequests(
    scope,
    sql`client_id = ${userId}`,
    sql`, address = '', lat = NULL, lng = NULL, position = NULL, contact_name = NULL, contact_phone = NULL,
      idempotency_key = NULL, repost_of = NULL, left_out_installer_ids = '{}'`,
  );
  await db.run(sql`
    UPDATE requests SET left_out_installer_ids = array_remove(left_out_installer_ids, ${userId})
    WHERE left_out_installer_ids <> '{}' AND left_out_installer_ids @> ARRAY[${userId}::uuid]`);
}

/**
 * Ends the pending applications between two people, and takes back the installer's alerts about
 * the client's open requests. Nobody is told. Call it in the transaction that stored the block.
 */
export async function endDealingsBetween(
  scope: Scope,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const open = await lockRequests(
    scope,
    sql`r.client_id = ANY (${[blockerId, blockedId]}) AND r.status = 'open'`,
  );
  for (const request of open) {
    if (request.clientId === blockerId) await endApplicationOf(scope, request, blockedId, 'reject');
    else await endApplicationOf(scope, request, blockerId, 'withdraw');
    await dropUnfitCandidates(scope, request.id);
  }
}
