/** Adds photos to a draft and takes them out. */
import { LIMITS } from '@racord/domain/limits';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import {
  choosePhotos,
  fitPhoto,
  photosPickedWhileClosed,
  type PhotoSource,
} from '../device/photo-picker';
import type { PhotoFiles } from '../device/types';
import { i18n } from '../i18n';
import { showToast } from '../toasts';
import { changeDraft, getDraft, useDrafts } from './state';
import { upload } from './uploads';

/** Set while picked photos are being resized, before they show in the draft. */
export const useResizing = create<{ done?: Promise<void> }>(() => ({}));

const roomIn = (draftId: string): number =>
  LIMITS.photosPerRequest - getDraft(draftId).photos.length;

async function addPhoto(files: PhotoFiles, draftId: string, sourceUri: string): Promise<void> {
  const photo = { key: randomUUID() };
  await files.keep(photo.key, await fitPhoto(files, sourceUri));
  const draft = useDrafts.getState().byId[draftId];
  // The draft may have been discarded meanwhile.
  if (!draft) return files.remove(photo.key);
  changeDraft(draftId, { photos: [...draft.photos, photo] });
  void upload(files, draftId, photo);
}

async function addPhotos(files: PhotoFiles, draftId: string, sourceUris: string[]): Promise<void> {
  const room = roomIn(draftId);
  if (sourceUris.length > room) showToast(i18n.t('field.too_many_photos'));
  for (const uri of sourceUris.slice(0, room)) {
    await addPhoto(files, draftId, uri).catch(() => showToast(i18n.t('photos.unreadable')));
  }
}

async function receive(files: PhotoFiles, draftId: string, sourceUris: string[]): Promise<void> {
  useDrafts.setState({ pickingFor: undefined });
  const done = addPhotos(files, draftId, sourceUris);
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

export async function recoverPickedPhotos(files: PhotoFiles): Promise<void> {
  const { pickingFor } = useDrafts.getState();
  if (pickingFor) await receive(files, pickingFor, await photosPickedWhileClosed());
}

export function removePhoto(files: PhotoFiles, draftId: string, key: string): Promise<void> {
  changeDraft(draftId, { photos: getDraft(draftId).photos.filter((photo) => photo.key !== key) });
  return files.remove(key);
}
