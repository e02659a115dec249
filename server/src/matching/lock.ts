import sql from 'sql-template-tag';

import type { Scope } from '../platform/services';

/**
 * A request and an installer saved at the same moment would each miss the other's uncommitted row.
 * So changes to requests run side by side, and a change to an installer runs alone.
 * Take this before any row lock.
 */
export function lockMatching({ db }: Scope, changing: 'requests' | 'installers'): Promise<void> {
  return db.run(
    changing === 'requests'
      ? sql`SELECT pg_advisory_xact_lock_shared(hashtext('matching'))`
      : sql`SELECT pg_advisory_xact_lock(hashtext('matching'))`,
  );
}
