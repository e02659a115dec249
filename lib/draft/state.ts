/** Requests being written. Each keystroke is saved, so nothing typed is ever lost. */
import type { Category } from '@racord/domain/categories';
import { category } from '@racord/domain/schemas/fields';
import type { ClientRequest } from '@racord/domain/schemas/requests';
import { WINDOW_PRESETS } from '@racord/domain/window';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';

import type { PhotoFiles } from '../device/types';
import { pinOf, savedPin } from '../places';
import { createSavedStore } from '../saved-state';

const draftPhoto = z.object({
  /** The name of its file on the phone, unless it has a `remoteUrl`. */
  key: z.string(),
  /** Set once it is uploaded. */
  photoId: z.string().optional(),
  remoteUrl: z.string().optional(),
});
export type DraftPhoto = z.output<typeof draftPhoto>;

const draft = z.object({
  /** The request that this draft changes, if it is an edit. */
  editing: z.string().optional(),
  /** The `Idempotency-Key`, drawn at the first try. */
  postKey: z.string().optional(),
  /** In an edit or a repost, the content that it began with. */
  unedited: z.string().optional(),
  category: category.optional(),
  title: z.string(),
  description: z.string(),
  photos: z.array(draftPhoto),
  pin: savedPin.optional(),
  address: z.string(),
  preset: z.enum(WINDOW_PRESETS).optional(),
  window: z.object({ windowStart: z.string(), windowEnd: z.string() }).optional(),
  phone: z.string(),
});
export type Draft = z.output<typeof draft>;

const drafts = z.object({
  /** An edit or a repost has an id of its own, so that it never overwrites a new request. */
  byId: z.record(z.string(), draft.optional().catch(undefined)),
  /** The draft for which the camera or library is open. */
  pickingFor: z.string().optional(),
});

export const NEW_DRAFT = 'new';

const EMPTY: Draft = { title: '', description: '', photos: [], address: '', phone: '' };

export const useDrafts = createSavedStore(
  { name: 'drafts', personal: true, version: 1, schema: drafts },
  { byId: {} },
);

export const getDraft = (id: string): Draft => useDrafts.getState().byId[id] ?? EMPTY;

export const useDraft = (id: string): Draft => useDrafts(({ byId }) => byId[id] ?? EMPTY);

export function changeDraft(id: string, changes: Partial<Draft>): void {
  useDrafts.setState(({ byId }) => ({ byId: { ...byId, [id]: { ...getDraft(id), ...changes } } }));
}

export async function discardDraft(files: PhotoFiles, id: string): Promise<void> {
  const { photos } = getDraft(id);
  useDrafts.setState(({ byId }) => ({ byId: { ...byId, [id]: undefined } }));
  await Promise.allSettled(photos.map(({ key }) => files.remove(key)));
}

const contentOf = ({ unedited, ...content }: Draft): string => JSON.stringify(content);

/** It holds something that the person chose or typed. */
export const hasWork = (draft: Draft | undefined): draft is Draft & { category: Category } =>
  draft?.category !== undefined &&
  hashKey([JSON.parse(draft.unedited ?? '{}')]) !== hashKey([{ ...draft, unedited: undefined }]);

/** Fills a draft in from a request, unless one is already under way, and gives its id. */
export function draftFrom(request: ClientRequest, purpose: 'edit' | 'repost'): string {
  const id = `${purpose}:${request.id}`;
  const { category, title, description, address, windowStart, windowEnd } = request;
  if (!hasWork(getDraft(id))) {
    changeDraft(id, {
      category,
      title,
      description,
      address,
      pin: pinOf(request),
      photos: request.photos.map((photo) => ({
        key: photo.id,
        photoId: photo.id,
        remoteUrl: photo.thumbnailUrl,
      })),
      ...(purpose === 'edit' && { editing: request.id, window: { windowStart, windowEnd } }),
    });
    changeDraft(id, { unedited: contentOf(getDraft(id)) });
  }
  return id;
}
