import type { Photo } from '@racord/domain/schemas/photos';

import { call } from './client';

/** Time enough for a megabyte on one bar of signal. */
const UPLOAD_TIMEOUT_MS = 150_000;

export function uploadPhoto(file: Blob, signal: AbortSignal): Promise<Photo> {
  const body = new FormData();
  body.append('file', file);
  return call('POST', '/photos', { body, signal, timeoutMs: UPLOAD_TIMEOUT_MS });
}
