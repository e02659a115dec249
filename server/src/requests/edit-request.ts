import { isDeepStrictEqual } from 'node:util';

import type { RequestInput } from '@racord/domain/schemas/requests';
import sql from 'sql-template-tag';

import { dropUnfitCandidates } from '../matching/candidates';
import { lockMatching } from '../matching/lock';
import { alertNearest } from '../matching/nearest';
import { attachPhotos } from '../photos/queries';
import { spend } from '../platform/allowances';
import { inTransaction, type Scope } from '../platform/services';
import { lockProfile } from '../profiles/queries';
import { readClientRequest } from './client-view';
import { checkInput, INPUT_COLUMNS, inputValues } from './fields';
import { silenceEnd } from './timed-actions';
import { checkAction, lockRequest, takeAction } from './transition';

type Field = keyof RequestInput;

const MATCHED_ON: Field[] = ['lat', 'lng', 'category', 'windowStart', 'windowEnd'];

export function editRequest(
  outer: Scope,
  clientId: string,
  id: string,
  input: RequestInput,
): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const { db, now } = scope;
    await lockMatching(scope, 'requests');
    const { phone } = await lockProfile(scope, clientId);
    const request = await lockRequest(scope, id, clientId);
    checkAction(request, 'edit');
    checkInput(input, now, phone);

    const before = await readClientRequest(scope, clientId, id);
    const changed = (field: Field): boolean => !isDeepStrictEqual(before[field], input[field]);
    if (!(Object.keys(input) as Field[]).some(changed)) return;

    // A change of urgency starts the wait for applications afresh, unless that wait is over.
    await db.run(sql`
      UPDATE requests SET (${INPUT_COLUMNS}) = (${inputValues(input)}), follow_up_at = CASE
        WHEN ${changed('urgent')} AND follow_up_at IS NOT NULL THEN ${silenceEnd(now, input.urgent)}
        ELSE follow_up_at
      END
      WHERE id = ${id}`);
    await db.run(sql`DELETE FROM request_photos WHERE request_id = ${id}`);
    await attachPhotos(scope, clientId, id, input.photoIds);

    if (MATCHED_ON.some(changed)) {
      await dropUnfitCandidates(scope, id);
      const { leftOutInstallerIds } = before;
      const newlyAlerted = await alertNearest(scope, id, {
        ...input,
        clientId,
        leftOutInstallerIds,
      });
      if (newlyAlerted > 0) await spend(scope, 'request', clientId);
    }
    await takeAction(scope, request, 'edit');
  });
}
