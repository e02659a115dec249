/** Where a person stands with a request, as the database has it. */
import { approximateArea, type Point, shownDistanceKm } from '@racord/domain/geo';
import type { AreaRequest } from '@racord/domain/schemas/requests';
import sql, { type Sql } from 'sql-template-tag';

import { isListed } from '../installers/conditions';
import { fits, isOpen, STORED_REQUEST } from './rule';

export const requestStatus = (now: Date): Sql =>
  sql`request_status(r.status, r.window_end, ${now})`;

/** A column of `candidates` for `installers i` and `requests r`. */
export const candidateIs = (column: Sql): Sql =>
  sql`(SELECT ${column} FROM candidates WHERE request_id = r.id AND installer_id = i.id) IS TRUE`;

/** The `Standing` of one person with `requests r`. `installers i` is their row, or all nulls. */
export function standingOf(now: Date, userId: Sql | string): Sql {
  return sql`json_build_object(
    'party', CASE
      WHEN r.client_id = ${userId} THEN 'owner'
      WHEN r.assigned_installer_id = i.id THEN 'assignee'
      WHEN (SELECT true FROM applications WHERE request_id = r.id AND installer_id = i.id) THEN 'applicant'
      WHEN ${candidateIs(sql`alerted`)} OR ${isOpen(now)} AND ${fits(STORED_REQUEST)} THEN 'candidate'
    END,
    'status', ${requestStatus(now)},
    'hasAssignee', r.assigned_installer_id IS NOT NULL,
    'backedOut', r.backed_out,
    'reviewed', r.status = 'completed'
      AND (r.review_removed OR (SELECT true FROM reviews WHERE request_id = r.id) IS TRUE),
    'hasPendingApplication', r.status = 'open' AND (
      SELECT true FROM applications
      WHERE request_id = r.id AND status = 'pending' AND (installer_id = i.id) IS NOT FALSE LIMIT 1
    ) IS TRUE,
    'fits', (${fits(STORED_REQUEST)}) IS TRUE,
    'isListed', ${isListed(now)} IS TRUE,
    'declined', ${candidateIs(sql`declined`)})`;
}

export interface PinAndBase {
  pin: Point | null;
  base: Point | null;
}

/** Selects `PinAndBase` from `requests r` and `installers i`. */
export const PIN_AND_BASE = sql`
  CASE WHEN r.lat IS NOT NULL THEN json_build_object('lat', r.lat, 'lng', r.lng) END AS pin,
  CASE WHEN i.lat IS NOT NULL THEN json_build_object('lat', i.lat, 'lng', i.lng) END AS base`;

/** The distance is to the area's centre, so that distances cannot give the pin away. */
export function seenFromBase({ pin, base }: PinAndBase): Pick<AreaRequest, 'area' | 'distanceKm'> {
  const area = pin && approximateArea(pin);
  return { area, distanceKm: area && base && shownDistanceKm(base, area) };
}
