/** The server's own reports, which triggers raise: a shared phone or mailbox, and repeated reviews. */
import sql, { type Sql } from 'sql-template-tag';

import type { Sequenced } from '../platform/paging';
import { inTransaction, type Scope } from '../platform/services';
import { recordDecision, type Ruling } from './record-decision';
import { removeWriting } from './removals';
import { suspend } from './suspensions';

export interface Flag extends Sequenced {
  id: string;
  kind: 'phone' | 'mailbox' | 'reviews';
  /** The number, the mailbox or the reviewed installer's name. */
  shared: string;
  /** How many accounts or reviews. */
  count: number;
}

/** Selects the ids of the people in `flags f`. */
const MEMBERS = sql`
  SELECT id FROM profiles WHERE phone = f.phone
  UNION ALL SELECT id FROM profiles WHERE mailbox_of(email) = f.mailbox
  UNION ALL SELECT id FROM profiles WHERE id IN (f.reviewer_id, f.reviewed_id)`;

const REVIEWS = sql`SELECT id FROM reviews WHERE client_id = f.reviewer_id AND installer_id = f.reviewed_id`;

const COUNT = sql`cardinality(CASE WHEN f.reviewer_id IS NULL THEN ARRAY(${MEMBERS}) ELSE ARRAY(${REVIEWS}) END)`;

const idsIn = (selection: Sql, flagId: string): Sql =>
  sql`(SELECT ARRAY(${selection}) FROM flags f WHERE f.id = ${flagId})::uuid[]`;

export const flaggedPeople = (flagId: string): Sql => idsIn(MEMBERS, flagId);
export const flaggedReviews = (flagId: string): Sql => idsIn(REVIEWS, flagId);

/** `selection` is a WHERE over `flags f`. */
export function selectFlags(selection: Sql): Sql {
  return sql`
    SELECT f.id, f.seq, ${COUNT} AS count,
      CASE WHEN f.phone IS NOT NULL THEN 'phone' WHEN f.mailbox IS NOT NULL THEN 'mailbox' ELSE 'reviews' END AS kind,
      coalesce(f.phone, f.mailbox, (SELECT display_name FROM profiles WHERE id = f.reviewed_id)) AS shared
    FROM flags f WHERE ${selection}`;
}

/** A flag holds a number or an address, so it must not outlast the accounts that shared it. */
export function dropDissolvedFlags({ db }: Scope): Promise<void> {
  return db.run(sql`DELETE FROM flags f WHERE ${COUNT} < 2`);
}

const closeFlag = (id: string): Sql => sql`DELETE FROM flags WHERE id = ${id} RETURNING id`;

export function dismissFlag(outer: Scope, ruling: Ruling, id: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await scope.db.one(closeFlag(id));
    await recordDecision(scope, 'dismiss', ruling);
  });
}

/** As many as one form lists, and so as many as one decision suspends. */
export const GROUP_AT_ONCE = 200;

/** A transaction a person, so that no post waits for the whole group. */
export async function suspendGroup(
  scope: Scope,
  ruling: Ruling,
  id: string,
  chosenIds: string[],
): Promise<void> {
  const members = await scope.db.rows<{ id: string }>(
    sql`SELECT id FROM profiles WHERE id = ANY (${flaggedPeople(id)}) AND suspension_id IS NULL`,
  );
  for (const member of members)
    if (chosenIds.includes(member.id)) await suspend(scope, ruling, member.id);
  if (members.length <= GROUP_AT_ONCE) await scope.db.run(closeFlag(id));
}

export async function removeFlaggedReviews(
  scope: Scope,
  ruling: Ruling,
  id: string,
): Promise<void> {
  const reviews = await scope.db.rows<{ id: string }>(
    sql`SELECT unnest(${flaggedReviews(id)}) AS id`,
  );
  for (const review of reviews) await removeWriting(scope, ruling, review.id);
  await scope.db.run(closeFlag(id));
}
