/** The ways in which a request stops being open, and whom each one tells. */
import sql from 'sql-template-tag';

import { rejectPending, settleApplication } from '../applications/queries';
import { notify } from '../notifications/notify';
import type { Caller } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { type LockedRequest, lockRequests, takeAction, transition } from './transition';

export function acceptApplication(
  outer: Scope,
  client: Caller,
  id: string,
  applicationId: string,
): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await transition(scope, client, id, 'accept');
    const installerId = await settleApplication(scope, id, applicationId, 'accepted');
    await scope.db.run(
      sql`UPDATE requests SET assigned_installer_id = ${installerId} WHERE id = ${id}`,
    );
    await notify(scope, 'application_accepted', id, [installerId]);
    await notify(scope, 'application_rejected', id, await rejectPending(scope, id));
  });
}

export async function completeRequest(outer: Scope, client: Caller, id: string): Promise<void> {
  await inTransaction(outer, (scope) => transition(scope, client, id, 'complete'));
}

export function cancelRequest(outer: Scope, client: Caller, id: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const { assignedInstallerId } = await transition(scope, client, id, 'cancel');
    await notify(scope, 'request_cancelled', id, [
      assignedInstallerId,
      ...(await rejectPending(scope, id)),
    ]);
  });
}

export async function cancelForDeletedAccount(
  scope: Scope,
  job: LockedRequest,
  deletedId: string,
): Promise<void> {
  await takeAction(scope, job, 'system', 'cancel');
  const otherSide = job.clientId === deletedId ? job.assignedInstallerId : job.clientId;
  await notify(scope, 'request_cancelled', job.id, [otherSide]);
}

/** Stores the expiry of a request that is stored as open and already reads as expired. */
export async function expireRequest(scope: Scope, request: LockedRequest): Promise<void> {
  await takeAction(scope, { ...request, status: 'open' }, 'system', 'expire');
  await notify(scope, 'request_expired', request.id, [request.clientId]);
  await notify(scope, 'application_rejected', request.id, await rejectPending(scope, request.id));
}

export async function expireRequests(outer: Scope): Promise<void> {
  const overdue = sql`r.status = 'open' AND r.window_end <= ${outer.now}`;
  for (const { id } of await outer.db.rows<{ id: string }>(
    sql`SELECT id FROM requests r WHERE ${overdue}`,
  )) {
    await inTransaction(outer, async (scope) => {
      const [request] = await lockRequests(scope, sql`r.id = ${id} AND ${overdue}`);
      if (request) await expireRequest(scope, request);
    });
  }
}
