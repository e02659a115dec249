import { readAnyPhone } from '@racord/domain/phone';
import { email as emailField, type Role } from '@racord/domain/schemas/accounts';
import type { Suspension } from '@racord/domain/schemas/trust';
import type { Language } from '@racord/domain/wording/languages';
import sql, { join, type Sql } from 'sql-template-tag';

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

const WITH_ACCENTS: Record<string, string> = {
  a: '[aăâĂÂ]',
  i: '[iîÎ]',
  s: '[sșşȘŞ]',
  t: '[tțţȚŢ]',
};

/** Every typed word is in `column`, in any order, with or without Romanian accents. */
function hasWords(column: Sql, typed: string): Sql {
  const words = typed
    .normalize('NFD')
    .replace(/[\u0302\u0306\u0326\u0327]/g, '')
    .normalize()
    .toLowerCase()
    .match(/[\p{L}\d]+/gu);
  const patterns = words?.map((word) =>
    word.replace(/[aist]/g, (letter) => WITH_ACCENTS[letter] ?? letter),
  );
  return patterns
    ? join(
        patterns.map((pattern) => sql`${column} ~* ${pattern}`),
        ' AND ',
      )
    : sql`false`;
}

export const emailIn = (typed: string): string | undefined => emailField.safeParse(typed).data;

async function conditionFor(scope: Scope, typed: string): Promise<Sql> {
  const email = emailIn(typed);
  if (email) return sql`mailbox_of(email) = mailbox_of(${email})`;
  const id = idWithin(typed);
  if (id) return sql`id = ${(await findWriting(scope, id))?.authorId ?? id}`;
  const phone = readAnyPhone(typed);
  if ('value' in phone) return sql`phone = ${phone.value}`;
  return sql`${hasWords(sql`display_name`, typed)}
    OR id IN (SELECT id FROM installers WHERE ${hasWords(sql`company_name`, typed)})`;
}

/** Newest account first. */
export async function findPeople(scope: Scope, typed: string, limit: number): Promise<Person[]> {
  const condition = await conditionFor(scope, typed);
  return scope.db.rows(selectPeople(sql`${condition} ORDER BY created_at DESC LIMIT ${limit}`), {
    replan: true,
  });
}
