/** Picks photos and fits them to the upload limits. */
import { LIMITS } from '@racord/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { i18n } from '../i18n';
import { showToast } from '../toasts';
import type { PhotoFiles } from './types';

export type PhotoSource = 'camera' | 'library';

export type PickedPhoto = Pick<ImagePickerAsset, 'uri' | 'mimeType'>;

const QUALITIES = [0.75, 0.55, 0.35, 0.2, 0.08];

/**
 * JPEG turns what is transparent black, and on a phone the manipulator cannot paint a background.
 * So a picture that may be transparent travels as WebP, and the server makes it a JPEG on white.
 */
const formatFor = ({ mimeType = '' }: PickedPhoto): SaveFormat =>
  /png|webp|gif|avif/.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;

/** Gives no photos, and says why, when the camera or library cannot be used. */
export async function choosePhotos(source: PhotoSource, most: number): Promise<PickedPhoto[]> {
  try {
    if (source === 'library') {
      const options = { allowsMultipleSelection: most > 1, selectionLimit: most };
      return (await launchImageLibraryAsync(options)).assets ?? [];
    }
    if ((await requestCameraPermissionsAsync()).granted)
      return (await launchCameraAsync()).assets ?? [];
    showToast(i18n.t('photos.cameraDenied'));
  } catch {
    showToast(i18n.t('photos.unreadable'));
  }
  return [];
}

/** What was picked while Android had closed the app's screen. If it ended the process, nothing. */
export async function photosPickedWhileClosed(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}

/** Gives the address of an upright picture within the limits. The size is read after turning upright. */
export async function fitPhoto(files: PhotoFiles, picked: PickedPhoto): Promise<string> {
  const context = ImageManipulator.manipulate(picked.uri);
  const original = await context.renderAsync();
  const edge = Math.min(LIMITS.photoEdgePx, Math.max(original.width, original.height));
  const fitted = await context
    .resize(original.width >= original.height ? { width: edge } : { height: edge })
    .renderAsync();
  try {
    for (const compress of QUALITIES) {
      const { uri } = await fitted.saveAsync({ format: formatFor(picked), compress });
      if ((await files.read(uri)).size <= LIMITS.photoBytes) return uri;
    }
    throw new Error('The photo does not fit the size limit.');
  } finally {
    // Full-size bitmaps are too large to leave to the garbage collector.
    for (const native of [fitted, original, context]) native.release();
  }
}
