import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from './types';

// Drafts hold names, not paths: iOS moves the app's folders at every update.
const draftFolder = (): Directory => new Directory(Paths.document, 'draft-photos');
const fileNamed = (name: string): File => new File(draftFolder(), `${name}.jpg`);

/** Where the picker and the manipulator leave their own copies. */
const SCRATCH_FOLDERS = ['ImagePicker', 'ImageManipulator'];

function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const phonePhotoFiles: PhotoFiles = {
  async keep(name, sourceUri) {
    draftFolder().create({ idempotent: true });
    await new File(sourceUri).move(fileNamed(name));
  },
  uriOf: async (name) => fileNamed(name).uri,
  read: async (uri) => new File(uri),
  remove: async (name) => discard(fileNamed(name)),
  async removeAll(spared = []) {
    const sparedNames = spared.map((name) => fileNamed(name).name);
    const kept = draftFolder().exists ? draftFolder().list() : [];
    for (const file of kept) if (!sparedNames.includes(file.name)) discard(file);
    for (const name of SCRATCH_FOLDERS) discard(new Directory(Paths.cache, name));
    await Image.clearDiskCache();
  },
};
