import type { Credentials, Session, SignUpInput } from '@racord/domain/schemas/accounts';
import sql from 'sql-template-tag';

import type { CallScope } from '../platform/routes';
import { inTransaction } from '../platform/services';
import { readProfile } from '../profiles/queries';
import { recordUse } from '../publishing/record-use';
import { withCredentials } from './check-password';
import { drawCode } from './codes';
import { tryMailConfirmation } from './confirmation-code';
import { refuseTakenEmail } from './email-address';
import { hashSecret } from './hashing';
import { inheritLimits } from './lasting-limits';
import { openSession } from './sessions';

export async function signIn(outer: CallScope, credentials: Credentials): Promise<Session> {
  const { id, token } = await withCredentials(outer, credentials, async (scope, account) => ({
    id: account.id,
    token: await openSession(scope, account.id),
  }));
  await recordUse(outer, id);
  return { token, profile: await readProfile(outer, id) };
}

/** It succeeds also when no code can be mailed, or a stranger could keep an address's owner out. */
export async function signUp(outer: CallScope, input: SignUpInput): Promise<Session> {
  const { email, language } = input;
  const passwordHash = await hashSecret(input.password, outer.network);
  const code = await drawCode(outer, 'confirm');
  return inTransaction(outer, async (scope) => {
    const { id } = await scope.db
      .one<{ id: string }>(
        sql`
        INSERT INTO profiles (role, display_name, phone, language, email, password_hash, created_at,
          terms_version, terms_accepted_at)
        VALUES (${input.role}, ${input.displayName}, ${input.phone}, ${language}, ${email},
          ${passwordHash}, ${scope.now}, ${input.termsVersion}, ${scope.now})
        RETURNING id`,
      )
      .catch(refuseTakenEmail);
    await inheritLimits(scope, id, email);
    await tryMailConfirmation(scope, { id, email, language }, code);
    return { token: await openSession(scope, id), profile: await readProfile(scope, id) };
  });
}
