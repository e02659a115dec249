import type { PostInput } from '@racord/domain/schemas/requests';
import sql from 'sql-template-tag';

import { lockMatching } from '../matching/lock';
import { alertNearest } from '../matching/nearest';
import { attachPhotos } from '../photos/queries';
import { spend } from '../platform/allowances';
import { checkField } from '../platform/errors';
import { inTransaction, type Scope } from '../platform/services';
import { lockProfile } from '../profiles/queries';
import { checkInput, INPUT_COLUMNS, inputValues } from './fields';
import { silenceEnd } from './timed-actions';

/**
 * Whom a repeat of one of the client's requests leaves out: those whom that one left out, and its
 * installer if they backed out, did not come, or are being replaced while it is still theirs.
 */
export async function leftOutOfRepost(
  { db }: Scope,
  clientId: string,
  repostOf: string | null | undefined,
): Promise<string[]> {
  if (!repostOf) return [];
  const earlier = await db.first<{ ids: string[] }>(sql`
    SELECT array_remove(left_out_installer_ids || CASE
      WHEN status = 'assigned' OR backed_out OR cancel_reason IN ('no_show', 'backed_out') THEN assigned_installer_id
    END, NULL) AS ids
    FROM requests WHERE id = ${repostOf} AND client_id = ${clientId}`);
  checkField('repostOf', earlier ? undefined : 'invalid');
  return earlier?.ids ?? [];
}

/** Stores a request with its alerts and gives its id. A repeated key gives the first request's. */
export function postRequest(
  outer: Scope,
  clientId: string,
  input: PostInput,
  key?: string,
): Promise<string> {
  return inTransaction(outer, async (scope) => {
    const { db, now } = scope;
    await lockMatching(scope, 'requests');
    // Two calls with one key take turns here, so the second finds the first's request.
    const { phone } = await lockProfile(scope, clientId);
    const earlier = await db.first<{ id: string }>(sql`
      SELECT id FROM requests WHERE client_id = ${clientId} AND idempotency_key = ${key}`);
    if (earlier) return earlier.id;

    checkInput(input, now, phone);
    const leftOutInstallerIds = await leftOutOfRepost(scope, clientId, input.repostOf);
    await spend(scope, 'request', clientId);
    const { id } = await db.one<{ id: string }>(sql`
      INSERT INTO requests (client_id, idempotency_key, created_at, follow_up_at, repost_of,
        left_out_installer_ids, ${INPUT_COLUMNS})
      VALUES (${clientId}, ${key}, ${now}, ${silenceEnd(now, input.urgent)}, ${input.repostOf},
        ${leftOutInstallerIds}, ${inputValues(input)})
      RETURNING id`);
    await attachPhotos(scope, clientId, id, input.photoIds);
    await alertNearest(scope, id, { ...input, clientId, leftOutInstallerIds });
    return id;
  });
}
