/** Uploads a draft's photos one by one, so that a weak signal finishes some instead of none. */
import { create } from 'zustand';

import { uploadPhoto } from '../api/photos';
import type { PhotoFiles } from '../device/types';
import type { DraftPhoto } from './content';
import { changeDraft, getDraft, GUEST_DRAFT, useDrafts } from './state';

type Upload = { running: Promise<void>; error?: never } | { running?: never; error: unknown };

/** By photo key. Not saved: after a restart, a photo without an id is simply sent again. */
export const useUploads = create<Record<string, Upload | undefined>>(() => ({}));

let queue = Promise.resolve();

/** A photo that leaves its draft ends its upload, so that the next one does not wait behind it. */
async function send(files: PhotoFiles, draftId: string, key: string): Promise<void> {
  const isWanted = (): boolean => getDraft(draftId).photos.some((photo) => photo.key === key);
  if (!isWanted()) return;
  const attempt = new AbortController();
  const stopWatching = useDrafts.subscribe(() => {
    if (!isWanted()) attempt.abort();
  });
  try {
    const { id } = await uploadPhoto(await files.read(await files.uriOf(key)), attempt.signal);
    const photos = getDraft(draftId).photos.map((photo) =>
      photo.key === key ? { key, photoId: id } : photo,
    );
    changeDraft(draftId, { photos });
  } finally {
    stopWatching();
  }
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

/** A guest's photos stay on the phone until there is an account to upload them to. */
export const canUpload = (draftId: string): boolean => draftId !== GUEST_DRAFT;

export async function uploadMissing(files: PhotoFiles, draftId: string): Promise<void> {
  if (!canUpload(draftId)) return;
  const missing = getDraft(draftId).photos.filter(({ photoId }) => !photoId);
  await Promise.all(missing.map((photo) => upload(files, draftId, photo)));
}
