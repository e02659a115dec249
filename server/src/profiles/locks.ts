import type { Profile } from '@racord/domain/schemas/accounts';
import sql, { type Sql } from 'sql-template-tag';

import type { Scope } from '../platform/services';

export type Account = { isSuspended: boolean } & Pick<
  Profile,
  | 'id'
  | 'role'
  | 'phone'
  | 'language'
  | 'email'
  | 'emailConfirmed'
  | 'pendingEmail'
  | 'mailboxMissing'
>;

const locked = (condition: Sql): Sql => sql`
  SELECT id, role, phone, language, email, email_confirmed AS "emailConfirmed",
    pending_email AS "pendingEmail", mailbox_missing AS "mailboxMissing",
    suspension_id IS NOT NULL AS "isSuspended"
  FROM profiles WHERE ${condition} AND deleted_at IS NULL FOR NO KEY UPDATE`;

/** Makes the changes to one account take turns, for the rest of the transaction. */
export function lockAccount({ db }: Scope, userId: string): Promise<Account> {
  return db.one(locked(sql`id = ${userId}`));
}

export function lockAccountWhere({ db }: Scope, condition: Sql): Promise<Account | undefined> {
  return db.first(locked(condition));
}
