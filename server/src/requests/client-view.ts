/** Requests as their own client sees them. */
import type { Page } from '@racord/domain/schemas/envelopes';
import type { ClientRequest, OwnRequestsQuery } from '@racord/domain/schemas/requests';
import sql, { type Sql } from 'sql-template-tag';

import { receivedApplications } from '../applications/queries';
import { Refusal } from '../platform/errors';
import { bySequence, newestFirst, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';
import { photosOf, requestStatus, summaryColumns, type SummaryRow } from './summary';

type ClientRow = SummaryRow & Omit<ClientRequest, 'photos' | 'applications'>;

async function clientRequests(
  scope: Scope,
  clientId: string,
  selection: Sql,
): Promise<(ClientRequest & ClientRow)[]> {
  const rows = await scope.db.rows<ClientRow>(sql`
    SELECT ${summaryColumns(scope.now)}, r.address, r.lat, r.lng,
      r.assigned_installer_id AS "assignedInstallerId", r.notified_count AS "notifiedCount",
      EXISTS (SELECT FROM reviews WHERE request_id = r.id) AS reviewed,
      (SELECT count(*) FROM notifications WHERE request_id = r.id AND opened) AS "openedCount"
    FROM requests r WHERE r.client_id = ${clientId} AND ${selection}`);
  const applicationsOf = await receivedApplications(
    scope,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => ({
    ...row,
    photos: photosOf(scope.config, row),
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
  const selection = sql`${requestStatus(scope.now)} = ANY (${[query.status].flat()}) ${newestFirst('r', query)}`;
  return toPage(
    await clientRequests(scope, clientId, selection),
    query.limit,
    bySequence,
    (request) => request,
  );
}
