import { LIMITS } from '@racord/domain/limits';
import sql, { raw } from 'sql-template-tag';

import { isOpen, matches, openRequestsAround, STORED_REQUEST } from '../fit/rule';
import type { Scope } from '../platform/services';
import { alertCandidates } from './candidates';

/** A literal, so that a prepared plan can use the index of requests that have room. */
const HAS_ROOM = raw(`r.notified_count < ${LIMITS.alertedInstallers}`);

/**
 * Alerts an installer to the open requests that they now match and that still have room.
 * The caller holds the matching lock, which keeps the counts true until it commits.
 */
export async function alertLateMatch(scope: Scope, installerId: string): Promise<void> {
  const { now } = scope;
  const wanted = openRequestsAround(
    now,
    installerId,
    sql`${HAS_ROOM} AND ${matches(now, STORED_REQUEST)}`,
  );
  await alertCandidates(
    scope,
    sql`
      SELECT ${installerId}::uuid, r.id FROM requests r
      WHERE r.id = ANY (ARRAY(SELECT r.id FROM ${wanted})) AND (${isOpen(now)}) IS TRUE
      ORDER BY r.seq FOR NO KEY UPDATE`,
  );
}
