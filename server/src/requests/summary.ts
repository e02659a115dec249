/** The parts of `requests r` that the client's and the installers' views share. */
import type { RequestSummary } from '@racord/domain/schemas/requests';
import type { Standing } from '@racord/domain/standing';
import { openActions } from '@racord/domain/transitions';
import sql, { type Sql } from 'sql-template-tag';

import type { Config } from '../config';
import { standingOf } from '../fit/standing';
import { photoUrls } from '../photos/urls';
import type { Sequenced } from '../platform/paging';

type Derived = Pick<RequestSummary, 'photos' | 'actions' | 'status' | 'backedOut'>;

export interface SummaryRow extends Omit<RequestSummary, keyof Derived>, Sequenced {
  photoIds: string[];
  standing: Standing;
}

/** Needs the viewer's row of `installers` as `i`. */
export function summaryColumns(now: Date, viewerId: string): Sql {
  return sql`
    r.id, r.seq, r.category, r.title, r.description, r.county_code AS "countyCode", r.city, r.locality,
    r.window_start AS "windowStart", r.window_end AS "windowEnd", r.urgent,
    r.cancel_reason AS "cancelReason", r.created_at AS "createdAt", ${standingOf(now, viewerId)} AS standing,
    ARRAY(SELECT photo_id FROM request_photos WHERE request_id = r.id ORDER BY sort_order) AS "photoIds"`;
}

/** Selects `ContactDetails`. */
export const CONTACT_COLUMNS = sql`
  r.address, r.lat, r.lng, r.contact_name AS "contactName", r.contact_phone AS "contactPhone"`;

export function derivedFrom(config: Config, { photoIds, standing }: SummaryRow): Derived {
  return {
    status: standing.status,
    backedOut: standing.backedOut,
    actions: openActions(standing),
    photos: photoIds.map((id, order) => ({ ...photoUrls(config, id), order })),
  };
}
