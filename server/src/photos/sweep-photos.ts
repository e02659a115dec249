import sql from 'sql-template-tag';

import { inTransaction, type Scope } from '../platform/services';
import { removePhoto } from './files';

const BATCH = 500;

/**
 * Removes photos attached to nothing: a deleted account's at once, the others after a week.
 * A photo that turns out to be in use is not looked at again until something lets go of it.
 */
export async function sweepPhotos(outer: Scope, which: 'ownerless' | 'abandoned'): Promise<void> {
  const due =
    which === 'ownerless'
      ? sql`owner_id IS NULL`
      : sql`created_at < ${outer.now}::timestamptz - interval '168 hours'`;
  // The rows go only if their files did.
  const checked = await inTransaction(outer, async ({ db, config }) => {
    // Locked in a statement of its own, so that the next sees whatever was attached meanwhile.
    const { ids } = await db.one<{ ids: string[] }>(sql`
      SELECT ARRAY(
        SELECT id FROM photos WHERE may_be_unused AND ${due} LIMIT ${BATCH} FOR UPDATE SKIP LOCKED
      ) AS ids`);
    const unused = await db.rows<{ id: string }>(sql`
      DELETE FROM photos WHERE id = ANY (${ids})
        AND NOT EXISTS (SELECT FROM request_photos WHERE photo_id = photos.id)
        AND NOT EXISTS (SELECT FROM profiles WHERE photo_id = photos.id)
      RETURNING id`);
    await db.run(sql`UPDATE photos SET may_be_unused = false WHERE id = ANY (${ids})`);
    for (const { id } of unused) await removePhoto(config, id);
    return ids.length;
  });
  if (checked === BATCH) await sweepPhotos(outer, which);
}
