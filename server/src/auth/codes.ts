/** Six-digit codes that prove a person reads an e-mail address. */
import { randomInt } from 'node:crypto';

import { LIMITS } from '@racord/domain/limits';
import sql, { type Sql } from 'sql-template-tag';

import { isFreshMail, queueMail, withdrawMail } from '../mail/outbox';
import { Refusal } from '../platform/errors';
import type { CallScope } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { type Account, lockAccount } from '../profiles/locks';
import { digest, hashSecret, secretMatches } from './hashing';
import { codeLetter, type CodePurpose, type Recipient } from './letters';

const MAX_TRIES = 5;

export interface Code {
  purpose: CodePurpose;
  digits: string;
  hash: string;
}

/** A right code or link that has not been used yet. */
export interface Proof {
  userId: string;
  /** Deletes it, and gives a row if it was still there. */
  useUp: Sql;
}

export const wrongCode = (): Refusal =>
  new Refusal('wrong_code', { fields: { code: 'wrong_code' } });

/** What `code_to_address` is counted by. */
export const addressAndPurpose = (email: string, purpose: CodePurpose): string =>
  `${digest(email)}/${purpose}`;

/** Its minutes start when its mail leaves, however long the relay has kept that waiting. */
const liveCode = (userId: string | undefined, purpose: CodePurpose, now: Date): Sql => sql`
  user_id = ${userId} AND purpose = ${purpose} AND tries < ${MAX_TRIES}
  AND ${isFreshMail(sql`email_codes.id`, now, LIMITS.codeMinutes)}`;

/** Call it outside a transaction, since hashing waits its turn. */
export async function drawCode({ network }: CallScope, purpose: CodePurpose): Promise<Code> {
  const digits = String(randomInt(1_000_000)).padStart(6, '0');
  return { purpose, digits, hash: await hashSecret(digits, network) };
}

export async function hasLiveCode(
  { db, now }: Scope,
  userId: string,
  purpose: CodePurpose,
): Promise<boolean> {
  const live = await db.first(sql`SELECT FROM email_codes WHERE ${liveCode(userId, purpose, now)}`);
  return live !== undefined;
}

/** Without a purpose, it voids them all. */
export async function voidCodes(
  scope: Scope,
  userId: string,
  purpose?: CodePurpose,
): Promise<void> {
  const voided = await scope.db.rows<{ id: string }>(sql`
    DELETE FROM email_codes WHERE user_id = ${userId} AND purpose = coalesce(${purpose}, purpose)
    RETURNING id`);
  await withdrawMail(
    scope,
    voided.map(({ id }) => id),
  );
}

/** Replaces the previous code of this purpose. The caller has locked the profile and counted the mail. */
export async function mailCode(
  scope: Scope,
  to: Recipient,
  code: Code,
  resetUrl?: string,
): Promise<void> {
  await voidCodes(scope, to.id, code.purpose);
  const letter = codeLetter(to, code.purpose, code.digits, resetUrl);
  const mailId = await queueMail(scope, letter, { priority: 'code', userId: to.id });
  await scope.db.run(sql`
    INSERT INTO email_codes (id, user_id, purpose, code_hash)
    VALUES (${mailId}, ${to.id}, ${code.purpose}, ${code.hash})`);
}

export async function checkCode(
  { db, now, network }: CallScope,
  { userId, purpose, code }: { userId: string | undefined; purpose: CodePurpose; code: string },
): Promise<Proof> {
  // The try is counted first, so that guesses sent at once cannot pass the limit.
  const live = await db.first<{ id: string; userId: string; hash: string }>(sql`
    UPDATE email_codes SET tries = tries + 1 WHERE ${liveCode(userId, purpose, now)}
    RETURNING id, user_id AS "userId", code_hash AS hash`);
  if (!(await secretMatches(live?.hash, code, network)) || !live) throw wrongCode();
  await db.run(sql`UPDATE email_codes SET tries = tries - 1 WHERE id = ${live.id}`);
  return {
    userId: live.userId,
    useUp: sql`DELETE FROM email_codes WHERE id = ${live.id} RETURNING id`,
  };
}

/** Runs `work` in the transaction that uses the proof up. */
export function redeem(
  outer: Scope,
  { userId, useUp }: Proof,
  work: (scope: Scope, account: Account) => Promise<void>,
): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const account = await lockAccount(scope, userId);
    if (!(await scope.db.first(useUp))) throw wrongCode();
    await work(scope, account);
  });
}
