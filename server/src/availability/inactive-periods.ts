import { type InactivePeriod, periodProblem } from '@racord/domain/inactive-period';
import sql from 'sql-template-tag';

import { alertLateMatch } from '../matching/alert-late-match';
import { lockMatching } from '../matching/lock';
import { checkField, Refusal } from '../platform/errors';
import { inTransaction, type Scope } from '../platform/services';

/** Plans, changes or ends a period. Any of these can free the installer for an open request. */
export function setInactivePeriod(
  outer: Scope,
  installerId: string,
  period: InactivePeriod,
): Promise<InactivePeriod> {
  checkField('inactiveUntil', periodProblem(period, outer.now));
  return inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'installers');
    const stored = await scope.db.first<InactivePeriod>(sql`
      UPDATE installers
      SET inactive_from = ${period.inactiveUntil && period.inactiveFrom}, inactive_until = ${period.inactiveUntil}
      WHERE id = ${installerId}
      RETURNING inactive_from AS "inactiveFrom", inactive_until AS "inactiveUntil"`);
    if (!stored) throw new Refusal('setup_required');
    await alertLateMatch(scope, installerId);
    return stored;
  });
}

/**
 * Alerts those whose period has ended to what they missed. They are already active without this.
 * One installer a transaction, so that posts never wait long for the lock.
 */
export async function welcomeBack(outer: Scope): Promise<void> {
  const returned = await inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'installers');
    const installer = await scope.db.first<{ id: string }>(sql`
      UPDATE installers SET inactive_from = NULL, inactive_until = NULL
      WHERE id = (SELECT id FROM installers WHERE inactive_until <= ${scope.now} ORDER BY inactive_until LIMIT 1)
      RETURNING id`);
    if (installer) await alertLateMatch(scope, installer.id);
    return installer;
  });
  if (returned) await welcomeBack(outer);
}
