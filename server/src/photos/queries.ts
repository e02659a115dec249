import sql from 'sql-template-tag';

import { checkField } from '../platform/errors';
import type { Scope } from '../platform/services';

/** Refuses photos that are someone else's or swept, and holds the rest against the sweep. */
export async function claimPhotos(
  { db }: Scope,
  ownerId: string,
  ids: string[],
  field: string,
): Promise<void> {
  const owned = await db.rows(sql`
    SELECT FROM photos WHERE id = ANY (${ids}) AND owner_id = ${ownerId} FOR KEY SHARE`);
  checkField(field, owned.length < ids.length ? 'unknown_photo' : undefined);
}

export async function attachPhotos(
  scope: Scope,
  ownerId: string,
  requestId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await claimPhotos(scope, ownerId, ids, 'photoIds');
  await scope.db.run(sql`
    INSERT INTO request_photos (request_id, photo_id, sort_order)
    SELECT ${requestId}, id, place - 1 FROM unnest(${ids}::uuid[]) WITH ORDINALITY AS given (id, place)`);
}
