/**
 * What the sender stores before and after each try. A server takes a mail on a lease, and not under
 * a lock, so that it holds no database connection while the relay answers. Leases and waits go by
 * the database's clock, as jobs do, since it is the one that all servers share.
 */
import sql from 'sql-template-tag';

import type { Failure } from '../platform/mail';
import type { Scope } from '../platform/services';
import type { Letter } from './letter';
import { PRIORITIES } from './outbox';

export const LEASE_SECONDS = 30;
const GIVE_UP_HOURS = 72;
const FIRST_RETRY_SECONDS = 30;
/** The wait doubles this often, to 32 minutes. */
const DOUBLINGS = 6;

const LEASE_END = sql`now() + make_interval(secs => ${LEASE_SECONDS})`;

export interface WaitingAlerts {
  userId: string;
  alertIds: string[];
}

export type LeasedMail = { id: string; isTooOld: boolean; hasNoMailbox: boolean } & (
  { letter: Letter } | ({ letter: null } & WaitingAlerts)
);

/**
 * `held` are this server's own, whose leases may have run out while the database was away.
 * A code is tried even where the mailbox was missing: it is how the owner shows that it is back.
 */
export function leaseMail(
  { db, now }: Scope,
  count: number,
  held: string[],
): Promise<LeasedMail[]> {
  return db.rows(sql`
    UPDATE outbox SET in_flight = true, due_at = ${LEASE_END}, tried_at = ${now}
    WHERE id = ANY (ARRAY(
      SELECT id FROM outbox WHERE due_at <= now() AND id <> ALL (${held})
      ORDER BY priority, due_at LIMIT ${count} FOR UPDATE SKIP LOCKED))
    RETURNING id, letter, user_id AS "userId", alert_ids AS "alertIds",
      queued_at + make_interval(hours => ${GIVE_UP_HOURS}) < now() AS "isTooOld",
      priority <> ${PRIORITIES.code}
        AND (SELECT mailbox_missing FROM profiles WHERE email = letter ->> 'to') IS TRUE AS "hasNoMailbox"`);
}

/** A row that is locked is being settled or deleted. */
export function renewLeases({ db }: Scope, ids: string[]): Promise<void> {
  return db.run(sql`
    UPDATE outbox SET due_at = ${LEASE_END}
    WHERE id = ANY (ARRAY(
      SELECT id FROM outbox WHERE id = ANY (${ids}) AND in_flight FOR UPDATE SKIP LOCKED))`);
}

/** It was sent or given up. Only the time stays: no address, words or code. */
export function settle({ db }: Scope, id: string): Promise<void> {
  return db.run(sql`
    UPDATE outbox SET due_at = NULL, in_flight = false, user_id = NULL, letter = NULL, alert_ids = NULL
    WHERE id = ${id}`);
}

/** A mail that never reached the relay was not refused, so it waits only for a connection. */
export function putBack({ db }: Scope, id: string, { kind, reason }: Failure): Promise<void> {
  const refused = kind === 'no_connection' ? 0 : 1;
  return db.run(sql`
    UPDATE outbox SET in_flight = false, last_error = ${reason}, refusals = refusals + ${refused},
      due_at = CASE WHEN ${refused} = 0 THEN queued_at
        ELSE now() + make_interval(secs => ${FIRST_RETRY_SECONDS} * 2 ^ least(refusals, ${DOUBLINGS})) END
    WHERE id = ${id} AND in_flight`);
}

export function markMailboxMissing({ db }: Scope, email: string): Promise<void> {
  return db.run(sql`UPDATE profiles SET mailbox_missing = true WHERE email = ${email}`);
}
