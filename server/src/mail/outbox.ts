/** How anyone sends a mail: as a row, which commits or vanishes with the change that it tells of. */
import sql, { type Sql } from 'sql-template-tag';

import type { Scope } from '../platform/services';
import type { Letter } from './letter';

/** The order in which mail leaves. `code` is any code or link that someone has just asked for. */
export const PRIORITIES = { code: 0, urgent: 1, normal: 2 } as const;

interface Options {
  priority?: keyof typeof PRIORITIES;
  /** The mail is dropped if this account is deleted before it leaves. */
  userId?: string;
}

/** Gives the mail's id. Every try sends these same words, so a code is never drawn twice. */
export async function queueMail(
  { db }: Scope,
  letter: Letter,
  { priority = 'normal', userId }: Options = {},
): Promise<string> {
  const { id } = await db.one<{ id: string }>(sql`
    INSERT INTO outbox (user_id, letter, priority)
    VALUES (${userId}, ${JSON.stringify(letter)}, ${PRIORITIES[priority]}) RETURNING id`);
  return id;
}

/** Takes back those of these mails that have not left. */
export function withdrawMail({ db }: Scope, ids: string[]): Promise<void> {
  return db.run(sql`DELETE FROM outbox WHERE id = ANY (${ids})`);
}

/** True while a mail waits, and for `minutes` after it left (a day at most). */
export function isFreshMail(id: Sql, now: Date, minutes: number): Sql {
  return sql`EXISTS (
    SELECT FROM outbox WHERE outbox.id = ${id}
      AND (outbox.due_at IS NOT NULL OR outbox.tried_at > ${new Date(now.getTime() - minutes * 60_000)}))`;
}

export interface MailBacklog {
  waiting: number;
  /** How long the oldest has waited. */
  oldestSeconds: number;
  /** The relay's latest refusal of a mail that still waits, as codes only. */
  lastError: string | null;
}

export function mailBacklog({ db }: Scope): Promise<MailBacklog> {
  return db.one(sql`
    SELECT count(*) AS waiting,
      coalesce(floor(extract(epoch FROM now() - min(queued_at))), 0) AS "oldestSeconds",
      (array_agg(last_error ORDER BY tried_at DESC) FILTER (WHERE last_error IS NOT NULL))[1] AS "lastError"
    FROM outbox WHERE due_at IS NOT NULL`);
}

export function removeSettledMail({ db, now }: Scope): Promise<void> {
  return db.run(sql`
    DELETE FROM outbox WHERE due_at IS NULL AND tried_at + interval '24 hours' < ${now}`);
}
