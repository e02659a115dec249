import { readAnyPhone } from '@racord/domain/phone';
import { email as emailField, type Role } from '@racord/domain/schemas/accounts';
import type { Suspension } from '@racord/domain/schemas/trust';
import type { Language } from '@racord/domain/wording/languages';
import sql, { type Sql } from 'sql-template-tag';

import { flaggedPeople, GROUP_AT_ONCE } from '../moderation/flags';
import { type Named, named } from '../moderation/reports';
import type { Sequenced } from '../platform/paging';
import type { Scope } from '../platform/services';
import { findWriting, idWithin } from '../reports/writings';

export interface Person extends Named {
  role: Role;
  email: string | null;
  emailConfirmed: boolean;
  phone: string | null;
  language: Language;
  createdAt: string;
  suspensionId: string | null;
}

export function selectPeople(selection: Sql): Sql {
  return sql`
    SELECT id, display_name AS name, role, email, email_confirmed AS "emailConfirmed", phone, language,
      created_at AS "createdAt", suspension_id AS "suspensionId"
    FROM profiles WHERE ${selection}`;
}

export interface StoredSuspension extends Suspension, Sequenced {
  id: string;
  people: Named[];
}

/** `selection` is a WHERE over `suspensions s`. */
export function selectSuspensions(selection: Sql): Sql {
  return sql`
    SELECT id, seq, ground, reason, created_at AS "createdAt",
      ARRAY(SELECT ${named(sql`p.id`)} FROM profiles p WHERE suspension_id = s.id) AS people
    FROM suspensions s WHERE ${selection}`;
}

/** Those who can still be suspended come first, and the oldest account first among them. */
export function listFlagged({ db }: Scope, flagId: string): Promise<Person[]> {
  return db.rows(
    selectPeople(sql`id = ANY (${flaggedPeople(flagId)})
      ORDER BY suspension_id IS NOT NULL, created_at LIMIT ${GROUP_AT_ONCE}`),
  );
}

/** Each typed word begins a word of `column`, in any order. */
const hasWords = (column: Sql, typed: string): Sql => sql`name_words(${column}) @@ (
  SELECT string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery FROM unnest(name_words(${typed.normalize()})))`;

export const emailIn = (typed: string): string | undefined => emailField.safeParse(typed).data;

async function selectIds(scope: Scope, typed: string): Promise<Sql> {
  const email = emailIn(typed);
  if (email) return sql`SELECT id FROM profiles WHERE mailbox_of(email) = mailbox_of(${email})`;
  const id = idWithin(typed);
  if (id) return sql`SELECT ${(await findWriting(scope, id))?.authorId ?? id}::uuid`;
  const phone = readAnyPhone(typed);
  if ('value' in phone) return sql`SELECT id FROM profiles WHERE phone = ${phone.value}`;
  return sql`
    SELECT id FROM profiles WHERE ${hasWords(sql`display_name`, typed)}
    UNION ALL SELECT id FROM installers WHERE company_name IS NOT NULL AND ${hasWords(sql`company_name`, typed)}`;
}

/** `MATERIALIZED` hides the limit from the planner, which would scan the table in the hope of early matches. */
export async function findPeople(scope: Scope, typed: string, limit: number): Promise<Person[]> {
  // A company can match by both of its names.
  const ids = sql`WITH found AS MATERIALIZED (${await selectIds(scope, typed)}) TABLE found LIMIT ${limit * 2}`;
  return scope.db.rows(
    selectPeople(sql`id = ANY (ARRAY(${ids})) ORDER BY display_name LIMIT ${limit}`),
    { replan: true },
  );
}
