/** What a person has been told of the operator's decisions. The app shows it, whatever became of the mail. */
import type { Page, PageQuery } from '@racord/domain/schemas/envelopes';
import type { Notice } from '@racord/domain/schemas/trust';
import sql from 'sql-template-tag';

import { bySequence, newestFirst, type Sequenced, toPage } from '../platform/paging';
import type { Scope } from '../platform/services';

export const SELECT_NOTICES = sql`
  SELECT n.id, n.seq, audience, action, label, n.ground, n.reason, read, created_at AS "createdAt"
  FROM notices n JOIN decisions d ON d.id = decision_id`;

export async function listNotices(
  { db }: Scope,
  userId: string,
  query: PageQuery,
): Promise<Page<Notice>> {
  const rows = await db.rows<Notice & Sequenced>(
    sql`${SELECT_NOTICES} WHERE user_id = ${userId} ${newestFirst('n', query)}`,
  );
  return toPage(rows, query.limit, bySequence, (row) => row);
}

export function markNoticesRead({ db }: Scope, userId: string, ids: string[]): Promise<void> {
  return db.run(
    sql`UPDATE notices SET read = true WHERE user_id = ${userId} AND id = ANY (${ids}) AND NOT read`,
  );
}
