/** The steps that the clock takes. */
import { LIMITS } from '@racord/domain/limits';
import sql, { type Sql } from 'sql-template-tag';

import { inTransaction, type Scope } from '../platform/services';
import { type LockedRequest, lockRequests, takeAction, takeActionIfOpen } from './transition';

/** When the client of a request that is posted now hears that nobody has applied. */
export function silenceEnd(now: Date, urgent: boolean): Date {
  return new Date(now.getTime() + LIMITS.silentMinutes[urgent ? 'urgent' : 'otherwise'] * 60_000);
}

/** `due` is tested again under the lock, so that of two servers only one takes the step. */
async function forEachDue(
  outer: Scope,
  due: Sql,
  work: (scope: Scope, request: LockedRequest) => Promise<void>,
): Promise<void> {
  const found = await outer.db.rows<{ id: string }>(sql`SELECT id FROM requests r WHERE ${due}`, {
    replan: true,
  });
  for (const { id } of found) {
    await inTransaction(outer, async (scope) => {
      const [request] = await lockRequests(scope, sql`r.id = ${id} AND (${due}) IS TRUE`);
      if (request) await work(scope, request);
    });
  }
}

export function expireRequests(outer: Scope): Promise<void> {
  return forEachDue(
    outer,
    sql`r.status = 'open' AND r.window_end <= ${outer.now}`,
    (scope, request) => takeAction(scope, request, 'expire'),
  );
}

export function followUpRequests(outer: Scope): Promise<void> {
  return forEachDue(outer, sql`r.follow_up_at <= ${outer.now}`, async (scope, request) => {
    await scope.db.run(sql`UPDATE requests SET follow_up_at = NULL WHERE id = ${request.id}`);
    await takeActionIfOpen(scope, request, 'break_silence');
    await takeActionIfOpen(scope, request, 'ask_outcome');
  });
}
