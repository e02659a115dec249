/** Decodes an upload and encodes it afresh, which drops all metadata, GPS position included. */
import { LIMITS } from '@racord/domain/limits';
import sharp, { type Sharp } from 'sharp';

import { Refusal } from '../platform/errors';
import { isTooCostly } from './decoding-cost';
import type { PhotoSize } from './urls';

const THUMBNAIL_PX = 400;
const QUALITIES = [82, 65, 45, 25, 10];

// Only the decoders that we need ever see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);
sharp.concurrency(1);

const fitted = (image: Sharp, edge: number): Sharp =>
  image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

function unusable(cause: unknown): never {
  throw new Refusal('unusable_image', { cause });
}

async function decode(upload: Buffer): Promise<Sharp> {
  if (upload.length === 0) throw new Refusal('unusable_image');
  // Some phones write JPEGs that decode well, but with a warning. A cut-off file still fails.
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  if (isTooCostly(upload, await image.metadata().catch(unusable))) throw new Refusal('too_large');
  const { data, info } = await fitted(image, LIMITS.photoEdgePx)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unusable);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const pixels = await decode(upload);
  const thumbnail = await fitted(pixels.clone(), THUMBNAIL_PX).jpeg({ quality: 75 }).toBuffer();
  for (const quality of QUALITIES) {
    const full = await pixels.clone().jpeg({ quality }).toBuffer();
    if (full.length <= LIMITS.photoBytes) return { full, thumbnail };
  }
  throw new Refusal('too_large');
}
