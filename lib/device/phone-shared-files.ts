import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFiles } from './types';

const folder = (): Directory => new Directory(Paths.cache, 'shared');

export const phoneSharedFiles: SharedFiles = {
  // The file stays afterwards: on Android the chosen app may read it only after the sheet has closed.
  async shareJson(name, json) {
    folder().create({ idempotent: true });
    const file = new File(folder(), name);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json' });
  },
  async removeAll() {
    if (folder().exists) folder().delete();
  },
};
