import type { Photo } from '@racord/domain/schemas/photos';

import { call } from './client';

/** Time enough for a megabyte on one bar of signal. */
const UPLOAD_TIMEOUT_MS = 150_000;

export function uploadPhoto(jpeg: Blob): Promise<Photo> {
  const body = new FormData();
  body.append('file', jpeg);
  return call('POST', '/photos', { body, timeoutMs: UPLOAD_TIMEOUT_MS });
}
