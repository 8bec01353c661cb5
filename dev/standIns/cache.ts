import type { KeyValueStore } from '@/core/storage';

const KEY_PREFIX = 'cache/';

/** expo-file-system has no web implementation, so cache files live in `localStorage`. */
export const browserCache: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
};
