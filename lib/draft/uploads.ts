/** Uploads a draft's photos one by one, so that a weak signal finishes some instead of none. */
import { create } from 'zustand';

import { changeDraft, type DraftPhoto, getDraft } from './state';
import { uploadPhoto } from '../api/photos';
import type { PhotoFiles } from '../device/types';

type Upload = { running: Promise<void>; error?: never } | { running?: never; error: unknown };

/** By photo key. Not saved: after a restart, a photo without an id is simply sent again. */
export const useUploads = create<Record<string, Upload | undefined>>(() => ({}));

let queue = Promise.resolve();

async function send(files: PhotoFiles, draftId: string, key: string): Promise<void> {
  const isWanted = (): boolean => getDraft(draftId).photos.some((photo) => photo.key === key);
  if (!isWanted()) return;
  const { id } = await uploadPhoto(await files.read(await files.uriOf(key)));
  const photos = getDraft(draftId).photos.map((photo) =>
    photo.key === key ? { key, photoId: id } : photo,
  );
  if (isWanted()) changeDraft(draftId, { photos });
}

/** Never rejects: a failure becomes the photo's own state. */
export function upload(files: PhotoFiles, draftId: string, { key }: DraftPhoto): Promise<void> {
  const underWay = useUploads.getState()[key]?.running;
  if (underWay) return underWay;
  queue = queue
    .then(() => send(files, draftId, key))
    .then(
      () => useUploads.setState({ [key]: undefined }),
      (error: unknown) => useUploads.setState({ [key]: { error } }),
    );
  useUploads.setState({ [key]: { running: queue } });
  return queue;
}

export async function uploadMissing(files: PhotoFiles, draftId: string): Promise<void> {
  const missing = getDraft(draftId).photos.filter(({ photoId }) => !photoId);
  await Promise.all(missing.map((photo) => upload(files, draftId, photo)));
}
