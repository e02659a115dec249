import sql from 'sql-template-tag';

import { removeAlerts } from '../alerts/changes';
import { inTransaction, type Scope } from '../platform/services';

/** A trigger recounts the installer's rating. The request cannot be reviewed again. */
export function removeReview(outer: Scope, id: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const request = await scope.db.one<{ id: string }>(sql`
      UPDATE requests SET review_removed = true
      WHERE id = (SELECT request_id FROM reviews WHERE id = ${id}) RETURNING id`);
    await scope.db.run(sql`DELETE FROM reviews WHERE id = ${id}`);
    await removeAlerts(scope, sql`n.request_id = ${request.id} AND n.type = 'review_received'`);
  });
}
