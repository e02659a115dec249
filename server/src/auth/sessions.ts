/** Sign-ins: random bearer tokens, stored hashed, that expire when unused. */
import { randomBytes } from 'node:crypto';

import sql from 'sql-template-tag';

import { digest } from './hashing';
import type { Caller } from '../platform/routes';
import type { Scope } from '../platform/services';

const IDLE_LIMIT = sql`interval '60 days'`;

export async function openSession({ db, now }: Scope, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.run(sql`
    INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES (${digest(token)}, ${userId}, ${now})`);
  return token;
}

/** Use is recorded at most hourly, so that reads stay reads. */
export async function findCaller(
  { db, now }: Scope,
  sessionHash: string,
): Promise<Caller | undefined> {
  const found = await db.first<Omit<Caller, 'sessionHash'> & { stale: boolean }>(sql`
    SELECT p.id, p.role, s.last_used_at + interval '1 hour' < ${now} AS stale
    FROM sessions s JOIN profiles p ON p.id = s.user_id
    WHERE s.token_hash = ${sessionHash} AND s.last_used_at + ${IDLE_LIMIT} > ${now}`);
  if (found?.stale) {
    await db.run(sql`UPDATE sessions SET last_used_at = ${now} WHERE token_hash = ${sessionHash}`);
  }
  return found && { id: found.id, role: found.role, sessionHash };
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

export function endAllSessions({ db }: Scope, userId: string): Promise<void> {
  return db.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export function removeIdleSessions({ db, now }: Scope): Promise<void> {
  return db.run(sql`DELETE FROM sessions WHERE last_used_at + ${IDLE_LIMIT} <= ${now}`);
}
