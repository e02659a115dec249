/** Six-digit codes that prove a person reads an e-mail address. */
import { randomInt } from 'node:crypto';

import type { Language } from '@racord/domain/wording/languages';
import sql from 'sql-template-tag';

import { CODE_MINUTES, codeMail, type CodePurpose } from './code-mail';
import { hashSecret, secretMatches } from './hashing';
import { spend } from '../platform/allowances';
import { Refusal } from '../platform/errors';
import { addJob } from '../platform/jobs';
import type { Bounce, Mailer } from '../platform/mail';
import { inTransaction, type Scope } from '../platform/services';
import { lockProfile } from '../profiles/queries';

const MAX_TRIES = 5;

const queueCode = (scope: Scope, codeId: string): Promise<void> =>
  addJob(scope, 'mail_code', { codeId }, { key: `mail_code:${codeId}`, urgent: true });

/** Replaces the jobs that died with their server or backed off during an outage. */
export async function queueUnsentCodes(scope: Scope): Promise<void> {
  const unsent = await scope.db.rows<{ id: string }>(sql`
    SELECT id FROM email_codes
    WHERE unsent_since IS NOT NULL AND ${scope.now} - unsent_since BETWEEN '30 seconds' AND '1 day'`);
  for (const { id } of unsent) await queueCode(scope, id);
}

/** Voids the previous code of this purpose and queues a new one. */
export function requestCode(outer: Scope, userId: string, purpose: CodePurpose): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await lockProfile(scope, userId);
    await spend(scope, 'mailed_code', userId);
    await scope.db.run(
      sql`DELETE FROM email_codes WHERE user_id = ${userId} AND purpose = ${purpose}`,
    );
    const { id } = await scope.db.one<{ id: string }>(sql`
      INSERT INTO email_codes (user_id, purpose, unsent_since)
      VALUES (${userId}, ${purpose}, ${scope.now}) RETURNING id`);
    await queueCode(scope, id);
  });
}

export function voidCodes({ db }: Scope, userId: string): Promise<void> {
  return db.run(sql`DELETE FROM email_codes WHERE user_id = ${userId}`);
}

export async function mailCode(
  { db, now }: Scope,
  mailer: Mailer,
  codeId: string,
): Promise<Bounce | undefined> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const order = await db.first<{ email: string; language: Language; purpose: CodePurpose }>(sql`
    UPDATE email_codes c
    SET code_hash = ${await hashSecret(code)}, expires_at = ${new Date(now.getTime() + CODE_MINUTES * 60_000)}
    FROM profiles p WHERE c.id = ${codeId} AND c.unsent_since IS NOT NULL AND p.id = c.user_id
    RETURNING p.email, p.language, c.purpose`);
  if (!order) return undefined;
  const bounce = await mailer.send(codeMail({ ...order, code }));
  await db.run(sql`UPDATE email_codes SET unsent_since = NULL WHERE id = ${codeId}`);
  return bounce;
}

/** Runs `work` in the transaction that uses the code up. A try counts whatever comes of it. */
export async function redeemCode(
  outer: Scope,
  { userId, purpose, code }: { userId: string | undefined; purpose: CodePurpose; code: string },
  work: (scope: Scope, userId: string) => Promise<void>,
): Promise<void> {
  const wrongCode = new Refusal('wrong_code', { fields: { code: 'wrong_code' } });
  const live = await outer.db.first<{ id: string; hash: string }>(sql`
    UPDATE email_codes SET tries = tries + 1
    WHERE user_id = ${userId} AND purpose = ${purpose} AND expires_at > ${outer.now} AND tries < ${MAX_TRIES}
    RETURNING id, code_hash AS hash`);
  if (!(await secretMatches(live?.hash, code)) || !userId) throw wrongCode;

  await inTransaction(outer, async (scope) => {
    await lockProfile(scope, userId);
    const unused = await scope.db.first(
      sql`DELETE FROM email_codes WHERE id = ${live?.id} RETURNING id`,
    );
    if (!unused) throw wrongCode;
    await work(scope, userId);
  });
}
