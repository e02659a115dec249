import { LIMITS } from '@racord/domain/limits';
import type { Block, BlockInput } from '@racord/domain/schemas/trust';
import sql from 'sql-template-tag';

import { lockMatching } from '../matching/lock';
import { Refusal } from '../platform/errors';
import type { Caller } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { lockAccount } from '../profiles/locks';
import { cancelRequest } from '../requests/client-actions';
import { endDealingsBetween } from '../requests/endings';
import { backOut } from '../requests/installer-actions';
import { findAuthor } from './authors';
import { assignedBetween, BLOCK_COLUMNS } from './queries';

export function addBlock(outer: Scope, caller: Caller, input: BlockInput): Promise<Block> {
  return inTransaction(outer, async (scope) => {
    const { db, now } = scope;
    // A block hides its request from the blocker, so a repeat could no longer find the author.
    const earlier = await db.first<Block & { authorId: string }>(sql`
      SELECT ${BLOCK_COLUMNS}, blocked_id AS "authorId" FROM blocks
      WHERE blocker_id = ${caller.id} AND subject = ${input.subject} AND subject_id = ${input.id}`);
    const { authorId, label } = earlier ?? (await findAuthor(scope, caller, input));
    if (!authorId) throw new Refusal('not_found');

    // A post, an application or a late match that is under way would not see the block.
    await lockMatching(scope, 'requests');
    for (const id of [caller.id, authorId].sort()) await lockAccount(scope, id);

    const [subject, subjectId] =
      input.subject === 'application' ? ['installer', authorId] : [input.subject, input.id];
    const block = await db.one<Block>(sql`
      INSERT INTO blocks (blocker_id, blocked_id, subject, subject_id, label, created_at)
      VALUES (${caller.id}, ${authorId}, ${subject}, ${subjectId}, ${label}, ${now})
      ON CONFLICT (blocker_id, blocked_id, subject_id) DO UPDATE SET label = excluded.label
      RETURNING ${BLOCK_COLUMNS}`);
    const oneTooMany = await db.first(
      sql`SELECT FROM blocks WHERE blocker_id = ${caller.id} OFFSET ${LIMITS.blocks}`,
    );
    if (oneTooMany) throw new Refusal('block_limit');

    await endDealingsBetween(scope, caller.id, authorId);
    const ending = input.endAssigned ? await assignedBetween(scope, caller, authorId, input) : [];
    for (const { id } of ending) {
      if (caller.role === 'client') await cancelRequest(scope, caller.id, id, 'changed_mind');
      else await backOut(scope, caller.id, id);
    }
    return block;
  });
}
