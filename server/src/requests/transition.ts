/** Enforces the transition table under a row lock, so that changes to one request take turns. */
import {
  type Actor,
  isAllowed,
  type RequestAction,
  type RequestStatus,
  TRANSITIONS,
} from '@racord/domain/transitions';
import sql, { type Sql } from 'sql-template-tag';

import { Refusal } from '../platform/errors';
import type { Caller } from '../platform/routes';
import type { Scope } from '../platform/services';
import { maySee } from './installer-view';
import { requestStatus } from './summary';

export interface LockedRequest {
  id: string;
  clientId: string | null;
  assignedInstallerId: string | null;
  status: RequestStatus;
}

export function lockRequests({ db, now }: Scope, condition: Sql): Promise<LockedRequest[]> {
  return db.rows(sql`
    SELECT r.id, r.client_id AS "clientId", r.assigned_installer_id AS "assignedInstallerId",
      ${requestStatus(now)} AS status
    FROM requests r WHERE ${condition} ORDER BY r.seq FOR NO KEY UPDATE`);
}

export async function takeAction(
  { db }: Scope,
  request: LockedRequest,
  actor: Actor,
  action: RequestAction,
): Promise<void> {
  if (!isAllowed(action, actor, request.status)) {
    throw new Refusal('request_status', {
      message: `Cannot ${action}: the request is ${request.status}.`,
    });
  }
  const { to } = TRANSITIONS[action];
  if (to !== request.status)
    await db.run(sql`UPDATE requests SET status = ${to} WHERE id = ${request.id}`);
}

/** Locks a request that the caller may see, and moves it as the table says. */
export async function transition(
  scope: Scope,
  caller: Caller,
  id: string,
  action: RequestAction,
): Promise<LockedRequest> {
  const seen =
    caller.role === 'client'
      ? sql`SELECT FROM requests r WHERE r.id = ${id} AND r.client_id = ${caller.id}`
      : sql`SELECT FROM requests r, installers i WHERE r.id = ${id} AND i.id = ${caller.id} AND ${maySee(scope.now)}`;
  const [request] = await lockRequests(scope, sql`r.id = ${id} AND EXISTS (${seen})`);
  if (!request) throw new Refusal('not_found');
  await takeAction(scope, request, caller.role, action);
  return request;
}
