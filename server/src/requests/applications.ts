import { type Point, roundPin } from '@racord/domain/geo';
import type { Application } from '@racord/domain/schemas/applications';
import type { ReceivedApplication } from '@racord/domain/schemas/requests';
import sql, { type Sql } from 'sql-template-tag';

import { requestStatus } from '../fit/standing';
import { cardColumns, type CardRow, toCard } from '../installers/cards';
import type { Sequenced } from '../platform/paging';
import type { Scope } from '../platform/services';

/** All but the id, from `applications a` and `requests r`. Expiry rejects before any job has run. */
function applicationColumns(now: Date): Sql {
  return sql`
    a.request_id AS "requestId", a.installer_id AS "installerId", a.message, a.revision,
    a.price_estimate_ron AS "priceEstimateRon", a.created_at AS "createdAt",
    CASE WHEN a.status = 'pending' AND ${requestStatus(now)} = 'expired' THEN 'rejected' ELSE a.status END AS status`;
}

const selectApplications = (now: Date, selection: Sql): Sql => sql`
  SELECT a.id, a.seq, ${applicationColumns(now)}
  FROM applications a JOIN requests r ON r.id = a.request_id WHERE ${selection}`;

export function applicationRows(
  { db, now }: Scope,
  selection: Sql,
): Promise<(Application & Sequenced)[]> {
  return db.rows(selectApplications(now, selection));
}

export function readOwnApplication(
  { db, now }: Scope,
  installerId: string,
  id: string,
): Promise<Application> {
  return db.one(selectApplications(now, sql`a.id = ${id} AND a.installer_id = ${installerId}`));
}

/** Loads the applications to these requests at once, and hands them out by request, oldest first. */
export async function receivedApplications(
  { db, now, config }: Scope,
  requestIds: string[],
): Promise<(request: Point & { id: string }) => ReceivedApplication[]> {
  const rows = await db.rows<CardRow & Application & { applicationId: string }>(sql`
    SELECT a.id AS "applicationId", ${applicationColumns(now)}, ${cardColumns(now)}
    FROM applications a JOIN requests r ON r.id = a.request_id
      JOIN installers i ON i.id = a.installer_id JOIN profiles p ON p.id = i.id
    WHERE a.request_id = ANY (${requestIds}) ORDER BY a.seq`);
  return (request) =>
    rows
      .filter(({ requestId }) => requestId === request.id)
      .map((row) => ({
        ...row,
        id: row.applicationId,
        installer: toCard(config, row, roundPin(request)),
      }));
}
