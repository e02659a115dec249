/** How often one account may do a thing. The counts are rows, so they hold across processes. */
import type { ErrorCode } from '@racord/domain/errors';
import sql, { type Sql } from 'sql-template-tag';

import { Refusal } from './errors';
import type { Scope } from './services';

const DAY = 24 * 60;

const ALLOWANCES = {
  request: { uses: 10, minutes: DAY, refusal: 'request_limit' },
  upload: { uses: 100, minutes: DAY, refusal: 'upload_limit' },
  area_change: { uses: 20, minutes: DAY, refusal: 'area_limit' },
  mailed_code: { uses: 5, minutes: DAY, refusal: 'code_limit' },
  wrong_password: { uses: 50, minutes: 60, refusal: 'sign_in_paused' },
  wrong_password_from_address: { uses: 10, minutes: 15, refusal: 'sign_in_paused' },
} satisfies Record<string, { uses: number; minutes: number; refusal: ErrorCode }>;

export type Allowance = keyof typeof ALLOWANCES;

/** True while the oldest of the permitted uses is still inside the period. */
function usedUp(kind: Allowance, now: Date): Sql {
  const { uses, minutes } = ALLOWANCES[kind];
  return sql`(allowances.uses[${uses}] > ${new Date(now.getTime() - minutes * 60_000)}) IS TRUE`;
}

/** Counts one use, or refuses. A subject is an owner's key, optionally with "/" and a detail. */
export async function spend({ db, now }: Scope, kind: Allowance, subject: string): Promise<void> {
  const counted = await db.first(sql`
    INSERT INTO allowances (kind, subject, uses) VALUES (${kind}, ${subject}, ARRAY[${now}::timestamptz])
    ON CONFLICT (kind, subject)
    DO UPDATE SET uses = (excluded.uses || allowances.uses)[1:${ALLOWANCES[kind].uses}]
    WHERE NOT ${usedUp(kind, now)}
    RETURNING kind`);
  if (!counted) throw new Refusal(ALLOWANCES[kind].refusal);
}

/** Gives the latest use back. */
export function refund({ db }: Scope, kind: Allowance, subject: string): Promise<void> {
  return db.run(
    sql`UPDATE allowances SET uses = uses[2:] WHERE kind = ${kind} AND subject = ${subject}`,
  );
}

export async function refuseIfUsedUp(
  { db, now }: Scope,
  kind: Allowance,
  subject: string,
): Promise<void> {
  const full = await db.first(sql`
    SELECT FROM allowances WHERE kind = ${kind} AND subject = ${subject} AND ${usedUp(kind, now)}`);
  if (full) throw new Refusal(ALLOWANCES[kind].refusal);
}

export function forgetUses({ db }: Scope, owner: string): Promise<void> {
  return db.run(sql`DELETE FROM allowances WHERE split_part(subject, '/', 1) = ${owner}`);
}

export function removeOldUses({ db, now }: Scope): Promise<void> {
  return db.run(
    sql`DELETE FROM allowances WHERE (uses[1] + interval '24 hours' < ${now}) IS NOT FALSE`,
  );
}
