/** Checks a password, and pauses sign-in after too many wrong ones. */
import type { Credentials } from '@racord/domain/schemas/accounts';
import sql from 'sql-template-tag';

import { digest, secretMatches } from './hashing';
import { forgetUses, refuseIfUsedUp, spend } from '../platform/allowances';
import { Refusal } from '../platform/errors';
import { inTransaction, type Scope } from '../platform/services';

/** Runs `work` in a transaction during which the password is known to be the account's own. */
export async function withPassword<Result>(
  outer: Scope,
  { email, password }: Credentials,
  networkAddress: string,
  work: (scope: Scope, userId: string) => Promise<Result>,
): Promise<Result> {
  // Counted by e-mail address, so that one with no account behaves like any other.
  const owner = digest(email);
  const onBothCounts = async (scope: Scope, action: typeof spend): Promise<void> => {
    await action(scope, 'wrong_password_from_address', `${owner}/${digest(networkAddress)}`);
    await action(scope, 'wrong_password', owner);
  };

  await onBothCounts(outer, refuseIfUsedUp);
  const account = await outer.db.first<{ hash: string }>(sql`
    SELECT password_hash AS hash FROM profiles WHERE email = ${email}`);
  if (!(await secretMatches(account?.hash, password))) {
    await onBothCounts(outer, spend);
    throw new Refusal('wrong_password');
  }

  // Hashing takes a while: parallel guesses may have used up the tries, or a reset may have landed.
  return inTransaction(outer, async (scope) => {
    await onBothCounts(scope, refuseIfUsedUp);
    const current = await scope.db.first<{ id: string }>(sql`
      SELECT id FROM profiles WHERE email = ${email} AND password_hash = ${account?.hash}
      FOR NO KEY UPDATE`);
    if (!current) throw new Refusal('wrong_password');
    return work(scope, current.id);
  });
}

export function forgetWrongPasswords(scope: Scope, email: string): Promise<void> {
  return forgetUses(scope, digest(email));
}
