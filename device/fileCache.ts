import { Directory, File, Paths } from 'expo-file-system';

import type { KeyValueStore } from '@/core/storage';

/** One file per key in the cache directory, which the system may empty at any time. */
export function createFileCache(): KeyValueStore {
  const directory = new Directory(Paths.cache, 'rainvane');

  return {
    async getItem(key) {
      const file = new File(directory, key);
      return file.exists ? file.text() : null;
    },

    async setItem(key, value) {
      directory.create({ idempotent: true });
      new File(directory, key).write(value);
    },

    async removeItem(key) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    },

    async getAllKeys() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
  };
}
