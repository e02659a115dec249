/** Gives the places of an installer who was suspended or deleted to the next nearest. */
import sql from 'sql-template-tag';

import { isOpen } from '../fit/rule';
import { addJob } from '../platform/jobs';
import { inTransaction, type Scope } from '../platform/services';
import { dropCandidates } from './candidates';
import { lockMatching } from './lock';
import { alertNearest, type Matchable } from './nearest';

const BATCH = 200;

/** Matching each request again is the slow part, so that is left to jobs. */
export async function freePlacesOf(outer: Scope, installerId: string): Promise<void> {
  const freed = await inTransaction(outer, async (scope) => {
    const held = await scope.db.rows<{ id: string }>(sql`
      SELECT r.id FROM candidates c JOIN requests r ON r.id = c.request_id JOIN installers i ON i.id = c.installer_id
      WHERE i.id = ${installerId} AND (i.suspended OR i.deleted) AND c.alerted AND ${isOpen(scope.now)}
      ORDER BY r.seq LIMIT ${BATCH} FOR NO KEY UPDATE OF r`);
    const requestIds = held.map(({ id }) => id);
    if (requestIds.length === 0) return 0;
    await dropCandidates(scope, requestIds, sql`i.id = ${installerId}`);
    await addJob(scope, 'refill_places', { requestIds });
    return requestIds.length;
  });
  if (freed === BATCH) await freePlacesOf(outer, installerId);
}

export async function refillPlaces(outer: Scope, requestIds: string[]): Promise<void> {
  for (const id of requestIds) {
    await inTransaction(outer, async (scope) => {
      await lockMatching(scope, 'requests');
      const request = await scope.db.first<Matchable>(sql`
        SELECT lat, lng, category, window_start AS "windowStart", window_end AS "windowEnd",
          client_id AS "clientId", left_out_installer_ids AS "leftOutInstallerIds"
        FROM requests r WHERE id = ${id} AND ${isOpen(scope.now)} FOR NO KEY UPDATE`);
      if (request) await alertNearest(scope, id, request);
    });
  }
}
