import type { SharedFiles } from '@/lib/device/types';

/** A browser downloads what a phone would share, and the app keeps no copy. */
export const downloads: SharedFiles = {
  async shareJson(name, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  removeAll: () => Promise.resolve(),
};
