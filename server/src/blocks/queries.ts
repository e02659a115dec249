import type { Page, PageQuery } from '@racord/domain/schemas/envelopes';
import type { Block, SharedRequests, Target } from '@racord/domain/schemas/trust';
import sql from 'sql-template-tag';

import { bySequence, newestFirst, type Sequenced, toPage } from '../platform/paging';
import type { Caller } from '../platform/routes';
import type { Scope } from '../platform/services';

export const BLOCK_COLUMNS = sql`id, subject, label, created_at AS "createdAt"`;

export async function listBlocks(
  { db }: Scope,
  blockerId: string,
  query: PageQuery,
): Promise<Page<Block>> {
  const rows = await db.rows<Block & Sequenced>(sql`
    SELECT ${BLOCK_COLUMNS}, seq FROM blocks WHERE blocker_id = ${blockerId} ${newestFirst('blocks', query)}`);
  return toPage(rows, query.limit, bySequence, (row) => row);
}

export async function removeBlock({ db }: Scope, blockerId: string, id: string): Promise<void> {
  await db.one(sql`DELETE FROM blocks WHERE id = ${id} AND blocker_id = ${blockerId} RETURNING id`);
}

/**
 * The assigned requests between the caller and the author of `target`. An installer hears of them
 * only if the target is one of their own jobs. Otherwise the answer would put a name and an address
 * to a request whose client they are not meant to know.
 */
export function assignedBetween(
  { db }: Scope,
  caller: Caller,
  authorId: string | null,
  target: Target,
): Promise<SharedRequests['items']> {
  const theirs =
    caller.role === 'client'
      ? sql`client_id = ${caller.id} AND assigned_installer_id = ${authorId}`
      : sql`client_id = ${authorId} AND assigned_installer_id = ${caller.id} AND NOT backed_out
          AND EXISTS (SELECT FROM requests WHERE id = ${target.id} AND assigned_installer_id = ${caller.id})`;
  return db.rows(
    sql`SELECT id, title FROM requests WHERE status = 'assigned' AND ${theirs} ORDER BY seq`,
  );
}
