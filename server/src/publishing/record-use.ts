/** A profile stays published while its owner uses the app. */
import { LIMITS } from '@racord/domain/limits';
import sql, { type Sql } from 'sql-template-tag';

import { alertLateMatch } from '../matching/alert-late-match';
import { lockMatching } from '../matching/lock';
import { inTransaction, type Scope } from '../platform/services';

const DAY_MS = 86_400_000;

export function earliestReminder(lastUse: Date): Date {
  const { withMail, notice } = LIMITS.unusedDays;
  return new Date(lastUse.getTime() + (withMail - notice) * DAY_MS);
}

/**
 * The SET list for a use. A `remind_at` that is already there is left too early on purpose:
 * moving it would rewrite all of the row's index entries, so the reminder's job does that, once.
 */
export function usedAt(now: Date): Sql {
  return sql`last_used_at = greatest(last_used_at, ${now}),
    remind_at = least(remind_at, ${earliestReminder(now)})`;
}

/**
 * Starts the count of unused days anew, and publishes a lapsed profile again. It does nothing for
 * someone without one. It may take the matching lock, so call it outside any transaction.
 */
export async function recordUse(outer: Scope, userId: string): Promise<void> {
  const { db, now } = outer;
  const installer = await db.first<{ lapsed: boolean }>(
    sql`SELECT lapses_at <= ${now} AS lapsed FROM installers WHERE id = ${userId}`,
  );
  if (!installer) return;
  const record = sql`UPDATE installers SET ${usedAt(now)} WHERE id = ${userId}`;
  if (!installer.lapsed) return db.run(record);
  await inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'installers');
    await scope.db.run(record);
    await alertLateMatch(scope, userId);
  });
}
