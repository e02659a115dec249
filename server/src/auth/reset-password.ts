/** Password reset by mailed code. No answer tells whether an address has an account. */
import type { ResetPasswordInput } from '@racord/domain/schemas/accounts';
import sql from 'sql-template-tag';

import { forgetWrongPasswords } from './check-password';
import { redeemCode, requestCode } from './codes';
import { hashSecret } from './hashing';
import { endAllSessions } from './sessions';
import { Refusal } from '../platform/errors';
import type { Scope } from '../platform/services';

async function ownerOf({ db }: Scope, email: string): Promise<string | undefined> {
  return (await db.first<{ id: string }>(sql`SELECT id FROM profiles WHERE email = ${email}`))?.id;
}

export async function requestReset(scope: Scope, email: string): Promise<void> {
  const userId = await ownerOf(scope, email);
  try {
    if (userId) await requestCode(scope, userId, 'reset');
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'code_limit')) throw error;
  }
}

export async function resetPassword(
  outer: Scope,
  { email, code, password }: ResetPasswordInput,
): Promise<void> {
  const passwordHash = await hashSecret(password);
  const attempt = { userId: await ownerOf(outer, email), purpose: 'reset', code } as const;
  await redeemCode(outer, attempt, async (scope, userId) => {
    // The code reached this address, which confirms it too.
    await scope.db.run(sql`
      UPDATE profiles SET password_hash = ${passwordHash}, email_confirmed = true WHERE id = ${userId}`);
    await endAllSessions(scope, userId);
    await forgetWrongPasswords(scope, email);
  });
}
