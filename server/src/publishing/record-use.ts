/** A profile stays published while its owner uses the app. */
import sql, { type Sql } from 'sql-template-tag';

import { alertLateMatch } from '../matching/alert-late-match';
import { lockMatching } from '../matching/lock';
import { inTransaction, type Scope } from '../platform/services';

/** The SET list for a use. */
export const usedAt = (now: Date): Sql =>
  sql`last_used_at = greatest(last_used_at, ${now}), reminded = false`;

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
