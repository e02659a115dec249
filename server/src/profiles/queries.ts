import type { DeviceInput, Profile, ProfileChanges } from '@racord/domain/schemas/accounts';
import type { Language } from '@racord/domain/wording/languages';
import sql from 'sql-template-tag';

import { isActive } from '../installers/conditions';
import { claimPhotos } from '../photos/queries';
import { avatarUrl } from '../photos/urls';
import { isUniqueViolation } from '../platform/database';
import { checkField, Refusal } from '../platform/errors';
import type { Caller } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';

type ProfileRow = Omit<Profile, 'photoUrl'> & { photoId: string | null };

export async function readProfile({ db, now, config }: Scope, userId: string): Promise<Profile> {
  const {
    photoId,
    isPublished,
    isActive: active,
    inactiveFrom,
    inactiveUntil,
    ...common
  } = await db.one<ProfileRow>(sql`
    SELECT p.id, p.role, p.display_name AS "displayName", p.phone, p.photo_id AS "photoId",
      p.created_at AS "createdAt", p.email, p.email_confirmed AS "emailConfirmed", p.language,
      p.email_alerts AS "emailAlerts", i.id IS NOT NULL AS "isPublished", ${isActive(now)} AS "isActive",
      CASE WHEN i.inactive_until > ${now} THEN i.inactive_from END AS "inactiveFrom",
      CASE WHEN i.inactive_until > ${now} THEN i.inactive_until END AS "inactiveUntil"
    FROM profiles p LEFT JOIN installers i USING (id)
    WHERE p.id = ${userId}`);
  return {
    ...common,
    photoUrl: avatarUrl(config, photoId),
    ...(common.role === 'installer' && {
      isPublished,
      isActive: active,
      inactiveFrom,
      inactiveUntil,
    }),
  };
}

/** Makes one account's changes take turns, for the rest of the transaction. */
export function lockProfile(
  { db }: Scope,
  userId: string,
): Promise<Pick<Profile, 'phone' | 'email'>> {
  return db.one(sql`SELECT phone, email FROM profiles WHERE id = ${userId} FOR NO KEY UPDATE`);
}

/** A field that is left out keeps its value; null clears the phone or the photo. */
export async function changeProfile(
  scope: Scope,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  const { displayName, phone, photoId, language, emailAlerts } = changes;
  if (photoId) await claimPhotos(scope, userId, [photoId], 'photoId');
  if (phone === null) {
    const awaitsCall = await scope.db.first(sql`
      SELECT FROM requests r
      WHERE client_id = ${userId} AND contact_phone IS NULL
        AND request_status(status, window_end, ${scope.now}) IN ('open', 'assigned')
      LIMIT 1`);
    checkField('phone', awaitsCall ? 'phone_in_use' : undefined);
  }
  await scope.db.run(sql`
    UPDATE profiles SET
      display_name = coalesce(${displayName}, display_name),
      language = coalesce(${language}, language),
      email_alerts = coalesce(${emailAlerts}, email_alerts),
      phone = CASE WHEN ${phone === undefined} THEN phone ELSE ${phone} END,
      photo_id = CASE WHEN ${photoId === undefined} THEN photo_id ELSE ${photoId} END
    WHERE id = ${userId}`);
}

export function findSubscriber(
  { db }: Scope,
  token: string,
): Promise<{ id: string; language: Language } | undefined> {
  return db.first(sql`SELECT id, language FROM profiles WHERE unsubscribe_token = ${token}`);
}

export function refuseTakenEmail(error: unknown): never {
  throw isUniqueViolation(error)
    ? new Refusal('email_taken', { fields: { email: 'email_taken' } })
    : error;
}

/** A sign-in has one device, and a device belongs to the latest sign-in on it. */
export function registerDevice(
  outer: Scope,
  caller: Caller,
  { token, platform }: DeviceInput,
): Promise<void> {
  return inTransaction(outer, async ({ db, now }) => {
    await db.run(sql`DELETE FROM device_tokens WHERE session_hash = ${caller.sessionHash}`);
    await db.run(sql`DELETE FROM device_tokens WHERE token = ${token}`);
    await db.run(sql`
      INSERT INTO device_tokens (token, user_id, session_hash, platform, updated_at)
      VALUES (${token}, ${caller.id}, ${caller.sessionHash}, ${platform}, ${now})
      ON CONFLICT DO NOTHING`);
  });
}
