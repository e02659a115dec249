import sql from 'sql-template-tag';

import { about, removeAlerts } from '../alerts/changes';
import { isOpen } from '../fit/rule';
import { lockMatching } from '../matching/lock';
import { alertNearest, type Matchable } from '../matching/nearest';
import { inTransaction, type Scope } from '../platform/services';

/** Gives a suspended installer's place among those alerted to each open request to the next nearest. */
export async function replaceSuspended(outer: Scope, installerId: string): Promise<void> {
  const heldPlaces = sql`
    candidates c JOIN requests r ON r.id = c.request_id JOIN installers i ON i.id = c.installer_id
    WHERE i.id = ${installerId} AND i.suspended AND c.alerted AND ${isOpen(outer.now)}`;
  for (const { id } of await outer.db.rows<{ id: string }>(sql`SELECT r.id FROM ${heldPlaces}`)) {
    await inTransaction(outer, async (scope) => {
      await lockMatching(scope, 'requests');
      await scope.db.run(sql`SELECT FROM requests WHERE id = ${id} FOR NO KEY UPDATE`);
      const request = await scope.db.first<Matchable>(sql`
        UPDATE requests SET notified_count = notified_count - 1
        WHERE id = (SELECT r.id FROM ${heldPlaces} AND r.id = ${id})
        RETURNING lat, lng, category, window_start AS "windowStart", window_end AS "windowEnd",
          client_id AS "clientId", left_out_installer_ids AS "leftOutInstallerIds"`);
      if (!request) return;
      await scope.db.run(
        sql`DELETE FROM candidates WHERE request_id = ${id} AND installer_id = ${installerId}`,
      );
      await removeAlerts(scope, about(id, installerId));
      await alertNearest(scope, id, request);
    });
  }
}
