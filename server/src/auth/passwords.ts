import type { PasswordChange, ResetPasswordInput } from '@racord/domain/schemas/accounts';
import sql from 'sql-template-tag';

import type { Caller, CallScope } from '../platform/routes';
import type { Scope } from '../platform/services';
import { trustNetwork, withOwnPassword } from './check-password';
import { redeem, voidCodes } from './codes';
import { cancelPendingEmail, markProved } from './email-address';
import { hashSecret } from './hashing';
import { clearAddressLimits } from './lasting-limits';
import { checkMailedSecret, checkPhone } from './recovery';
import { voidResetLinks } from './reset-links';
import { endAllSessions } from './sessions';

function storePassword({ db }: Scope, userId: string, hash: string): Promise<void> {
  return db.run(sql`UPDATE profiles SET password_hash = ${hash} WHERE id = ${userId}`);
}

export async function resetPassword(outer: CallScope, input: ResetPasswordInput): Promise<void> {
  const proof = await checkMailedSecret(outer, input, 'reset');
  await checkPhone(outer, proof.userId, input.phone);
  const hash = await hashSecret(input.password, outer.network);
  await redeem(outer, proof, async (scope, account) => {
    await storePassword(scope, account.id, hash);
    await endAllSessions(scope, account.id);
    await markProved(scope, account);
    if (account.email) await trustNetwork(scope, account.email, outer.network);
  });
}

/** Undoes what someone who knew the old password may have begun. */
export async function changePassword(
  outer: CallScope,
  caller: Caller,
  { password, newPassword }: PasswordChange,
): Promise<void> {
  const hash = await hashSecret(newPassword, outer.network);
  await withOwnPassword(outer, caller.id, password, async (scope, account) => {
    await storePassword(scope, account.id, hash);
    await endAllSessions(scope, account.id, { except: caller.sessionHash });
    await cancelPendingEmail(scope, account);
    // An unconfirmed address may be someone else's, whose reset mail must keep working.
    if (!account.email || !account.emailConfirmed) return;
    await voidCodes(scope, account.id, 'reset');
    await voidResetLinks(scope, account.id);
    await clearAddressLimits(scope, account.email);
  });
}
