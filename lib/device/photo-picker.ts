/** Picks photos and fits them to the upload limits. */
import { LIMITS } from '@racord/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { i18n } from '../i18n';
import { showToast } from '../toasts';
import type { PhotoFiles } from './types';

export type PhotoSource = 'camera' | 'library';

const QUALITIES = [0.75, 0.55, 0.35, 0.2, 0.08];

const urisOf = ({ assets }: ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

/** Gives no photos, and says why, when the camera or library cannot be used. */
export async function choosePhotos(source: PhotoSource, most: number): Promise<string[]> {
  try {
    if (source === 'library') {
      return urisOf(
        await launchImageLibraryAsync({ allowsMultipleSelection: most > 1, selectionLimit: most }),
      );
    }
    if ((await requestCameraPermissionsAsync()).granted) return urisOf(await launchCameraAsync());
    showToast(i18n.t('photos.cameraDenied'));
  } catch {
    showToast(i18n.t('photos.unreadable'));
  }
  return [];
}

/** What was picked while Android had ended the app to free memory. */
export async function photosPickedWhileClosed(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}

/** Gives the address of an upright JPEG within the limits. The size is read after turning upright. */
export async function fitPhoto(files: PhotoFiles, sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const edge = Math.min(LIMITS.photoEdgePx, Math.max(original.width, original.height));
  const fitted = await context
    .resize(original.width >= original.height ? { width: edge } : { height: edge })
    .renderAsync();
  try {
    for (const compress of QUALITIES) {
      const { uri } = await fitted.saveAsync({ format: SaveFormat.JPEG, compress });
      if ((await files.read(uri)).size <= LIMITS.photoBytes) return uri;
    }
    throw new Error('The photo does not fit the size limit.');
  } finally {
    // Full-size bitmaps are too large to leave to the garbage collector.
    for (const native of [fitted, original, context]) native.release();
  }
}
