import type { KeyValueStorage } from '@/lib/device/types';

/** Session storage survives a reload and belongs to one tab, which makes each tab its own phone. */
export const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
