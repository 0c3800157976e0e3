import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import type { KeyValueStore } from '../ports/storage';

/** AsyncStorage rejects an empty batch, so those calls are skipped. */
export function createKeyValueStore(): KeyValueStore {
  // `multiGet` defers its native call, which would let a later write overtake it.
  const runExclusive = pLimit(1);
  /** Greatest first. AsyncStorage has no range query, so each page would read every key. */
  let cachedKeys: string[] | null = null;

  async function readKeys() {
    cachedKeys ??= [...(await AsyncStorage.getAllKeys())].sort().reverse();
    return cachedKeys;
  }

  function writeEntries(entries: [string, string][]) {
    if (!entries.every(([key]) => cachedKeys?.includes(key))) cachedKeys = null;
    return AsyncStorage.multiSet(entries);
  }

  function removeKeys(keys: string[]) {
    cachedKeys = null;
    return AsyncStorage.multiRemove(keys);
  }

  return {
    async listKeys(prefix, { beforeKey, limit } = {}) {
      const keys = await runExclusive(readKeys);
      return keys
        .filter((key) => key.startsWith(prefix) && (beforeKey === undefined || key < beforeKey))
        .slice(0, limit);
    },
    async getMany(keys) {
      if (keys.length === 0) return [];
      const entries = await runExclusive(() => AsyncStorage.multiGet(keys));
      return entries.map(([, value]) => value ?? null);
    },
    async setMany(entries) {
      if (entries.length > 0) await runExclusive(writeEntries, entries);
    },
    async removeMany(keys) {
      if (keys.length > 0) await runExclusive(removeKeys, keys);
    },
  };
}
