/** Checks a password, and pauses after too many wrong ones. */
import type { Credentials } from '@racord/domain/schemas/accounts';
import sql, { type Sql } from 'sql-template-tag';

import {
  type Allowance,
  refuseIfUsedUp,
  spend,
  trySpend,
  usedUpUntil,
} from '../platform/allowances';
import { Refusal } from '../platform/errors';
import type { CallScope } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { type Account, lockAccountWhere } from '../profiles/locks';
import { digest, secretMatches } from './hashing';

/** It runs in a transaction during which the password is known to be the account's own. */
type Work<Result> = (scope: Scope, account: Account) => Promise<Result>;

interface Attempt {
  /** Picks the profile. */
  whose: Sql;
  password: string;
  /** Where a wrong password is counted. */
  counts: [kind: Allowance, subject: string][];
  refusal: Refusal;
}

const fromNetwork = (email: string, network: string): string =>
  `${digest(email)}/${digest(network)}`;

async function check<Result>(
  outer: CallScope,
  attempt: Attempt,
  work: Work<Result>,
): Promise<Result> {
  const { whose, password, counts, refusal } = attempt;
  const onEachCount = async (scope: Scope, action: typeof spend): Promise<void> => {
    for (const [kind, subject] of counts) await action(scope, kind, subject);
  };

  await onEachCount(outer, refuseIfUsedUp);
  const stored = await outer.db.first<{ hash: string }>(sql`
    SELECT password_hash AS hash FROM profiles WHERE ${whose}`);
  if (!(await secretMatches(stored?.hash, password, outer.network))) {
    await onEachCount(outer, spend);
    throw refusal;
  }

  // Hashing takes a while: parallel guesses may have used up the tries, or a reset may have landed.
  return inTransaction(outer, async (scope) => {
    await onEachCount(scope, refuseIfUsedUp);
    const account = await lockAccountWhere(
      scope,
      sql`${whose} AND password_hash = ${stored?.hash}`,
    );
    if (!account) throw refusal;
    return work(scope, account);
  });
}

/** Wrong ones are counted by e-mail address, so that one with no account behaves like any other. */
export async function withCredentials<Result>(
  scope: CallScope,
  { email, password }: Credentials,
  work: Work<Result>,
): Promise<Result> {
  const here = fromNetwork(email, scope.network);
  const counts: Attempt['counts'] = [['wrong_password_from_address', here]];
  const wasResetHere = await usedUpUntil(scope, 'reset_from_address', here);
  if (!wasResetHere) counts.push(['wrong_password', digest(email)]);
  const refusal = new Refusal('wrong_password');
  return check(scope, { whose: sql`email = ${email}`, password, counts, refusal }, work);
}

/** For someone who is signed in. It has a count of its own, which no stranger can use up. */
export function withOwnPassword<Result>(
  scope: CallScope,
  userId: string,
  password: string,
  work: Work<Result>,
): Promise<Result> {
  const counts: Attempt['counts'] = [['wrong_own_password', userId]];
  const refusal = new Refusal('wrong_password', { fields: { password: 'wrong_password' } });
  return check(scope, { whose: sql`id = ${userId}`, password, counts, refusal }, work);
}

/** Without this, strangers could pause the account again between its reset and the sign-in. */
export async function trustNetwork(scope: Scope, email: string, network: string): Promise<void> {
  await trySpend(scope, 'reset_from_address', fromNetwork(email, network));
}
