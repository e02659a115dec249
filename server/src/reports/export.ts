import { type Block, type Notice, notice } from '@racord/domain/schemas/trust';
import sql from 'sql-template-tag';

import { BLOCK_COLUMNS } from '../blocks/queries';
import type { Scope } from '../platform/services';
import { SELECT_NOTICES } from './notices';

interface TrustRecords {
  blocks: Block[];
  reports: object[];
  notices: Notice[];
}

/** For a person's copy of their data. It never says who has blocked or reported them. */
export async function exportTrustRecords({ db }: Scope, userId: string): Promise<TrustRecords> {
  const notices = await db.rows(sql`${SELECT_NOTICES} WHERE user_id = ${userId} ORDER BY n.seq`);
  return {
    blocks: await db.rows(
      sql`SELECT ${BLOCK_COLUMNS} FROM blocks WHERE blocker_id = ${userId} ORDER BY seq`,
    ),
    reports: await db.rows(sql`
      SELECT id, subject, label, reason, details, created_at AS "createdAt"
      FROM reports WHERE reporter_id = ${userId} ORDER BY seq`),
    notices: notice.array().parse(notices),
  };
}
