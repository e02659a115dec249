import { readFile } from 'node:fs/promises';

import type { Photo } from '@racord/domain/schemas/photos';
import sql from 'sql-template-tag';

import { Refusal } from '../platform/errors';
import { fairQueue } from '../platform/fair-queue';
import type { Scope } from '../platform/services';
import { encodePhoto } from './encode';
import { writePhoto } from './files';
import { photoUrls } from './urls';

const inTurn = fairQueue({ places: 40 });

export async function storePhoto(
  { db, now, config }: Scope,
  ownerId: string,
  file: string | URL,
): Promise<Photo> {
  const jpegs = await inTurn(ownerId, async () => encodePhoto(await readFile(file)));
  // The row comes first, so that the sweep finds whatever a failed write leaves behind.
  const { id } = await db.one<{ id: string }>(sql`
    INSERT INTO photos (owner_id, created_at) VALUES (${ownerId}, ${now}) RETURNING id`);
  await writePhoto(config, id, jpegs).catch((cause: unknown) => {
    throw new Refusal('unavailable', { cause });
  });
  return photoUrls(config, id);
}
