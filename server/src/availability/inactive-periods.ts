import {
  endOf,
  hasBegun,
  type InactivePeriod,
  mergePeriods,
  periodsProblem,
} from '@racord/domain/inactive-periods';
import type { NextPeriod } from '@racord/domain/schemas/availability';
import sql, { type Sql } from 'sql-template-tag';

import { hasFinishedSetup, readInactivePeriods } from '../installers/queries';
import { alertLateMatch } from '../matching/alert-late-match';
import { lockMatching } from '../matching/lock';
import { checkField, Refusal } from '../platform/errors';
import { inTransaction, type Scope } from '../platform/services';
import { usedAt } from '../publishing/record-use';

const nextReturn = (inactive: Sql, now: Date): Sql =>
  sql`(SELECT min(upper(period)) FROM unnest(${inactive}) AS period WHERE upper(period) > ${now})`;

function asMultirange(periods: InactivePeriod[]): Sql {
  const ranges = periods.map(
    (period) => `[${period.from ?? ''},${new Date(endOf(period)).toISOString()})`,
  );
  return sql`${`{${ranges.join()}}`}::tstzmultirange`;
}

/** Any change can free the installer for an open request. A problem is reported on `field`. */
function changePeriods(
  outer: Scope,
  installerId: string,
  field: string,
  change: (kept: InactivePeriod[]) => InactivePeriod[],
): Promise<InactivePeriod[]> {
  return inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'installers');
    const given = change(await readInactivePeriods(scope, installerId));
    checkField(field, periodsProblem(given, scope.now));
    if (!(await hasFinishedSetup(scope, installerId))) throw new Refusal('setup_required');
    const periods = mergePeriods(given);
    const inactive = asMultirange(periods);
    await scope.db.run(sql`
      UPDATE installers SET inactive = ${inactive}, returns_at = ${nextReturn(inactive, scope.now)},
        ${usedAt(scope.now)}
      WHERE id = ${installerId}`);
    await alertLateMatch(scope, installerId);
    return periods;
  });
}

export function setInactivePeriods(
  scope: Scope,
  installerId: string,
  periods: InactivePeriod[],
): Promise<InactivePeriod[]> {
  return changePeriods(scope, installerId, 'periods', () => periods);
}

/** Sets, replaces or ends the present or next period, and leaves the later ones. */
export async function setNextPeriod(
  scope: Scope,
  installerId: string,
  { inactiveFrom: from, inactiveUntil: until }: NextPeriod,
): Promise<NextPeriod> {
  const [next] = await changePeriods(scope, installerId, 'inactiveUntil', (kept) => {
    if (until === null) return kept.slice(1);
    const others = from ? kept.slice(1) : kept.filter((period) => !hasBegun(period, scope.now));
    return [{ from, until }, ...others];
  });
  return { inactiveFrom: next?.from ?? null, inactiveUntil: next?.until ?? null };
}

/**
 * Alerts those whose period has ended to what they missed. They are already active without this.
 * One installer a transaction, so that posts never wait long for the lock. The period itself
 * stays, because its days do not count towards the profile's lapsing.
 */
export async function welcomeBack(outer: Scope): Promise<void> {
  const returned = await outer.db.rows<{ id: string }>(
    sql`SELECT id FROM installers WHERE returns_at <= ${outer.now} ORDER BY returns_at`,
  );
  for (const { id } of returned) {
    await inTransaction(outer, async (scope) => {
      await lockMatching(scope, 'installers');
      await alertLateMatch(scope, id);
      await scope.db.run(
        sql`UPDATE installers SET returns_at = ${nextReturn(sql`inactive`, scope.now)} WHERE id = ${id}`,
      );
    });
  }
}
