/** An installer's card, as every list shows it. */
import { measureFrom, type Point } from '@racord/domain/geo';
import type { InstallerCard } from '@racord/domain/schemas/installers';
import { wallClock } from '@racord/domain/time';
import sql, { type Sql } from 'sql-template-tag';

import type { Config } from '../config';
import { isActive } from './conditions';
import { avatarUrl } from '../photos/urls';

export type CardRow = Omit<InstallerCard, 'photoUrl' | 'distanceKm' | 'coversOrigin'> & {
  photoId: string | null;
};

/** Selects a `CardRow` from `installers i` joined to `profiles p`. */
export function cardColumns(now: Date): Sql {
  const { weekday, minute } = wallClock(now);
  return sql`
    i.id, p.display_name AS "displayName", p.phone, p.photo_id AS "photoId", i.categories,
    i.rating_avg AS "ratingAvg", i.rating_count AS "ratingCount", i.lat, i.lng,
    i.county_code AS "countyCode", i.city, i.radius_km AS "radiusKm",
    ${isActive(now)} AND EXISTS (
      SELECT FROM schedule_slots
      WHERE installer_id = i.id AND weekday = ${weekday} AND start_min <= ${minute} AND ${minute} < end_min
    ) AS "availableNow",
    CASE WHEN NOT ${isActive(now)} THEN i.inactive_until END AS "inactiveUntil"`;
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
    availableNow: row.availableNow,
    inactiveUntil: row.inactiveUntil,
  };
}
