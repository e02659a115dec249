/** A photo's id is a random UUID, which is what makes its address impossible to guess. */
import type { Photo } from '@racord/domain/schemas/photos';

import type { Config } from '../config';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const PHOTOS_PREFIX = '/photos/';

/** Spread over 256 folders, so that none grows huge. */
export function photoPath(id: string, size: PhotoSize): string {
  return `${id.slice(0, 2)}/${id}-${size}.jpg`;
}

export function photoUrls({ PUBLIC_URL }: Config, id: string): Photo {
  const urlOf = (size: PhotoSize): string => PUBLIC_URL + PHOTOS_PREFIX + photoPath(id, size);
  return { id, url: urlOf('full'), thumbnailUrl: urlOf('thumbnail') };
}

export function avatarUrl(config: Config, id: string | null): string | null {
  return id && photoUrls(config, id).thumbnailUrl;
}
