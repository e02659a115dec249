import sql from 'sql-template-tag';

import { removePhoto } from './files';
import { inTransaction, type Scope } from '../platform/services';

const BATCH = 500;

/** Removes photos attached to nothing: a deleted account's at once, the others after a week. */
export async function sweepPhotos(outer: Scope, which: 'ownerless' | 'abandoned'): Promise<void> {
  const due =
    which === 'ownerless'
      ? sql`owner_id IS NULL`
      : sql`created_at + interval '168 hours' < ${outer.now}`;
  // The rows go only if their files did.
  const removed = await inTransaction(outer, async ({ db, config }) => {
    const photos = await db.rows<{ id: string }>(sql`
      DELETE FROM photos WHERE id IN (
        SELECT id FROM photos
        WHERE ${due}
          AND NOT EXISTS (SELECT FROM request_photos WHERE photo_id = photos.id)
          AND NOT EXISTS (SELECT FROM profiles WHERE photo_id = photos.id)
        LIMIT ${BATCH} FOR UPDATE SKIP LOCKED)
      RETURNING id`);
    for (const { id } of photos) await removePhoto(config, id);
    return photos.length;
  });
  if (removed === BATCH) await sweepPhotos(outer, which);
}
