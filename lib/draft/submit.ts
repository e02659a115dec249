/** Turns a draft into exactly one request, however often it is tried. */
import type { ClientRequest } from '@racord/domain/schemas/requests';
import { randomUUID } from 'expo-crypto';

import { CallFailure, codeOf, fieldsOf, isRefusal, isWorthRetrying } from '../api/failure';
import { editRequest, fetchOwnRequest, fetchPosted, postRequest } from '../api/posting';
import { takeStep } from '../api/request-steps';
import { requestIf } from '../api/requests';
import { serverNow } from '../clock';
import type { PhotoFiles } from '../device/types';
import { contentOf, draftContent, inputOf, saysTheSame } from './content';
import { useResizing } from './photos';
import { finishDraft, markPosted, usePostKeys } from './settle';
import { changeDraft, getDraft } from './state';
import { windowOf } from './steps';
import { uploadMissing, useUploads } from './uploads';

export async function finishUploads(files: PhotoFiles, draftId: string): Promise<void> {
  await useResizing.getState().done;
  await uploadMissing(files, draftId);
  const failed = getDraft(draftId).photos.find(({ photoId }) => !photoId);
  if (failed) throw new CallFailure(codeOf(useUploads.getState()[failed.key]?.error));
}

/** A mutation's `recover` for one call of several: `ask` gives the request if it did its work. */
function orAsk<Reply>(
  attempt: Promise<Reply>,
  ask: () => Promise<Reply | undefined>,
): Promise<Reply> {
  return attempt.catch(async (failure: unknown) => {
    const request = isWorthRetrying(failure) ? await ask().catch(() => undefined) : undefined;
    if (!request) throw failure;
    return request;
  });
}

/** A request that is posted again while it is still someone's is taken from them first. */
async function cancelIfAssigned(id: string): Promise<void> {
  const { status, backedOut, windowStart } = await fetchOwnRequest(id);
  if (status !== 'assigned') return;
  // Nobody has failed to come before the window has begun.
  const reason = backedOut || new Date(windowStart) > serverNow() ? 'backed_out' : 'no_show';
  await orAsk(takeStep(id, 'cancel', { reason }), () =>
    requestIf<ClientRequest>(id, (request) => request.status === 'cancelled'),
  );
}

async function post(files: PhotoFiles, draftId: string): Promise<void> {
  const draft = getDraft(draftId);
  const { repostOf, postKey = randomUUID() } = draft;
  const content = draftContent.parse({ ...draft, window: windowOf(draft, serverNow()) });
  const input = { ...inputOf(content), repostOf };
  const isAsBefore = !draft.postKey || (draft.sent && saysTheSame(draft, draft.sent));

  usePostKeys.setState({ [postKey]: 'sending' });
  try {
    if (repostOf) await cancelIfAssigned(repostOf);
    changeDraft(draftId, {
      postKey,
      window: content.window,
      sent: isAsBefore ? content : undefined,
    });
    // With a key that was used before, the reply is the request of the try that got through.
    const request = await orAsk(postRequest(input, postKey), () => fetchPosted(postKey));
    await markPosted(files, { draftId, request });
  } catch (failure) {
    // A first try that was refused leaves nothing in doubt.
    if (isRefusal(failure)) changeDraft(draftId, { postKey: draft.postKey });
    throw failure;
  } finally {
    usePostKeys.setState({ [postKey]: undefined });
  }
}

async function send(files: PhotoFiles, draftId: string): Promise<void> {
  await finishUploads(files, draftId);
  const draft = getDraft(draftId);
  const id = draft.editing ?? draft.postedAs;
  if (!id) return post(files, draftId);
  const edited = await orAsk(editRequest(id, inputOf(draft)), () =>
    requestIf<ClientRequest>(id, (request) => saysTheSame(draft, contentOf(request))),
  );
  await finishDraft(files, { draftId, request: edited });
}

/** Saves the draft over the request that it belongs to, or else posts it. */
export async function submitDraft(files: PhotoFiles, draftId: string): Promise<void> {
  try {
    await send(files, draftId);
  } catch (error) {
    if (fieldsOf(error).photoIds !== 'unknown_photo') throw error;
    // The draft has outlived its uploads, which the server sweeps after a week.
    changeDraft(draftId, {
      photos: getDraft(draftId).photos.map((photo) =>
        photo.remoteUrl ? photo : { key: photo.key },
      ),
    });
    await send(files, draftId);
  }
}
