/** Learns from the server whether a draft whose reply was lost has been posted. */
import type { ClientRequest } from '@racord/domain/schemas/requests';
import { create } from 'zustand';

import { fetchPosted } from '../api/posting';
import type { PhotoFiles } from '../device/types';
import { dismissToast } from '../toasts';
import { contentOf, saysTheSame } from './content';
import { changeDraft, discardDraft, followRequest, getDraft } from './state';

/** By key. Not saved, so after a restart every key is in doubt until the server has been asked. */
export const usePostKeys = create<Record<string, 'sending' | 'not_posted' | undefined>>(() => ({}));

export interface Finished {
  draftId: string;
  request: ClientRequest;
  /** It was found by a later check, after the post had seemed to fail. */
  late?: boolean;
}

/** The last draft that became a request. Whichever screens are open then follow it. */
export const useFinished = create<{ last?: Finished }>(() => ({}));

export function finishDraft(files: PhotoFiles, finished: Finished): Promise<void> {
  useFinished.setState({ last: finished });
  return discardDraft(files, finished.draftId);
}

/** The draft's key belongs to `request`. If it was changed since, the person has still to choose. */
export async function markPosted(files: PhotoFiles, finished: Finished): Promise<void> {
  const { draftId, request } = finished;
  const draft = getDraft(draftId);
  const posted = [contentOf(request), draft.sent];
  if (posted.some((content) => content && saysTheSame(draft, content)))
    return finishDraft(files, finished);
  const original = draft.sent;
  changeDraft(draftId, { postedAs: request.id, original, postKey: undefined, sent: undefined });
  followRequest(draftId, request);
  // The failed post's Retry must not make that choice.
  dismissToast();
}

/**
 * Gives the request if the draft was posted. If not, the draft keeps its key: the call may yet
 * arrive, and the next try must not make a second request.
 */
export async function settleDraft(
  files: PhotoFiles,
  draftId: string,
  signal?: AbortSignal,
): Promise<ClientRequest | undefined> {
  const { postKey } = getDraft(draftId);
  if (!postKey) return undefined;
  const request = await fetchPosted(postKey, signal);
  if (!request) usePostKeys.setState((known) => ({ [postKey]: known[postKey] ?? 'not_posted' }));
  else if (getDraft(draftId).postKey === postKey)
    await markPosted(files, { draftId, request, late: true });
  return request;
}
