/** The link in a reset mail: the way in that a stranger can neither guess nor use up. */
import { LIMITS } from '@racord/domain/limits';
import sql from 'sql-template-tag';

import type { Scope } from '../platform/services';
import { type Proof, wrongCode } from './codes';
import { digest, randomToken } from './hashing';

export async function createResetLink({ db, now, config }: Scope, userId: string): Promise<string> {
  const token = randomToken();
  await db.run(sql`
    INSERT INTO reset_links (token_hash, user_id, expires_at)
    VALUES (${digest(token)}, ${userId}, ${now}::timestamptz + make_interval(hours => ${LIMITS.resetLinkHours}))`);
  return `${config.PUBLIC_URL}/reset/${token}`;
}

export async function checkResetLink({ db, now }: Scope, token: string): Promise<Proof> {
  const link = sql`reset_links WHERE token_hash = ${digest(token)} AND expires_at > ${now}`;
  const live = await db.first<{ userId: string }>(sql`SELECT user_id AS "userId" FROM ${link}`);
  if (!live) throw wrongCode();
  return { userId: live.userId, useUp: sql`DELETE FROM ${link} RETURNING user_id` };
}

export function voidResetLinks({ db }: Scope, userId: string): Promise<void> {
  return db.run(sql`DELETE FROM reset_links WHERE user_id = ${userId}`);
}

export function removeExpiredResetLinks({ db, now }: Scope): Promise<void> {
  return db.run(sql`DELETE FROM reset_links WHERE expires_at <= ${now}`);
}
