/** How a client moves their request on. */
import type { AcceptInput } from '@racord/domain/schemas/applications';
import type { CancelInput } from '@racord/domain/schemas/requests';
import sql from 'sql-template-tag';

import { Refusal } from '../platform/errors';
import { inTransaction, type Scope } from '../platform/services';
import { lockRequest, takeAction } from './transition';

export function acceptApplication(
  outer: Scope,
  clientId: string,
  id: string,
  { applicationId, revision, address }: AcceptInput,
): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const request = await lockRequest(scope, id, clientId);
    const stored = await scope.db.one<{ revision: number }>(
      sql`SELECT revision FROM applications WHERE id = ${applicationId} AND request_id = ${id}`,
    );
    await takeAction(scope, request, 'accept', { applicationId });
    if (revision !== undefined && revision !== stored.revision)
      throw new Refusal('application_changed');
    if (address)
      await scope.db.run(
        sql`UPDATE requests SET address = ${address} WHERE id = ${id} AND address = ''`,
      );
  });
}

export function completeRequest(outer: Scope, clientId: string, id: string): Promise<void> {
  return inTransaction(outer, async (scope) =>
    takeAction(scope, await lockRequest(scope, id, clientId), 'complete'),
  );
}

export function cancelRequest(
  outer: Scope,
  clientId: string,
  id: string,
  cancelReason: CancelInput['reason'],
): Promise<void> {
  return inTransaction(outer, async (scope) =>
    takeAction(scope, await lockRequest(scope, id, clientId), 'cancel', { cancelReason }),
  );
}
