/**
 * How often a thing may be done. The counts are rows, so they hold across processes. Each is kept
 * for a subject: an account's id or an address's hash, optionally with "/" and a detail.
 */
import type { ErrorCode } from '@racord/domain/errors';
import { LIMITS } from '@racord/domain/limits';
import sql, { type Sql } from 'sql-template-tag';

import { Refusal } from './errors';
import type { Scope } from './services';

const DAY = 24 * 60;

const ALLOWANCES = {
  request: { uses: 10, minutes: DAY, refusal: 'request_limit' },
  upload: { uses: 100, minutes: DAY, refusal: 'upload_limit' },
  area_change: { uses: 20, minutes: DAY, refusal: 'area_limit' },
  export: { uses: 10, minutes: 1, refusal: 'too_often' },
  report: { uses: 20, minutes: DAY, refusal: 'report_limit' },
  web_report: { uses: 20, minutes: DAY, refusal: 'report_limit' },
  report_receipt: { uses: 3, minutes: DAY, refusal: 'report_limit' },
  mailed_code: { uses: 15, minutes: DAY, refusal: 'code_limit' },
  code_to_address: { uses: LIMITS.codesPerDay, minutes: DAY, refusal: 'code_limit' },
  wrong_phone: { uses: 5, minutes: DAY, refusal: 'phone_proof_paused' },
  wrong_password: { uses: 50, minutes: 60, refusal: 'sign_in_paused' },
  wrong_password_from_address: { uses: 10, minutes: 15, refusal: 'sign_in_paused' },
  wrong_own_password: { uses: 10, minutes: 15, refusal: 'sign_in_paused' },
  /** Never refused. It remembers for a day from which network the owner reset their password. */
  reset_from_address: { uses: 1, minutes: DAY, refusal: 'too_often' },
} satisfies Record<string, { uses: number; minutes: number; refusal: ErrorCode }>;

export type Allowance = keyof typeof ALLOWANCES;

/** True while the oldest of the permitted uses is still inside the period. */
function usedUp(kind: Allowance, now: Date): Sql {
  const { uses, minutes } = ALLOWANCES[kind];
  return sql`(allowances.uses[${uses}] > ${new Date(now.getTime() - minutes * 60_000)}) IS TRUE`;
}

const ownedBy = (owner: string): Sql => sql`split_part(subject, '/', 1) = ${owner}`;

/** Counts one use if there is room for it, and says whether there was. */
export async function trySpend(
  { db, now }: Scope,
  kind: Allowance,
  subject: string,
): Promise<boolean> {
  const counted = await db.first(sql`
    INSERT INTO allowances (kind, subject, uses) VALUES (${kind}, ${subject}, ARRAY[${now}::timestamptz])
    ON CONFLICT (kind, subject)
    DO UPDATE SET uses = (excluded.uses || allowances.uses)[1:${ALLOWANCES[kind].uses}]
    WHERE NOT ${usedUp(kind, now)}
    RETURNING kind`);
  return counted !== undefined;
}

/** Counts one use, or refuses. */
export async function spend(scope: Scope, kind: Allowance, subject: string): Promise<void> {
  if (!(await trySpend(scope, kind, subject))) throw new Refusal(ALLOWANCES[kind].refusal);
}

/** Gives the latest use back. */
export function refund({ db }: Scope, kind: Allowance, subject: string): Promise<void> {
  return db.run(
    sql`UPDATE allowances SET uses = uses[2:] WHERE kind = ${kind} AND subject = ${subject}`,
  );
}

/** When there is room again, or undefined if there is room now. */
export async function usedUpUntil(
  { db, now }: Scope,
  kind: Allowance,
  subject: string,
): Promise<string | undefined> {
  const { uses, minutes } = ALLOWANCES[kind];
  const full = await db.first<{ until: string }>(sql`
    SELECT uses[${uses}] + make_interval(mins => ${minutes}) AS until
    FROM allowances WHERE kind = ${kind} AND subject = ${subject} AND ${usedUp(kind, now)}`);
  return full?.until;
}

export async function refuseIfUsedUp(
  scope: Scope,
  kind: Allowance,
  subject: string,
): Promise<void> {
  if (await usedUpUntil(scope, kind, subject)) throw new Refusal(ALLOWANCES[kind].refusal);
}

export function forgetUses({ db }: Scope, owner: string): Promise<void> {
  return db.run(sql`DELETE FROM allowances WHERE ${ownedBy(owner)}`);
}

/** Replaces all the counts of one owner with those of another. */
export async function copyUses(
  scope: Scope,
  { from, to }: { from: string; to: string },
): Promise<void> {
  await forgetUses(scope, to);
  await scope.db.run(sql`
    INSERT INTO allowances (kind, subject, uses)
    SELECT kind, replace(subject, ${from}, ${to}), uses FROM allowances WHERE ${ownedBy(from)}`);
}

export function removeOldUses({ db, now }: Scope): Promise<void> {
  return db.run(
    sql`DELETE FROM allowances WHERE (uses[1] + interval '24 hours' < ${now}) IS NOT FALSE`,
  );
}
