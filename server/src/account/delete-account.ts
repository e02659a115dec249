import sql from 'sql-template-tag';

import { forgetWrongPasswords } from '../auth/check-password';
import { lockMatching } from '../matching/lock';
import { forgetUses } from '../platform/allowances';
import { addJob } from '../platform/jobs';
import { inTransaction, type Scope } from '../platform/services';
import { cancelForDeletedAccount, expireRequest } from '../requests/close-request';
import { lockRequests } from '../requests/transition';
import { lockProfile } from './queries';

/** Foreign keys remove what is the person's alone. This settles what other people have a part in. */
export function deleteAccount(outer: Scope, userId: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const { db } = scope;
    await lockMatching(scope, 'installers');
    const { email } = await lockProfile(scope, userId);

    // Requests that they only applied to are locked too, so that no accept or review slips in.
    const involved = await lockRequests(
      scope,
      sql`r.status IN ('open', 'assigned', 'completed') AND r.id IN (
        SELECT id FROM requests WHERE client_id = ${userId}
        UNION SELECT request_id FROM applications WHERE installer_id = ${userId})`,
    );
    for (const request of involved) {
      const isParty = request.clientId === userId || request.assignedInstallerId === userId;
      if (request.status === 'expired') await expireRequest(scope, request);
      if (request.status === 'assigned' && isParty)
        await cancelForDeletedAccount(scope, request, userId);
    }

    await db.run(sql`DELETE FROM requests WHERE client_id = ${userId} AND status = 'open'`);
    await db.run(sql`
      WITH erased AS (
        UPDATE requests
        SET title = '', description = '', address = '', lat = NULL, lng = NULL, position = NULL,
          idempotency_key = NULL
        WHERE client_id = ${userId} RETURNING id)
      DELETE FROM request_photos WHERE request_id IN (SELECT id FROM erased)`);
    await db.run(sql`DELETE FROM profiles WHERE id = ${userId}`);
    await forgetUses(scope, userId);
    await forgetWrongPasswords(scope, email);
    await addJob(scope, 'remove_ownerless_photos', {});
  });
}
