/** Turns a draft into exactly one request, however often it is tried. */
import {
  type ClientRequest,
  requestInput,
  type RequestInput,
} from '@racord/domain/schemas/requests';
import { randomUUID } from 'expo-crypto';

import { useResizing } from './photos';
import { changeDraft, getDraft } from './state';
import { uploadMissing, useUploads } from './uploads';
import { CallFailure, codeOf, fieldsOf } from '../api/failure';
import { editRequest, postRequest } from '../api/requests';
import type { PhotoFiles } from '../device/types';

export async function finishUploads(files: PhotoFiles, draftId: string): Promise<void> {
  await useResizing.getState().done;
  await uploadMissing(files, draftId);
  const failed = getDraft(draftId).photos.find(({ photoId }) => !photoId);
  if (failed) throw new CallFailure(codeOf(useUploads.getState()[failed.key]?.error));
}

async function inputWithAllPhotos(files: PhotoFiles, draftId: string): Promise<RequestInput> {
  await finishUploads(files, draftId);
  const draft = getDraft(draftId);
  return requestInput.parse({
    ...draft,
    ...draft.pin,
    ...draft.window,
    photoIds: draft.photos.map(({ photoId }) => photoId),
  });
}

function saysTheSame(request: ClientRequest, input: RequestInput): boolean {
  const stored = { ...request, photoIds: request.photos.map(({ id }) => id) };
  return JSON.stringify(stored, Object.keys(input)) === JSON.stringify(input);
}

async function save(draftId: string, input: RequestInput): Promise<ClientRequest> {
  const { editing, postKey = randomUUID() } = getDraft(draftId);
  if (editing) return editRequest(editing, input);
  changeDraft(draftId, { postKey });

  // After a lost reply, the key brings back the request of the earlier try.
  const request = await postRequest(input, postKey);
  const isDead = request.status === 'cancelled' || request.status === 'expired';
  if (saysTheSame(request, input) && !isDead) return request;
  if (request.actions.includes('edit')) return editRequest(request.id, input);
  changeDraft(draftId, { postKey: undefined });
  return save(draftId, input);
}

export async function submitDraft(files: PhotoFiles, draftId: string): Promise<ClientRequest> {
  try {
    return await save(draftId, await inputWithAllPhotos(files, draftId));
  } catch (error) {
    if (fieldsOf(error).photoIds !== 'unknown_photo') throw error;
    // The draft has outlived its uploads, which the server sweeps after a week.
    changeDraft(draftId, {
      photos: getDraft(draftId).photos.map((photo) =>
        photo.remoteUrl ? photo : { key: photo.key },
      ),
    });
    return save(draftId, await inputWithAllPhotos(files, draftId));
  }
}
