import type { Credentials } from '@racord/domain/schemas/accounts';
import sql from 'sql-template-tag';

import { withPassword } from './check-password';
import { redeemCode, requestCode, voidCodes } from './codes';
import type { Scope } from '../platform/services';
import { readProfile, refuseTakenEmail } from '../profiles/queries';

export function confirmEmail(outer: Scope, userId: string, code: string): Promise<void> {
  return redeemCode(outer, { userId, purpose: 'confirm', code }, ({ db }) =>
    db.run(sql`UPDATE profiles SET email_confirmed = true WHERE id = ${userId}`),
  );
}

/** Codes and unsubscribe links that went to the old address stop working. */
export async function changeEmail(
  outer: Scope,
  userId: string,
  { email, password }: Credentials,
  networkAddress: string,
): Promise<void> {
  const current = await readProfile(outer, userId);
  await withPassword(outer, { email: current.email, password }, networkAddress, async (scope) => {
    await scope.db
      .run(
        sql`
        UPDATE profiles SET email = ${email}, email_confirmed = false, unsubscribe_token = DEFAULT
        WHERE id = ${userId}`,
      )
      .catch(refuseTakenEmail);
    await voidCodes(scope, userId);
    await requestCode(scope, userId, 'confirm');
  });
}
