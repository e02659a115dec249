import type { Session, SignUpInput } from '@racord/domain/schemas/accounts';
import sql from 'sql-template-tag';

import { requestCode } from './codes';
import { hashSecret } from './hashing';
import { openSession } from './sessions';
import { inTransaction, type Scope } from '../platform/services';
import { readProfile, refuseTakenEmail } from '../profiles/queries';

export async function signIn(scope: Scope, userId: string): Promise<Session> {
  return { token: await openSession(scope, userId), profile: await readProfile(scope, userId) };
}

export async function signUp(outer: Scope, input: SignUpInput): Promise<Session> {
  const passwordHash = await hashSecret(input.password);
  return inTransaction(outer, async (scope) => {
    const { id } = await scope.db
      .one<{ id: string }>(
        sql`
        INSERT INTO profiles (role, display_name, phone, language, email, password_hash, created_at)
        VALUES (${input.role}, ${input.displayName}, ${input.phone}, ${input.language},
          ${input.email}, ${passwordHash}, ${scope.now})
        RETURNING id`,
      )
      .catch(refuseTakenEmail);
    await requestCode(scope, id, 'confirm');
    return signIn(scope, id);
  });
}
