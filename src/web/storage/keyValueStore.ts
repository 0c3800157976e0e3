import type { KeyValueStore } from '../../ports/storage';
import type { Database } from './database';

export function createKeyValueStore(database: Database): KeyValueStore {
  async function openRecords() {
    return (await database.connect()).transaction('records').store;
  }

  return {
    async listKeys(prefix, { beforeKey, limit } = {}) {
      const prefixEnd = `${prefix}\uffff`;
      const upperBound = beforeKey !== undefined && beforeKey < prefixEnd ? beforeKey : prefixEnd;
      if (upperBound <= prefix) return [];

      const range = IDBKeyRange.bound(prefix, upperBound, false, true);
      const records = await openRecords();
      // A cursor costs one round trip per key, so it pays off only for a bounded page.
      if (limit === undefined) return (await records.getAllKeys(range)).reverse();

      const keys: string[] = [];
      let cursor = await records.openKeyCursor(range, 'prev');
      while (cursor && keys.length < limit) {
        keys.push(cursor.key);
        cursor = await cursor.continue();
      }
      return keys;
    },

    async getMany(keys) {
      const records = await openRecords();
      return Promise.all(keys.map(async (key) => (await records.get(key)) ?? null));
    },

    setMany: (entries) =>
      database.runWrite(['records'], (transaction) => {
        const records = transaction.objectStore('records');
        return Promise.all(entries.map(([key, value]) => records.put(value, key)));
      }),

    removeMany: (keys) =>
      database.runWrite(['records'], (transaction) => {
        const records = transaction.objectStore('records');
        return Promise.all(keys.map((key) => records.delete(key)));
      }),
  };
}
