/** The operator's removal of what someone wrote. */
import sql from 'sql-template-tag';

import { inTransaction, type Scope } from '../platform/services';
import { blankRequests } from './endings';
import { lockRequest, takeActionIfOpen } from './transition';

/** Cancels it if it is under way, and empties its text and photos. */
export function removeRequest(outer: Scope, id: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await takeActionIfOpen(scope, await lockRequest(scope, id), 'cancel', {
      cancelReason: 'removed',
    });
    await blankRequests(scope, sql`id = ${id}`);
  });
}

/** Rejects it if it is pending, and empties its message. */
export function removeApplication(outer: Scope, id: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const { requestId } = await scope.db.one<{ requestId: string }>(
      sql`SELECT request_id AS "requestId" FROM applications WHERE id = ${id}`,
    );
    const request = await lockRequest(scope, requestId);
    const { status } = await scope.db.one<{ status: string }>(
      sql`UPDATE applications SET message = '', revision = revision + 1 WHERE id = ${id} RETURNING status`,
    );
    if (status === 'pending')
      await takeActionIfOpen(scope, request, 'reject', { applicationId: id });
  });
}
