/** An installer's card, as every list shows it. */
import { measureFrom, type Point } from '@racord/domain/geo';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import sql, { type Sql } from 'sql-template-tag';

import type { Config } from '../config';
import { avatarUrl } from '../photos/urls';
import { isActive, isPublished, lastMomentOf } from './conditions';
import { availableUntil } from './hours';

export type CardRow = Omit<
  InstallerCard,
  'photoUrl' | 'distanceKm' | 'coversOrigin' | 'availableNow'
> & {
  photoId: string | null;
};

/** The columns of `installers i` that a card is made from. */
export const CARD_SOURCE = sql`i.id, i.categories, i.rating_avg, i.rating_count, i.lat, i.lng,
  i.county_code, i.city, i.radius_km, i.lapses_at, i.inactive, i.hours, i.suspended, i.deleted`;

const asIsoText = (time: Sql): Sql =>
  sql`to_char((${time}) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/**
 * Selects a `CardRow` from `installers i` joined to `profiles p`. What every card has comes as JSON
 * or text, since pg's parsing of arrays and times took a tenth of a search.
 */
export function cardColumns(now: Date): Sql {
  return sql`
    i.id, p.display_name AS "displayName", p.phone, p.photo_id AS "photoId", to_json(i.categories) AS categories,
    i.rating_avg AS "ratingAvg", i.rating_count AS "ratingCount", i.lat, i.lng,
    i.county_code AS "countyCode", i.city, i.radius_km AS "radiusKm",
    ${isPublished(now)} AS "isPublished", ${asIsoText(availableUntil(now))} AS "availableUntil",
    CASE WHEN NOT (${isActive(now)}) THEN (
      SELECT ${lastMomentOf(sql`period`)} FROM unnest(i.inactive) AS period WHERE period @> ${now}::timestamptz
    ) END AS "inactiveUntil"`;
}

/** Field by field: spreading pg's rows made V8 spend a fifth of a search on their shapes. */
export function toCard(config: Config, row: CardRow, origin: Point | undefined): InstallerCard {
  const { distanceKm, coversOrigin } = measureFrom(origin, row);
  return {
    id: row.id,
    displayName: row.displayName,
    phone: row.phone,
    photoUrl: avatarUrl(config, row.photoId),
    categories: row.categories,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    lat: row.lat,
    lng: row.lng,
    countyCode: row.countyCode,
    city: row.city,
    radiusKm: row.radiusKm,
    distanceKm,
    coversOrigin,
    isPublished: row.isPublished,
    availableNow: row.availableUntil !== null,
    availableUntil: row.availableUntil,
    inactiveUntil: row.inactiveUntil,
  };
}
