/** Requests as an installer sees them: no address, pin or phone until they are accepted. */
import { approximateArea, type Point, shownDistanceKm } from '@racord/domain/geo';
import type { Page, PageQuery } from '@racord/domain/schemas/envelopes';
import type { InstallerRequest, SentApplication } from '@racord/domain/schemas/requests';
import sql, { type Sql } from 'sql-template-tag';

import { applicationRows } from '../applications/queries';
import { hasOpportunity } from '../installers/conditions';
import { Refusal } from '../platform/errors';
import { bySequence, newestFirst, type Sequenced, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';
import { photosOf, summaryColumns, type SummaryRow } from './summary';

export interface PinAndBase {
  pin: Point | null;
  base: Point | null;
}

/** Selects `PinAndBase` from `requests r` and `installers i`. */
export const PIN_AND_BASE = sql`
  CASE WHEN r.lat IS NOT NULL THEN json_build_object('lat', r.lat, 'lng', r.lng) END AS pin,
  CASE WHEN i.lat IS NOT NULL THEN json_build_object('lat', i.lat, 'lng', i.lng) END AS base`;

/** The distance is to the area's centre, so that distances cannot give the pin away. */
export function seenFromBase({
  pin,
  base,
}: PinAndBase): Pick<InstallerRequest, 'area' | 'distanceKm'> {
  const area = pin && approximateArea(pin);
  return { area, distanceKm: area && base && shownDistanceKm(base, area) };
}

/** `installers i` was alerted to `requests r`, has applied to it, or has it as an opportunity. */
export function maySee(now: Date): Sql {
  return sql`(${hasOpportunity(now)}
    OR EXISTS (SELECT FROM applications WHERE request_id = r.id AND installer_id = i.id)
    OR EXISTS (SELECT FROM notifications WHERE request_id = r.id AND user_id = i.id AND type = 'new_request_nearby'))`;
}

type Contact = Pick<InstallerRequest, 'address' | 'lat' | 'lng' | 'clientName' | 'clientPhone'>;

async function installerRequests(
  scope: Scope,
  installerId: string,
  selection: Sql,
): Promise<(InstallerRequest & Sequenced)[]> {
  const rows = await scope.db.rows<SummaryRow & PinAndBase & { contact: Contact | null }>(sql`
    SELECT ${summaryColumns(scope.now)}, ${PIN_AND_BASE}, (
      SELECT json_build_object('address', r.address, 'lat', r.lat, 'lng', r.lng,
        'clientName', client.display_name, 'clientPhone', client.phone)
      FROM profiles client
      WHERE client.id = r.client_id AND r.assigned_installer_id = i.id AND r.status <> 'cancelled'
    ) AS contact
    FROM installers i, requests r WHERE i.id = ${installerId} AND ${selection}`);
  const mine = await applicationRows(
    scope,
    sql`a.installer_id = ${installerId} AND a.request_id = ANY (${rows.map(({ id }) => id)})`,
  );
  return rows.map(({ pin, base, contact, ...row }) => ({
    ...row,
    ...contact,
    ...seenFromBase({ pin, base }),
    photos: photosOf(scope.config, row),
    myApplication: mine.find(({ requestId }) => requestId === row.id) ?? null,
  }));
}

export async function readInstallerRequest(
  scope: Scope,
  installerId: string,
  id: string,
): Promise<InstallerRequest> {
  const [request] = await installerRequests(
    scope,
    installerId,
    sql`r.id = ${id} AND ${maySee(scope.now)}`,
  );
  if (!request) throw new Refusal('not_found');
  return request;
}

export async function listOpportunities(
  scope: Scope,
  installerId: string,
  query: PageQuery,
): Promise<Page<InstallerRequest>> {
  const selection = sql`${hasOpportunity(scope.now)} ${newestFirst('r', query)}`;
  return toPage(
    await installerRequests(scope, installerId, selection),
    query.limit,
    bySequence,
    (request) => request,
  );
}

export async function listSentApplications(
  scope: Scope,
  installerId: string,
  query: PageQuery,
): Promise<Page<SentApplication>> {
  const applications = await applicationRows(
    scope,
    sql`a.installer_id = ${installerId} ${newestFirst('a', query)}`,
  );
  const requests = await installerRequests(
    scope,
    installerId,
    sql`r.id = ANY (${applications.map(({ requestId }) => requestId)})`,
  );
  const { items, nextCursor } = toPage(applications, query.limit, bySequence, (application) =>
    requests
      .filter(({ id }) => id === application.requestId)
      .map((request) => ({ ...application, request })),
  );
  return { items: items.flat(), nextCursor };
}
