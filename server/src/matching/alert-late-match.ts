import { LIMITS } from '@racord/domain/limits';
import sql from 'sql-template-tag';

import { hasOpportunity, isFreeFor } from '../installers/conditions';
import type { Scope } from '../platform/services';
import { alertMatches } from './alert-matches';

/**
 * Alerts an installer to the open requests that they now match and that still have room.
 * The caller holds the matching lock, which keeps the counts true until it commits.
 */
export async function alertLateMatch(scope: Scope, installerId: string): Promise<void> {
  await alertMatches(
    scope,
    sql`
      SELECT i.id, r.id FROM installers i JOIN requests r ON ${hasOpportunity(scope.now)}
      WHERE i.id = ${installerId} AND r.notified_count < ${LIMITS.alertedInstallers}
        AND ${isFreeFor(scope.now, sql`r.window_start`, sql`r.window_end`)}
      ORDER BY r.seq FOR NO KEY UPDATE OF r`,
  );
}
