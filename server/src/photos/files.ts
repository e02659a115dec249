import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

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
