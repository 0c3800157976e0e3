import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import type { KeyValueStore } from '../ports/storage';

/** AsyncStorage rejects an empty batch, so those calls are skipped. */
export function createKeyValueStore(): KeyValueStore {
  // `multiGet` defers its native call, which would let a later write overtake it.
  const runExclusive = pLimit(1);

  return {
    async listKeys(prefix, { beforeKey, limit } = {}) {
      const keys = await runExclusive(() => AsyncStorage.getAllKeys());
      return keys
        .filter((key) => key.startsWith(prefix) && (beforeKey === undefined || key < beforeKey))
        .sort()
        .reverse()
        .slice(0, limit);
    },
    async getMany(keys) {
      if (keys.length === 0) return [];
      const entries = await runExclusive(() => AsyncStorage.multiGet(keys));
      return entries.map(([, value]) => value ?? null);
    },
    async setMany(entries) {
      if (entries.length > 0) await runExclusive(() => AsyncStorage.multiSet(entries));
    },
    async removeMany(keys) {
      if (keys.length > 0) await runExclusive(() => AsyncStorage.multiRemove(keys));
    },
  };
}
