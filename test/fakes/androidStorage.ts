import AsyncStorage from '@react-native-async-storage/async-storage';

import storageLimits from '@/constants/storageLimits.json';

const MAX_ENTRY_BYTES = 2 * 2 ** 20;

/**
 * Replaces AsyncStorage with one that behaves like Android's: values are stored as UTF-8, a write beyond the
 * total fails, and an entry over 2 MB fails only when it is read. Its `beforeWrite` may throw to fail a write.
 */
export function installAndroidStorage() {
  const entries = new Map();
  const getByteCount = () => [...entries.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  const storage = { entries, getByteCount, beforeWrite: () => {} };
  Object.assign(AsyncStorage, {
    getAllKeys: async () => [...entries.keys()],
    async getItem(key) {
      if (entries.get(key)?.length > MAX_ENTRY_BYTES) throw new Error('Row too big to fit into CursorWindow');
      return entries.get(key)?.toString() ?? null;
    },
    async setItem(key, value) {
      storage.beforeWrite();
      const bytes = Buffer.from(value);
      if (getByteCount() + bytes.length > storageLimits.totalMb * 2 ** 20)
        throw new Error('database or disk is full');
      entries.set(key, bytes);
    },
    removeItem: (key) => AsyncStorage.multiRemove([key]),
    async multiRemove(keys) {
      storage.beforeWrite();
      keys.forEach((key) => entries.delete(key));
    },
    clear: async () => entries.clear(),
  });
  return storage;
}
