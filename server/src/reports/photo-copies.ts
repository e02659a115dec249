import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sql from 'sql-template-tag';

import { photoPath } from '../photos/urls';
import type { Scope } from '../platform/services';

/** The copy that a report keeps, or else the stored file. */
export async function readPhoto({ db, config }: Scope, id: string): Promise<Buffer | undefined> {
  const copy = await db.first<{ jpeg: Buffer }>(
    sql`SELECT jpeg FROM reported_photos WHERE id = ${id}`,
  );
  // A fault in the photo folder must not stand in the way of a report.
  return (
    copy?.jpeg ?? readFile(join(config.PHOTO_DIR, photoPath(id, 'full'))).catch(() => undefined)
  );
}

export async function copyPhotos(scope: Scope, ids: string[]): Promise<void> {
  for (const id of ids) {
    const jpeg = await readPhoto(scope, id);
    if (jpeg)
      await scope.db.run(
        sql`INSERT INTO reported_photos VALUES (${id}, ${jpeg}) ON CONFLICT DO NOTHING`,
      );
  }
}

export function removeUnreportedCopies({ db }: Scope): Promise<void> {
  return db.run(sql`
    DELETE FROM reported_photos WHERE id IN (
      SELECT id FROM reported_photos
      EXCEPT SELECT jsonb_array_elements_text(content -> 'photoIds')::uuid FROM reports)`);
}
