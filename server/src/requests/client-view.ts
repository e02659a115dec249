/** Requests as their own client sees them. */
import type { Page } from '@racord/domain/schemas/envelopes';
import type {
  ClientRequest,
  OwnRequestsQuery,
  RequestSummary,
} from '@racord/domain/schemas/requests';
import sql, { empty, type Sql } from 'sql-template-tag';

import { requestStatus } from '../fit/standing';
import { Refusal } from '../platform/errors';
import { bySequence, newestFirst, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';
import { lockProfile } from '../profiles/queries';
import { receivedApplications } from './applications';
import { CONTACT_COLUMNS, derivedFrom, summaryColumns, type SummaryRow } from './summary';

type ClientRow = SummaryRow &
  Omit<ClientRequest, keyof RequestSummary | 'view' | 'reviewed' | 'applications'>;

async function clientRequests(
  scope: Scope,
  clientId: string,
  selection: Sql,
): Promise<(ClientRequest & ClientRow)[]> {
  const rows = await scope.db.rows<ClientRow>(sql`
    SELECT ${summaryColumns(scope.now, clientId)}, ${CONTACT_COLUMNS},
      r.assigned_installer_id AS "assignedInstallerId", r.notified_count AS "notifiedCount",
      r.left_out_installer_ids AS "leftOutInstallerIds", progress.*
    FROM (SELECT * FROM requests r WHERE r.client_id = ${clientId} AND ${selection}) r
    LEFT JOIN installers i ON false, LATERAL (
      SELECT count(*) FILTER (WHERE opened) AS "openedCount", count(*) FILTER (WHERE declined) AS "declinedCount"
      FROM candidates WHERE request_id = r.id AND alerted
    ) progress
    ORDER BY r.seq DESC`);
  const applicationsOf = await receivedApplications(
    scope,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({
    ...row,
    ...derivedFrom(scope.config, row),
    view: 'owner',
    reviewed: row.standing.reviewed,
    applications: applicationsOf(row),
  }));
}

export async function readClientRequest(
  scope: Scope,
  clientId: string,
  id: string,
): Promise<ClientRequest & ClientRow> {
  const [request] = await clientRequests(scope, clientId, sql`r.id = ${id}`);
  if (!request) throw new Refusal('not_found');
  return request;
}

export async function listClientRequests(
  scope: Scope,
  clientId: string,
  query: OwnRequestsQuery,
): Promise<Page<ClientRequest>> {
  const { idempotencyKey: key, status, limit } = query;
  // A post that is still being stored holds this lock, and must not be reported as never made.
  if (key) await lockProfile(scope, clientId);
  const selection = sql`${requestStatus(scope.now)} = ANY (${[status].flat()})
    ${key ? sql`AND r.idempotency_key = ${key}` : empty} ${newestFirst('r', query)}`;
  return toPage(
    await clientRequests(scope, clientId, selection),
    limit,
    bySequence,
    (request) => request,
  );
}
