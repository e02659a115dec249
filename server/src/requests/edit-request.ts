import { isDeepStrictEqual } from 'node:util';

import type { RequestInput } from '@racord/domain/schemas/requests';
import { windowProblem } from '@racord/domain/window';
import sql from 'sql-template-tag';

import { lockMatching } from '../matching/lock';
import { alertNearest } from '../matching/nearest';
import { notify } from '../notifications/notify';
import { attachPhotos } from '../photos/queries';
import { spend } from '../platform/allowances';
import { checkField } from '../platform/errors';
import type { Caller } from '../platform/routes';
import { inTransaction, type Scope } from '../platform/services';
import { readClientRequest } from './client-view';
import { INPUT_COLUMNS, inputValues } from './fields';
import { transition } from './transition';

type Field = keyof RequestInput;

const MATCHED_ON: Field[] = ['lat', 'lng', 'category', 'windowStart', 'windowEnd'];

export function editRequest(
  outer: Scope,
  client: Caller,
  id: string,
  input: RequestInput,
): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await lockMatching(scope, 'requests');
    await transition(scope, client, id, 'edit');
    checkField('windowEnd', windowProblem(input, scope.now));

    const before = await readClientRequest(scope, client.id, id);
    const changed = (field: Field): boolean => !isDeepStrictEqual(before[field], input[field]);
    if (!(Object.keys(input) as Field[]).some(changed)) return;

    await scope.db.run(
      sql`UPDATE requests SET (${INPUT_COLUMNS}) = (${inputValues(input)}) WHERE id = ${id}`,
    );
    await scope.db.run(sql`DELETE FROM request_photos WHERE request_id = ${id}`);
    await attachPhotos(scope, client.id, id, input.photoIds);

    const newlyAlerted = MATCHED_ON.some(changed) ? await alertNearest(scope, id, input) : 0;
    if (newlyAlerted > 0) await spend(scope, 'request', client.id);
    const pending = before.applications.filter(({ status }) => status === 'pending');
    await notify(
      scope,
      'request_updated',
      id,
      pending.map(({ installerId }) => installerId),
    );
  });
}
