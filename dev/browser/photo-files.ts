import type { PhotoFiles } from '@/lib/device/types';

// A window's name lasts as long as its tab. Photos are too large for session storage.
window.name ||= crypto.randomUUID();

const folder = (): Promise<Cache> => caches.open(window.name);

export const tabPhotoFiles: PhotoFiles = {
  keep: async (name, sourceUri) => (await folder()).put(`/${name}`, await fetch(sourceUri)),
  async uriOf(name) {
    const kept = await (await folder()).match(`/${name}`);
    if (!kept) throw new Error(`No draft photo is named ${name}.`);
    return URL.createObjectURL(await kept.blob());
  },
  read: async (uri) => (await fetch(uri)).blob(),
  async remove(name) {
    await (await folder()).delete(`/${name}`);
  },
  async removeAll(spared = []) {
    const kept = await folder();
    for (const { url } of await kept.keys())
      if (!spared.some((name) => url.endsWith(`/${name}`))) await kept.delete(url);
    if (spared.length === 0) await caches.delete(window.name);
  },
};
