/** Reaching an account through its mailbox. No answer tells whether an address has an account. */
import type { MailedSecret } from '@racord/domain/schemas/accounts';
import sql from 'sql-template-tag';

import { refund, spend, trySpend } from '../platform/allowances';
import { checkField, Refusal } from '../platform/errors';
import type { CallScope } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { lockAccountWhere } from '../profiles/locks';
import { addressAndPurpose, checkCode, drawCode, mailCode, type Proof, redeem } from './codes';
import { holderOf, replaceAddress } from './email-address';
import { clearAddressLimits } from './lasting-limits';
import { checkResetLink, createResetLink } from './reset-links';

type Purpose = 'reset' | 'delete';

export async function mailRecoveryCode(
  outer: CallScope,
  email: string,
  purpose: Purpose,
): Promise<void> {
  const code = await drawCode(outer, purpose);
  await inTransaction(outer, async (scope) => {
    const account = await lockAccountWhere(scope, sql`email = ${email}`);
    if (!account || !(await trySpend(scope, 'code_to_address', addressAndPurpose(email, purpose))))
      return;
    const resetUrl = purpose === 'reset' ? await createResetLink(scope, account.id) : undefined;
    await mailCode(scope, { ...account, email }, code, resetUrl);
  });
}

export async function checkMailedSecret(
  scope: CallScope,
  secret: MailedSecret,
  purpose: Purpose,
): Promise<Proof> {
  if ('token' in secret) return checkResetLink(scope, secret.token);
  return checkCode(scope, {
    userId: await holderOf(scope, secret.email),
    purpose,
    code: secret.code,
  });
}

/**
 * An address that was never confirmed may be a typing mistake, and its reader a stranger. If the
 * account holds a home address, by posting a request or being given one, they must also know the
 * request's phone number or the account's own.
 */
export async function phonesThatProve({ db }: Scope, userId: string): Promise<(string | null)[]> {
  const rows = await db.rows<{ phone: string | null }>(sql`
    SELECT DISTINCT unnest(ARRAY[r.contact_phone, client.phone, p.phone]) AS phone
    FROM profiles p, requests r JOIN profiles client ON client.id = r.client_id
    WHERE p.id = ${userId} AND NOT p.email_confirmed
      AND (r.client_id = ${userId} OR r.assigned_installer_id = ${userId})`);
  return rows.map(({ phone }) => phone);
}

export async function checkPhone(
  scope: Scope,
  userId: string,
  phone?: string | null,
): Promise<void> {
  const phones = await phonesThatProve(scope, userId);
  if (phones.length === 0) return;
  if (!phone) throw new Refusal('phone_proof_required', { fields: { phone: 'required' } });
  await spend(scope, 'wrong_phone', userId);
  checkField('phone', phones.includes(phone) ? undefined : 'wrong_phone');
  await refund(scope, 'wrong_phone', userId);
}

/** Takes an address from the account that never confirmed it, so that its reader can sign up. */
export async function releaseAddress(outer: CallScope, secret: MailedSecret): Promise<void> {
  const proof = await checkMailedSecret(outer, secret, 'reset');
  await redeem(outer, proof, async (scope, { id, email, emailConfirmed }) => {
    if (emailConfirmed || !email) throw new Refusal('forbidden');
    await replaceAddress(scope, id, null);
    await clearAddressLimits(scope, email);
  });
}
