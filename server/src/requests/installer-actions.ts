/** How an installer answers a request. */
import type { Application, ApplicationInput } from '@racord/domain/schemas/applications';
import sql from 'sql-template-tag';

import { markRead } from '../alerts/changes';
import { haveAllDeclined, markCandidate } from '../matching/candidates';
import { inTransaction, type Scope } from '../platform/services';
import { lockProfile } from '../profiles/queries';
import { readOwnApplication } from './applications';
import { checkAction, type LockedRequest, lockRequest, takeAction } from './transition';

/** The profile is locked first, so that the step cannot slip past the deletion of the account. */
function asInstaller<Result>(
  outer: Scope,
  installerId: string,
  requestId: string,
  work: (scope: Scope, request: LockedRequest) => Promise<Result>,
): Promise<Result> {
  return inTransaction(outer, async (scope) => {
    await lockProfile(scope, installerId);
    return work(scope, await lockRequest(scope, requestId, installerId));
  });
}

export function apply(
  outer: Scope,
  installerId: string,
  requestId: string,
  { message, priceEstimateRon }: ApplicationInput,
): Promise<Application> {
  return asInstaller(outer, installerId, requestId, async (scope, request) => {
    checkAction(request, 'apply');
    const { id } = await scope.db.one<{ id: string }>(sql`
      INSERT INTO applications (request_id, installer_id, message, price_estimate_ron, created_at)
      VALUES (${requestId}, ${installerId}, ${message}, ${priceEstimateRon}, ${scope.now}) RETURNING id`);
    await markCandidate(scope, installerId, requestId, { opened: true, declined: false });
    await takeAction(scope, request, 'apply', { applicationId: id });
    return readOwnApplication(scope, installerId, id);
  });
}

export async function reviseApplication(
  outer: Scope,
  installerId: string,
  id: string,
  { message, priceEstimateRon }: ApplicationInput,
): Promise<Application> {
  const { requestId } = await readOwnApplication(outer, installerId, id);
  return asInstaller(outer, installerId, requestId, async (scope, request) => {
    checkAction(request, 'revise');
    const content = sql`(${message}::text, ${priceEstimateRon}::integer)`;
    const changed = await scope.db.first(sql`
      UPDATE applications SET (message, price_estimate_ron) = ${content}, revision = revision + 1
      WHERE id = ${id} AND (message, price_estimate_ron) IS DISTINCT FROM ${content} RETURNING id`);
    if (changed) await takeAction(scope, request, 'revise', { applicationId: id });
    return readOwnApplication(scope, installerId, id);
  });
}

export async function withdraw(
  outer: Scope,
  installerId: string,
  id: string,
): Promise<Application> {
  const { requestId } = await readOwnApplication(outer, installerId, id);
  return asInstaller(outer, installerId, requestId, async (scope, request) => {
    await takeAction(scope, request, 'withdraw', { applicationId: id });
    return readOwnApplication(scope, installerId, id);
  });
}

/** The count of those alerted stays, so nobody is alerted in their place. */
export function decline(outer: Scope, installerId: string, requestId: string): Promise<void> {
  return asInstaller(outer, installerId, requestId, async (scope, request) => {
    await takeAction(scope, request, 'decline');
    await markCandidate(scope, installerId, requestId, { declined: true });
    await markRead(scope, installerId, { requestId });
    if (await haveAllDeclined(scope, requestId))
      await takeAction(scope, await lockRequest(scope, requestId), 'break_silence');
  });
}

export function undoDecline(outer: Scope, installerId: string, requestId: string): Promise<void> {
  return asInstaller(outer, installerId, requestId, async (scope, request) => {
    await takeAction(scope, request, 'undo_decline');
    await markCandidate(scope, installerId, requestId, { declined: false });
  });
}

export function backOut(outer: Scope, installerId: string, requestId: string): Promise<void> {
  return asInstaller(outer, installerId, requestId, async (scope, request) => {
    await takeAction(scope, request, 'back_out');
    await scope.db.run(sql`UPDATE requests SET backed_out = true WHERE id = ${requestId}`);
  });
}
