import type { RequestInput } from '@racord/domain/schemas/requests';
import { windowProblem } from '@racord/domain/window';
import sql from 'sql-template-tag';

import { lockProfile } from '../account/queries';
import { lockMatching } from '../matching/lock';
import { alertNearest } from '../matching/nearest';
import { attachPhotos } from '../photos/queries';
import { spend } from '../platform/allowances';
import { checkField, Refusal } from '../platform/errors';
import { inTransaction, type Scope } from '../platform/services';
import { INPUT_COLUMNS, inputValues } from './fields';

/** Stores a request with its alerts and gives its id. A repeated key gives the first request's. */
export function postRequest(
  outer: Scope,
  clientId: string,
  input: RequestInput,
  key?: string,
): Promise<string> {
  return inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'requests');
    // Two calls with one key take turns here, so the second finds the first's request.
    const { phone } = await lockProfile(scope, clientId);
    const earlier = await scope.db.first<{ id: string }>(sql`
      SELECT id FROM requests WHERE client_id = ${clientId} AND idempotency_key = ${key}`);
    if (earlier) return earlier.id;

    checkField('windowEnd', windowProblem(input, scope.now));
    if (!phone) throw new Refusal('phone_required');
    await spend(scope, 'request', clientId);
    const { id } = await scope.db.one<{ id: string }>(sql`
      INSERT INTO requests (client_id, idempotency_key, created_at, ${INPUT_COLUMNS})
      VALUES (${clientId}, ${key}, ${scope.now}, ${inputValues(input)})
      RETURNING id`);
    await attachPhotos(scope, clientId, id, input.photoIds);
    await alertNearest(scope, id, input);
    return id;
  });
}
