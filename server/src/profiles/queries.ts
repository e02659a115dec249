import type { DeviceInput, Profile, ProfileChanges } from '@racord/domain/schemas/accounts';
import type { Language } from '@racord/domain/wording/languages';
import sql from 'sql-template-tag';

import { readInstallerState } from '../installers/queries';
import { claimPhotos } from '../photos/queries';
import { avatarUrl } from '../photos/urls';
import { checkField, Refusal } from '../platform/errors';
import type { Caller } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { type Account, lockAccount } from './locks';

type ProfileRow = Omit<Profile, 'photoUrl' | 'suspension'> & {
  photoId: string | null;
  suspensionId: string | null;
};

export async function readProfile(scope: Scope, userId: string): Promise<Profile> {
  const { db, config } = scope;
  const { photoId, suspensionId, ...common } = await db.one<ProfileRow>(sql`
    SELECT id, role, display_name AS "displayName", phone, photo_id AS "photoId",
      created_at AS "createdAt", email, email_confirmed AS "emailConfirmed",
      pending_email AS "pendingEmail", mailbox_missing AS "mailboxMissing", language,
      email_alerts AS "emailAlerts", terms_version AS "termsVersion",
      terms_accepted_at AS "termsAcceptedAt", suspension_id AS "suspensionId"
    FROM profiles WHERE id = ${userId}`);
  const suspension = sql`
    SELECT ground, reason, created_at AS "createdAt" FROM suspensions WHERE id = ${suspensionId}`;
  return {
    ...common,
    photoUrl: avatarUrl(config, photoId),
    suspension: suspensionId ? await db.one(suspension) : null,
    ...(common.role === 'installer' && (await readInstallerState(scope, userId))),
  };
}

/** Locks the caller's own account. It may have been suspended since the call passed the guard. */
export async function lockProfile(scope: Scope, userId: string): Promise<Account> {
  const account = await lockAccount(scope, userId);
  if (account.isSuspended) throw new Refusal('account_suspended');
  return account;
}

/** A field that is left out keeps its value; null clears the phone or the photo. */
export async function changeProfile(
  scope: Scope,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  const { displayName, phone, photoId, language, emailAlerts, termsVersion } = changes;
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
      terms_version = greatest(${termsVersion}, terms_version),
      terms_accepted_at = CASE WHEN ${termsVersion} > coalesce(terms_version, 0) THEN ${scope.now} ELSE terms_accepted_at END,
      phone = CASE WHEN ${phone === undefined} THEN phone ELSE ${phone} END,
      photo_id = CASE WHEN ${photoId === undefined} THEN photo_id ELSE ${photoId} END
    WHERE id = ${userId}`);
}

export function readSubscriber(
  { db }: Scope,
  token: string,
): Promise<{ id: string; language: Language }> {
  return db.one(sql`SELECT id, language FROM profiles WHERE unsubscribe_token = ${token}`);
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
