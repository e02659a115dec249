/** Sign-ins: random bearer tokens, stored hashed, that expire when unused. */
import sql from 'sql-template-tag';

import type { Caller } from '../platform/routes';
import type { Scope } from '../platform/services';
import { recordUse } from '../publishing/record-use';
import { digest, randomToken } from './hashing';

type SignedIn = Caller & { isSuspended: boolean };

const IDLE_LIMIT = sql`interval '60 days'`;

export async function openSession({ db, now }: Scope, userId: string): Promise<string> {
  const token = randomToken();
  await db.run(sql`
    INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES (${digest(token)}, ${userId}, ${now})`);
  return token;
}

/** Use is recorded at most hourly, so that reads stay reads. */
export async function findCaller(scope: Scope, sessionHash: string): Promise<SignedIn | undefined> {
  const { db, now } = scope;
  const found = await db.first<Omit<SignedIn, 'sessionHash'> & { stale: boolean }>(sql`
    SELECT p.id, p.role, p.suspension_id IS NOT NULL AS "isSuspended",
      s.last_used_at + interval '1 hour' < ${now} AS stale
    FROM sessions s JOIN profiles p ON p.id = s.user_id
    WHERE s.token_hash = ${sessionHash} AND s.last_used_at + ${IDLE_LIMIT} > ${now}`);
  if (found?.stale) {
    await recordUse(scope, found.id);
    await db.run(sql`UPDATE sessions SET last_used_at = ${now} WHERE token_hash = ${sessionHash}`);
  }
  return found && { id: found.id, role: found.role, isSuspended: found.isSuspended, sessionHash };
}

export async function endedSessions({ db }: Scope, sessionHashes: string[]): Promise<string[]> {
  const ended = await db.rows<{ hash: string }>(sql`
    SELECT hash FROM unnest(${sessionHashes}::text[]) hash
    WHERE NOT EXISTS (SELECT FROM sessions WHERE token_hash = hash)`);
  return ended.map(({ hash }) => hash);
}

export function endSession({ db }: Scope, sessionHash: string): Promise<void> {
  return db.run(sql`DELETE FROM sessions WHERE token_hash = ${sessionHash}`);
}

export function endAllSessions({ db }: Scope, userId: string, { except = '' } = {}): Promise<void> {
  return db.run(sql`DELETE FROM sessions WHERE user_id = ${userId} AND token_hash <> ${except}`);
}

export function removeIdleSessions({ db, now }: Scope): Promise<void> {
  return db.run(sql`DELETE FROM sessions WHERE last_used_at + ${IDLE_LIMIT} <= ${now}`);
}
