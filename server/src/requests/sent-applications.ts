/** An installer's applications, each with its request. */
import type { ApplicationGroup } from '@racord/domain/schemas/applications';
import type { Page, PageQuery } from '@racord/domain/schemas/envelopes';
import type { SentApplication, SentApplicationsQuery } from '@racord/domain/schemas/requests';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';

import { isOpen } from '../fit/rule';
import { bySequence, newestFirst, readCursor, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';
import { applicationRows } from './applications';
import { installerRequests } from './installer-view';

/** The cursor names the last application, and the page goes on from where that one now stands. */
function soonestFirst(installerId: string, { cursor, limit }: PageQuery): Sql {
  const last = readCursor(cursor, z.int());
  return sql`
    AND ((r.window_start, a.seq) > (
      SELECT window_start, applications.seq FROM applications JOIN requests ON requests.id = request_id
      WHERE installer_id = ${installerId} AND applications.seq = ${last}
    )) IS NOT FALSE
    ORDER BY r.window_start, a.seq LIMIT ${limit + 1}`;
}

function pageOfGroup(now: Date, installerId: string, query: SentApplicationsQuery): Sql {
  const toDo = sql`r.assigned_installer_id = ${installerId} AND r.status = 'assigned' AND NOT r.backed_out`;
  const waiting = sql`a.status = 'pending' AND (${isOpen(now)}) IS TRUE`;
  const groups: Record<ApplicationGroup, Sql> = {
    to_do: sql`AND ${toDo} ${soonestFirst(installerId, query)}`,
    waiting: sql`AND ${waiting} ${soonestFirst(installerId, query)}`,
    closed: sql`AND (${toDo} OR ${waiting}) IS NOT TRUE ${newestFirst('a', query)}`,
  };
  return query.group ? groups[query.group] : newestFirst('a', query);
}

export async function listSentApplications(
  scope: Scope,
  installerId: string,
  query: SentApplicationsQuery,
): Promise<Page<SentApplication>> {
  const applications = await applicationRows(
    scope,
    sql`a.installer_id = ${installerId} ${pageOfGroup(scope.now, installerId, query)}`,
  );
  const requests = await installerRequests(
    scope,
    installerId,
    applications.map(({ requestId }) => requestId),
  );
  const { items, nextCursor } = toPage(applications, query.limit, bySequence, (application) =>
    requests
      .filter(({ id }) => id === application.requestId)
      .map((request) => ({ ...application, request })),
  );
  return { items: items.flat(), nextCursor };
}
