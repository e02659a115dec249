/** Carries out the transition table under a row lock, so that changes to one request take turns. */
import type { AlertType } from '@racord/domain/alerts';
import type { ApplicationStatus, CancelReason, Standing } from '@racord/domain/standing';
import {
  type Audience,
  obstacleTo,
  type RequestAction,
  TRANSITIONS,
} from '@racord/domain/transitions';
import sql, { type Sql } from 'sql-template-tag';

import { sendAlerts } from '../alerts/send';
import { standingOf } from '../fit/standing';
import { Refusal } from '../platform/errors';
import type { Scope } from '../platform/services';

/** A locked request, and where the one who acts on it stands. */
export interface LockedRequest {
  id: string;
  clientId: string | null;
  assigneeId: string | null;
  /** Null for the system. */
  actorId: string | null;
  standing: Standing;
}

interface Step {
  /** The application that the step is about. */
  applicationId?: string;
  cancelReason?: CancelReason | null;
}

/** Locks the requests that `condition` picks from `requests r`. Without an actor, the system acts. */
export async function lockRequests(
  { db, now }: Scope,
  condition: Sql,
  actorId: string | null = null,
): Promise<LockedRequest[]> {
  const locked = await db.rows<{ id: string }>(
    sql`SELECT r.id FROM requests r WHERE ${condition} ORDER BY r.seq FOR NO KEY UPDATE`,
  );
  if (locked.length === 0) return [];
  // A statement of its own, because one that waited for a lock still reads other tables as they were.
  const rows = await db.rows<Omit<LockedRequest, 'actorId'>>(sql`
    SELECT r.id, r.client_id AS "clientId", r.assigned_installer_id AS "assigneeId",
      ${standingOf(now, sql`${actorId}`)} AS standing
    FROM requests r LEFT JOIN installers i ON i.id = ${actorId}
    WHERE r.id = ANY (${locked.map(({ id }) => id)}) ORDER BY r.seq`);
  return rows.map(({ standing, ...row }) => ({
    ...row,
    actorId,
    standing: actorId ? standing : { ...standing, party: 'system' },
  }));
}

/** A stranger learns no more than that there is no such request. */
export async function lockRequest(
  scope: Scope,
  id: string,
  actorId?: string,
): Promise<LockedRequest> {
  const [request] = await lockRequests(scope, sql`r.id = ${id}`, actorId);
  if (!request?.standing.party) throw new Refusal('not_found');
  return request;
}

/** Refuses a step that the table does not allow. Gives false for one that is already done. */
export function checkAction({ standing }: LockedRequest, action: RequestAction): boolean {
  const obstacle = obstacleTo(action, standing);
  if (obstacle === 'request_status')
    throw new Refusal(obstacle, {
      message: `Cannot ${action}: the request is ${standing.status}.`,
    });
  if (obstacle && obstacle !== 'already_done') throw new Refusal(obstacle);
  return !obstacle;
}

/** Gives the id of the application's installer. */
async function settleApplication(
  { db }: Scope,
  requestId: string,
  id: string | undefined,
  status: ApplicationStatus,
): Promise<string> {
  const settled = await db.first<{ installerId: string }>(sql`
    UPDATE applications SET status = ${status}
    WHERE id = ${id} AND request_id = ${requestId} AND status = 'pending'
    RETURNING installer_id AS "installerId"`);
  if (!settled) throw new Refusal('application_status');
  return settled.installerId;
}

/** Gives the installers whose applications are pending, and leaves those in `status` if one is given. */
async function settlePending(
  { db }: Scope,
  requestId: string,
  status?: ApplicationStatus,
): Promise<string[]> {
  const pending = sql`request_id = ${requestId} AND status = 'pending'`;
  const installers = await db.rows<{ id: string }>(
    status
      ? sql`UPDATE applications SET status = ${status} WHERE ${pending} RETURNING installer_id AS id`
      : sql`SELECT installer_id AS id FROM applications WHERE ${pending}`,
  );
  return installers.map(({ id }) => id);
}

/** Does all that the step's row says: the status, the applications and the alerts. */
export async function takeAction(
  scope: Scope,
  request: LockedRequest,
  action: RequestAction,
  { applicationId, cancelReason }: Step = {},
): Promise<void> {
  if (!checkAction(request, action)) return;
  const { id, clientId, actorId } = request;
  const { to, application, otherApplications, tells = {} } = TRANSITIONS[action];

  const applicantId =
    application && (await settleApplication(scope, id, applicationId, application));
  const assigneeId = application === 'accepted' ? applicantId : request.assigneeId;
  const concernsOthers = otherApplications ?? tells.applicants;
  const applicants = concernsOthers ? await settlePending(scope, id, otherApplications) : [];
  if (to) {
    await scope.db.run(sql`
      UPDATE requests SET status = ${to}, assigned_installer_id = ${assigneeId}, cancel_reason = ${cancelReason},
        follow_up_at = CASE WHEN ${to === 'assigned'} THEN window_end END
      WHERE id = ${id}`);
  } else if (application && application !== 'pending') {
    // That may have been the last application, and the one reason why its client was told nothing.
    await scope.db.run(
      sql`UPDATE requests SET follow_up_at = ${scope.now} WHERE id = ${id} AND follow_up_at IS NULL`,
    );
  }

  const people = { owner: [clientId], assignee: [assigneeId], applicants };
  for (const [audience, type] of Object.entries(tells) as [Audience, AlertType][]) {
    const told = people[audience].flatMap((userId) => (userId && userId !== actorId ? userId : []));
    // The owner's alert goes with the application, when its installer deletes their account.
    await sendAlerts(scope, type, id, told, audience === 'owner' ? applicationId : undefined);
  }
}

/** For the system, which acts on whatever it finds and has nobody to refuse. */
export async function takeActionIfOpen(
  scope: Scope,
  request: LockedRequest,
  action: RequestAction,
  step?: Step,
): Promise<void> {
  if (!obstacleTo(action, request.standing)) await takeAction(scope, request, action, step);
}
