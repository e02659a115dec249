import type { Slot } from '@racord/domain/schemas/availability';
import sql from 'sql-template-tag';

import { inTransaction, type Scope } from '../platform/services';
import { lockProfile } from '../profiles/queries';

export function saveSchedule(outer: Scope, installerId: string, slots: Slot[]): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await lockProfile(scope, installerId);
    await scope.db.run(sql`
      WITH cleared AS (DELETE FROM schedule_slots WHERE installer_id = ${installerId})
      INSERT INTO schedule_slots (installer_id, weekday, start_min, end_min)
      SELECT ${installerId}, slot.*
      FROM json_to_recordset(${JSON.stringify(slots)}) AS slot (weekday int, "startMin" int, "endMin" int)`);
    await scope.db.run(
      sql`UPDATE installers SET hours = weekly_hours(id) WHERE id = ${installerId}`,
    );
  });
}
