/** All that is stored about one person. Of other people it holds only what is public. */
import sql, { type Sql } from 'sql-template-tag';

import { photoUrls } from '../photos/urls';
import type { Scope } from '../platform/services';
import { readProfile } from '../profiles/queries';
import { exportTrustRecords } from '../reports/export';
import { allReviewsOf } from '../reviews/queries';

const ownLists = (userId: string, now: Date): Record<string, Sql> => ({
  schedule: sql`
    SELECT weekday, start_min AS "startMin", end_min AS "endMin"
    FROM schedule_slots WHERE installer_id = ${userId} ORDER BY weekday, start_min`,
  requests: sql`
    SELECT id, category, title, description, address, locality, city, county_code AS "countyCode", lat, lng,
      contact_name AS "contactName", contact_phone AS "contactPhone", urgent,
      window_start AS "windowStart", window_end AS "windowEnd",
      request_status(status, window_end, ${now}) AS status, cancel_reason AS "cancelReason",
      assigned_installer_id AS "assignedInstallerId", repost_of AS "repostOf", created_at AS "createdAt",
      ARRAY(SELECT photo_id FROM request_photos WHERE request_id = r.id ORDER BY sort_order) AS "photoIds"
    FROM requests r WHERE client_id = ${userId} ORDER BY seq`,
  applications: sql`
    SELECT id, request_id AS "requestId", message, price_estimate_ron AS "priceEstimateRon", status,
      created_at AS "createdAt"
    FROM applications WHERE installer_id = ${userId} ORDER BY seq`,
  opportunities: sql`
    SELECT request_id AS "requestId", alerted, opened, declined FROM candidates WHERE installer_id = ${userId}`,
  reviewsWritten: sql`
    SELECT request_id AS "requestId", installer_id AS "installerId", stars, comment, created_at AS "createdAt"
    FROM reviews WHERE client_id = ${userId} ORDER BY seq`,
  favourites: sql`
    SELECT p.id AS "installerId", p.display_name AS "displayName", f.created_at AS "createdAt"
    FROM favourites f JOIN profiles p ON p.id = f.installer_id WHERE f.client_id = ${userId} ORDER BY f.seq`,
  notifications: sql`
    SELECT type, request_id AS "requestId", delivered, read, created_at AS "createdAt"
    FROM notifications WHERE user_id = ${userId} ORDER BY seq`,
  signIns: sql`
    SELECT s.last_used_at AS "lastUsedAt", d.platform, d.token AS "installationId"
    FROM sessions s LEFT JOIN device_tokens d ON d.session_hash = s.token_hash WHERE s.user_id = ${userId}`,
});

export async function exportAccount(
  scope: Scope,
  userId: string,
): Promise<Record<string, unknown>> {
  const { db, now, config } = scope;
  const profile = await readProfile(scope, userId);
  const installerProfile = await db.first(sql`
    SELECT kind, company_name AS "companyName", description, categories, lat, lng, city,
      county_code AS "countyCode", radius_km AS "radiusKm", rating_avg AS "ratingAvg", rating_count AS "ratingCount",
      last_used_at AS "lastUsedAt"
    FROM installers WHERE id = ${userId}`);
  const photos = await db.rows<{ id: string; createdAt: string }>(sql`
    SELECT id, created_at AS "createdAt" FROM photos WHERE owner_id = ${userId} ORDER BY created_at`);
  const lists: Record<string, unknown[]> = {};
  for (const [name, query] of Object.entries(ownLists(userId, now)))
    lists[name] = await db.rows(query);

  return {
    exportedAt: now.toISOString(),
    profile,
    installerProfile: installerProfile ?? null,
    ...lists,
    photos: photos.map(({ id, createdAt }) => ({ ...photoUrls(config, id), createdAt })),
    reviewsReceived: await allReviewsOf(scope, userId),
    ...(await exportTrustRecords(scope, userId)),
  };
}
