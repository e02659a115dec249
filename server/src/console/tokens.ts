/** The console's mailed links and sign-ins: random tokens, stored hashed. */

import sql, { type Sql } from 'sql-template-tag';

import { digest, randomToken } from '../auth/hashing';
import type { Scope } from '../platform/services';

export const TOKEN_HOURS = { link: 1, session: 12 };
type Purpose = keyof typeof TOKEN_HOURS;

const LINKS_AT_ONCE = 5;

export async function issueToken(
  { db, now }: Scope,
  purpose: Purpose,
  email: string,
): Promise<string> {
  const token = randomToken();
  await db.run(sql`
    INSERT INTO console_tokens (token_hash, purpose, email, expires_at)
    VALUES (${digest(token)}, ${purpose}, ${email}, ${new Date(now.getTime() + TOKEN_HOURS[purpose] * 3_600_000)})`);
  return token;
}

/**
 * The limit counts only links that still work, and a new link voids none. So whenever a stranger
 * has used the limit up, the operator has that many good links in their mailbox.
 */
export async function hasRoomForLink({ db, now }: Scope, email: string): Promise<boolean> {
  await db.run(sql`SELECT pg_advisory_xact_lock(hashtext('console_tokens'))`);
  await db.run(sql`DELETE FROM console_tokens WHERE expires_at <= ${now}`);
  const links = await db.rows(
    sql`SELECT FROM console_tokens WHERE purpose = 'link' AND email = ${email}`,
  );
  return links.length < LINKS_AT_ONCE;
}

/** An address that leaves `OPERATOR_EMAILS` loses its links and sign-ins with it. */
const isValid = ({ now, config }: Scope, purpose: Purpose, token: string): Sql => sql`
  token_hash = ${digest(token)} AND purpose = ${purpose} AND expires_at > ${now} AND email = ANY (${config.OPERATOR_EMAILS})`;

type Holder = Promise<{ email: string } | undefined>;

export function findOperator(scope: Scope, token: string): Holder {
  return scope.db.first(
    sql`SELECT email FROM console_tokens WHERE ${isValid(scope, 'session', token)}`,
  );
}

export function spendToken(scope: Scope, purpose: Purpose, token: string): Holder {
  return scope.db.first(
    sql`DELETE FROM console_tokens WHERE ${isValid(scope, purpose, token)} RETURNING email`,
  );
}
