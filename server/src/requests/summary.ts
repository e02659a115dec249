/** The part of `requests r` that everyone who may see it gets. */
import type { RequestSummary } from '@racord/domain/schemas/requests';
import sql, { type Sql } from 'sql-template-tag';

import type { Config } from '../config';
import { photoUrls } from '../photos/urls';
import type { Sequenced } from '../platform/paging';

export type SummaryRow = Omit<RequestSummary, 'photos'> & Sequenced & { photoIds: string[] };

export const requestStatus = (now: Date): Sql =>
  sql`request_status(r.status, r.window_end, ${now})`;

export function summaryColumns(now: Date): Sql {
  return sql`
    r.id, r.seq, r.category, r.title, r.description, r.county_code AS "countyCode", r.city,
    r.window_start AS "windowStart", r.window_end AS "windowEnd", ${requestStatus(now)} AS status,
    r.created_at AS "createdAt",
    ARRAY(SELECT photo_id FROM request_photos WHERE request_id = r.id ORDER BY sort_order) AS "photoIds"`;
}

export function photosOf(config: Config, { photoIds }: SummaryRow): RequestSummary['photos'] {
  return photoIds.map((id, order) => ({ ...photoUrls(config, id), order }));
}
