/** Adds photos to a draft and takes them out. */
import { LIMITS } from '@racord/domain/limits';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import {
  choosePhotos,
  fitPhoto,
  photosPickedWhileClosed,
  type PhotoSource,
  type PickedPhoto,
} from '../device/photo-picker';
import type { PhotoFiles } from '../device/types';
import { i18n } from '../i18n';
import { showToast } from '../toasts';
import { changeDraft, findDraft, getDraft, useDrafts } from './state';
import { canUpload, upload } from './uploads';

/** Set while picked photos are being resized, before they show in the draft. */
export const useResizing = create<{ done?: Promise<void> }>(() => ({}));

const roomIn = (draftId: string): number =>
  LIMITS.photosPerRequest - getDraft(draftId).photos.length;

async function addPhoto(files: PhotoFiles, draftId: string, picked: PickedPhoto): Promise<void> {
  const photo = { key: randomUUID() };
  await files.keep(photo.key, await fitPhoto(files, picked));
  const draft = findDraft(draftId);
  // The draft may have been discarded meanwhile.
  if (!draft) return files.remove(photo.key);
  changeDraft(draftId, { photos: [...draft.photos, photo] });
  if (canUpload(draftId)) void upload(files, draftId, photo);
}

async function addPhotos(files: PhotoFiles, draftId: string, picked: PickedPhoto[]): Promise<void> {
  const room = roomIn(draftId);
  if (picked.length > room) showToast(i18n.t('field.too_many_photos'));
  for (const one of picked.slice(0, room)) {
    await addPhoto(files, draftId, one).catch(() => showToast(i18n.t('photos.unreadable')));
  }
}

async function receive(files: PhotoFiles, draftId: string, picked: PickedPhoto[]): Promise<void> {
  useDrafts.setState({ pickingFor: undefined });
  const done = addPhotos(files, draftId, picked);
  useResizing.setState({ done });
  await done;
  useResizing.setState({ done: undefined });
}

export async function pickPhotosFor(
  files: PhotoFiles,
  draftId: string,
  source: PhotoSource,
): Promise<void> {
  useDrafts.setState({ pickingFor: draftId });
  await receive(files, draftId, await choosePhotos(source, roomIn(draftId)));
}

/** For a draft that was reopened because the system closed the app behind the camera or library. */
export async function recoverPickedPhotos(files: PhotoFiles, draftId: string): Promise<void> {
  if (useDrafts.getState().pickingFor !== draftId) return;
  const picked = await photosPickedWhileClosed().catch(() => []);
  if (picked.length === 0) showToast(i18n.t('photos.lost'));
  await receive(files, draftId, picked);
}

export function removePhoto(files: PhotoFiles, draftId: string, key: string): Promise<void> {
  changeDraft(draftId, { photos: getDraft(draftId).photos.filter((photo) => photo.key !== key) });
  return files.remove(key);
}
