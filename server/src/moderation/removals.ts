import sql from 'sql-template-tag';

import { Refusal } from '../platform/errors';
import { addJob } from '../platform/jobs';
import { inTransaction, type Scope } from '../platform/services';
import { lockAccount } from '../profiles/locks';
import { findWriting, type Writing } from '../reports/writings';
import { removeApplication, removeRequest } from '../requests/removals';
import { removeReview } from '../reviews/remove-review';
import { recordDecision, type Ruling } from './record-decision';

const REMOVERS = { request: removeRequest, application: removeApplication, review: removeReview };

export async function readRemovable(
  scope: Scope,
  id: string,
): Promise<Writing & { subject: keyof typeof REMOVERS }> {
  const writing = await findWriting(scope, id);
  if (!writing?.isRemovable || writing.subject === 'installer') throw new Refusal('not_found');
  return { ...writing, subject: writing.subject };
}

/** Anyone who kept a photo's address could still fetch it, so those that nothing shows lose their files at once. */
async function discardPhotos(scope: Scope, ids: string[]): Promise<void> {
  await scope.db.run(sql`
    UPDATE photos SET owner_id = NULL
    WHERE id = ANY (${ids})
      AND NOT EXISTS (SELECT FROM request_photos WHERE photo_id = photos.id)
      AND NOT EXISTS (SELECT FROM profiles WHERE photo_id = photos.id)`);
  await addJob(scope, 'remove_ownerless_photos', {});
}

export function removeWriting(outer: Scope, ruling: Ruling, id: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    const { authorId } = await readRemovable(scope, id);
    if (authorId) await lockAccount(scope, authorId);
    // Read again under the lock: the author may have edited it, or another operator removed it.
    const { subject, content } = await readRemovable(scope, id);
    await REMOVERS[subject](scope, id);
    await discardPhotos(scope, content.photoIds);
    await recordDecision(scope, `remove_${subject}`, ruling, {
      personId: authorId,
      label: content.title,
      subjectId: id,
    });
  });
}

export function readPhotoOwner({ db }: Scope, id: string): Promise<{ ownerId: string }> {
  return db.one(
    sql`SELECT owner_id AS "ownerId" FROM photos WHERE id = ${id} AND owner_id IS NOT NULL`,
  );
}

/** Takes it from its owner's profile and from every request that shows it. */
export function removePhoto(outer: Scope, ruling: Ruling, id: string): Promise<void> {
  return inTransaction(outer, async (scope) => {
    await lockAccount(scope, (await readPhotoOwner(scope, id)).ownerId);
    const { ownerId } = await readPhotoOwner(scope, id);
    const request = await scope.db.first<{ title: string }>(sql`
      DELETE FROM request_photos USING requests r WHERE photo_id = ${id} AND r.id = request_id RETURNING title`);
    await scope.db.run(sql`UPDATE profiles SET photo_id = NULL WHERE photo_id = ${id}`);
    await discardPhotos(scope, [id]);
    await recordDecision(scope, 'remove_photo', ruling, {
      personId: ownerId,
      label: request?.title,
    });
  });
}
