import sql from 'sql-template-tag';

import { endAllSessions } from '../auth/sessions';
import { alertLateMatch } from '../matching/alert-late-match';
import { lockMatching } from '../matching/lock';
import { addJob } from '../platform/jobs';
import { inTransaction, type Scope } from '../platform/services';
import { lockAccount } from '../profiles/locks';
import { settleRequestsOf } from '../requests/endings';
import { recordDecision, type Ruling } from './record-decision';

/** Does nothing to an account that is suspended already. A trigger hides an installer's profile. */
export function suspend(outer: Scope, ruling: Ruling, personId: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'installers');
    await lockAccount(scope, personId);
    const suspended = await scope.db.first(sql`
      WITH suspension AS (
        INSERT INTO suspensions (mailbox_hash, ground, reason, created_at)
        SELECT mailbox_hash(email), ${ruling.ground}, ${ruling.reason}, ${scope.now}
        FROM profiles WHERE id = ${personId} AND suspension_id IS NULL
        ON CONFLICT (mailbox_hash) DO UPDATE
        SET (ground, reason, created_at) = (excluded.ground, excluded.reason, excluded.created_at)
        RETURNING id)
      UPDATE profiles p SET suspension_id = suspension.id FROM suspension WHERE p.id = ${personId} RETURNING p.id`);
    if (!suspended) return;
    await endAllSessions(scope, personId);
    await settleRequestsOf(scope, personId, 'removed');
    // The wait lets the rest of a group go first, or they would take each other's places.
    await addJob(scope, 'replace_suspended', { personId }, { delaySeconds: 3 });
    await recordDecision(scope, 'suspend', ruling, { personId, subjectId: personId });
  });
}

/** Frees its mailbox and every account under it. What it cancelled stays cancelled. */
export function liftSuspension(outer: Scope, ruling: Ruling, id: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const { db } = scope;
    await lockMatching(scope, 'installers');
    // This waits for a sign-up that is inheriting it.
    await db.one(sql`SELECT FROM suspensions WHERE id = ${id} FOR UPDATE`);
    const freed = await db.rows<{ personId: string }>(
      sql`UPDATE profiles SET suspension_id = NULL WHERE suspension_id = ${id} RETURNING id AS "personId"`,
    );
    await db.run(sql`DELETE FROM suspensions WHERE id = ${id}`);
    for (const { personId } of freed) await alertLateMatch(scope, personId);
    for (const effect of freed.length > 0 ? freed : [{}])
      await recordDecision(scope, 'lift_suspension', ruling, effect);
  });
}
