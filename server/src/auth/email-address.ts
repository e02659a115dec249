/** Proving and changing an account's address. A confirmed one stays until the next is proved. */
import type { Credentials } from '@racord/domain/schemas/accounts';
import sql, { type Sql } from 'sql-template-tag';

import { queueMail } from '../mail/outbox';
import { isUniqueViolation } from '../platform/database';
import { Refusal } from '../platform/errors';
import type { CallScope } from '../platform/routes';
import type { Scope } from '../platform/services';
import type { Account } from '../profiles/locks';
import { withOwnPassword } from './check-password';
import { checkCode, drawCode, redeem, voidCodes } from './codes';
import { mailConfirmation } from './confirmation-code';
import { clearAddressLimits, clearUnconfirmedUses } from './lasting-limits';
import { addressChangeLetter } from './letters';
import { voidResetLinks } from './reset-links';

const emailTaken = (): Refusal => new Refusal('email_taken', { fields: { email: 'email_taken' } });

export function refuseTakenEmail(error: unknown): never {
  throw isUniqueViolation(error) ? emailTaken() : error;
}

export async function holderOf({ db }: Scope, email: string): Promise<string | undefined> {
  return (await db.first<{ id: string }>(sql`SELECT id FROM profiles WHERE email = ${email}`))?.id;
}

/** Every code and reset link that was mailed before stops working. `changes` is a SET list. */
async function settleAddress(scope: Scope, userId: string, changes: Sql): Promise<void> {
  await scope.db
    .run(
      sql`UPDATE profiles SET ${changes}, pending_email = NULL, mailbox_missing = false WHERE id = ${userId}`,
    )
    .catch(refuseTakenEmail);
  await voidCodes(scope, userId);
  await voidResetLinks(scope, userId);
}

export function replaceAddress(scope: Scope, userId: string, email: string | null): Promise<void> {
  return settleAddress(scope, userId, sql`email = ${email}, unsubscribe_token = DEFAULT`);
}

/** The account's owner has shown that they read its address. */
export async function markProved(
  scope: Scope,
  { id, email, emailConfirmed }: Account,
): Promise<void> {
  if (!email) return;
  await settleAddress(scope, id, sql`email_confirmed = true`);
  await clearAddressLimits(scope, email);
  if (!emailConfirmed) await clearUnconfirmedUses(scope, id, email);
}

async function tellPresentAddress(
  scope: Scope,
  { email, ...account }: Account,
  stage: 'changeAsked' | 'changed',
): Promise<void> {
  if (!email) return;
  const letter = addressChangeLetter({ ...account, email }, stage, scope.config.OPERATOR_CONTACT);
  await queueMail(scope, letter, { priority: 'urgent', userId: account.id });
}

export async function confirmEmail(outer: CallScope, userId: string, code: string): Promise<void> {
  const proof = await checkCode(outer, { userId, purpose: 'confirm', code });
  await redeem(outer, proof, async (scope, account) => {
    if (account.pendingEmail) {
      await tellPresentAddress(scope, account, 'changed');
      await replaceAddress(scope, userId, account.pendingEmail);
    }
    await markProved(scope, { ...account, email: account.pendingEmail ?? account.email });
  });
}

async function setPendingEmail(scope: Scope, userId: string, email: string | null): Promise<void> {
  await scope.db.run(sql`UPDATE profiles SET pending_email = ${email} WHERE id = ${userId}`);
  await voidCodes(scope, userId, 'confirm');
}

export async function cancelPendingEmail(scope: Scope, account: Account): Promise<void> {
  if (account.pendingEmail) await setPendingEmail(scope, account.id, null);
}

/** Asking twice changes nothing more, and asking for the present address cancels a pending one. */
export async function changeEmail(
  outer: CallScope,
  userId: string,
  { email, password }: Credentials,
): Promise<void> {
  const code = await drawCode(outer, 'confirm');
  await withOwnPassword(outer, userId, password, async (scope, account) => {
    if (email === account.pendingEmail) return;
    if (email === account.email) return cancelPendingEmail(scope, account);

    if (account.emailConfirmed) {
      if (await holderOf(scope, email)) throw emailTaken();
      await setPendingEmail(scope, userId, email);
      await tellPresentAddress(scope, account, 'changeAsked');
    } else {
      await replaceAddress(scope, userId, email);
    }
    await mailConfirmation(scope, { ...account, email }, code);
  });
}
