/** Requests being written. Each keystroke is saved, so nothing typed is ever lost. */
import type { Category } from '@racord/domain/categories';
import type { ClientRequest } from '@racord/domain/schemas/requests';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import type { PhotoFiles } from '../device/types';
import { createSavedStore } from '../saved-state';
import { contentOf, type DraftContent, draftContent, saysTheSame, untouchedParts } from './content';

const draft = draftContent.extend({
  /** What it was filled in with, before the person changed anything. */
  original: draftContent.optional(),
  /** The person has chosen the window's end, so it no longer follows the start. */
  endIsSet: z.boolean().optional(),
  /** The request that it changes, if it is an edit. */
  editing: z.string().optional(),
  /** The request that it repeats. */
  repostOf: z.string().optional(),
  /** The `Idempotency-Key`. A draft that has one may have been posted. */
  postKey: z.string().optional(),
  /** What was sent with that key, if every try sent the same. */
  sent: draftContent.optional(),
  /** The request that it turned out to be, before the person's last changes. */
  postedAs: z.string().optional(),
});
export type Draft = z.output<typeof draft>;

const drafts = z.object({
  /** An edit or a repost has an id of its own, so that it never overwrites a new request. */
  byId: z.record(z.string(), draft.optional().catch(undefined)),
  /** The draft for which the camera or library is open. */
  pickingFor: z.string().optional(),
});

export const NEW_DRAFT = 'new';
/** Apart from the others, which may belong to an account whose sign-in has expired. */
export const GUEST_DRAFT = 'guest';

const BLANK: Draft = draftContent.parse({});

/** Version 1 kept `original` as JSON text, and a repost's source only in the draft's id. */
function fromVersion1(saved: unknown): unknown {
  const old = z.looseObject({ unedited: z.string().optional() });
  const { data } = z.looseObject({ byId: z.record(z.string(), old) }).safeParse(saved);
  const upgraded = Object.entries(data?.byId ?? {}).map(([id, { unedited, ...rest }]) => {
    const original: unknown = unedited && JSON.parse(unedited);
    return [id, { ...rest, original, repostOf: /^repost:(.+)/.exec(id)?.[1] }] as const;
  });
  return { ...data, byId: Object.fromEntries(upgraded) };
}

export const useDrafts = createSavedStore(
  { name: 'drafts', personal: true, version: 2, schema: drafts, migrate: fromVersion1 },
  { byId: {} },
);

export const findDraft = (id: string): Draft | undefined => useDrafts.getState().byId[id];

export const getDraft = (id: string): Draft => findDraft(id) ?? BLANK;

/** Redraws only when what `select` picks has changed, so a keystroke elsewhere costs nothing. */
export function useDraft<Picked>(id: string, select: (draft: Draft) => Picked): Picked {
  // The steps of a draft that has gone keep showing it while they close.
  const last = useRef(BLANK);
  return useDrafts(useShallow(({ byId }) => select((last.current = byId[id] ?? last.current))));
}

export function setDraft(id: string, next: Draft | undefined): void {
  useDrafts.setState(({ byId }) => ({ byId: { ...byId, [id]: next } }));
}

/** A change that comes after the draft was posted or discarded does not bring it back. */
export function changeDraft(id: string, changes: Partial<Draft>): void {
  const current = findDraft(id);
  if (current) setDraft(id, { ...current, ...changes });
}

export async function discardDraft(files: PhotoFiles, id: string): Promise<void> {
  const { photos } = getDraft(id);
  setDraft(id, undefined);
  await Promise.allSettled(photos.map(({ key }) => files.remove(key)));
}

/** The person has changed it, and it is more than a category. */
export const hasWork = (draft: Draft | undefined): draft is Draft & { category: Category } =>
  draft?.category !== undefined &&
  [draft.title, draft.description, draft.address, draft.photos].some(({ length }) => length > 0) &&
  !saysTheSame(draft, draft.original ?? BLANK);

/** Fills a draft in, unless it is already under way. */
export function beginDraft(id: string, given: Partial<DraftContent>, links?: Partial<Draft>): void {
  if (hasWork(findDraft(id))) return;
  const original = { ...BLANK, ...given };
  setDraft(id, { ...original, ...links, original });
}

/** Begins a draft from a request, and gives its id. A repost needs a window of its own. */
export function draftFrom(request: ClientRequest, purpose: 'edit' | 'repost'): string {
  const id = `${purpose}:${request.id}`;
  const content = contentOf(request);
  if (purpose === 'edit') beginDraft(id, content, { editing: request.id, endIsSet: true });
  else
    beginDraft(id, { ...content, preset: undefined, window: undefined }, { repostOf: request.id });
  return id;
}

/** Takes over what has changed in the request meanwhile, so that saving the draft does not undo it. */
export function followRequest(id: string, request: ClientRequest): void {
  const current = getDraft(id);
  const latest = contentOf(request);
  const taken = current.original && untouchedParts(current, current.original, latest);
  changeDraft(id, { ...taken, original: latest });
}

/** The guest's draft becomes the account's. One that the account had begun is kept beside it. */
export function adoptGuestDraft(): void {
  const { [GUEST_DRAFT]: adopted, [NEW_DRAFT]: earlier } = useDrafts.getState().byId;
  setDraft(GUEST_DRAFT, undefined);
  if (!hasWork(adopted)) return;
  if (hasWork(earlier)) setDraft(randomUUID(), earlier);
  setDraft(NEW_DRAFT, adopted);
}
