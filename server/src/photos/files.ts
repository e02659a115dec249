import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { LIMITS } from '@racord/domain/limits';

import type { Config } from '../config';
import { PHOTO_SIZES, photoPath, type PhotoSize } from './urls';

export async function writePhoto(
  config: Config,
  id: string,
  jpegs: Record<PhotoSize, Buffer>,
): Promise<void> {
  for (const size of PHOTO_SIZES) {
    const path = join(config.PHOTO_DIR, photoPath(id, size));
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, jpegs[size], { flush: true });
  }
}

export async function removePhoto(config: Config, id: string): Promise<void> {
  for (const size of PHOTO_SIZES) {
    await rm(join(config.PHOTO_DIR, photoPath(id, size)), { force: true });
  }
}

/** Writes and removes a photo's worth of bytes, since a full disk shows in no other way. */
export async function canStorePhotos(config: Config): Promise<boolean> {
  const id = randomUUID();
  const blank = { full: Buffer.alloc(LIMITS.photoBytes), thumbnail: Buffer.alloc(0) };
  try {
    await writePhoto(config, id, blank).finally(() => removePhoto(config, id));
    return true;
  } catch {
    return false;
  }
}
