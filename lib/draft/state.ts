/** Requests being written. Each keystroke is saved, so nothing typed is ever lost. */
import type { Category } from '@racord/domain/categories';
import type { Pin } from '@racord/domain/schemas/location';
import type { ClientRequest } from '@racord/domain/schemas/requests';
import type { TimeWindow, WindowPreset } from '@racord/domain/window';

import type { PhotoFiles } from '../device/types';
import { pinOf } from '../places';
import { createSavedStore } from '../saved-state';

export interface DraftPhoto {
  /** The name of its file on the phone, unless it has a `remoteUrl`. */
  key: string;
  remoteUrl?: string;
  /** Set once it is uploaded. */
  photoId?: string;
}

export interface Draft {
  /** The request that this draft changes, if it is an edit. */
  editing?: string;
  /** The `Idempotency-Key`, drawn at the first try. */
  postKey?: string;
  /** In an edit or a repost, the content that it began with. */
  unedited?: string;
  category?: Category;
  title: string;
  description: string;
  photos: DraftPhoto[];
  pin?: Pin;
  address: string;
  preset?: WindowPreset;
  window?: TimeWindow;
  phone: string;
}

interface Drafts {
  /** An edit or a repost has an id of its own, so that it never overwrites a new request. */
  byId: Record<string, Draft | undefined>;
  /** The draft for which the camera or library is open. */
  pickingFor?: string;
}

export const NEW_DRAFT = 'new';

const EMPTY: Draft = { title: '', description: '', photos: [], address: '', phone: '' };

export const useDrafts = createSavedStore<Drafts>({ name: 'drafts', personal: true }, { byId: {} });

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
  draft?.category !== undefined && draft.unedited !== contentOf(draft);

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
