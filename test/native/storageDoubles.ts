import { sumBy, uniq } from 'es-toolkit';

import type { Disk } from './system';

type Callback<T = never> = (errors?: { message: string }[], result?: T) => void;

/** The native module of AsyncStorage. The library's batching runs on top of it. */
export function createAsyncStorageDouble({ keyValues }: Disk) {
  return {
    getAllKeys: (callback: Callback<string[]>) => callback(undefined, [...keyValues.keys()]),
    multiGet(keys: string[], callback: Callback<[string, string | null][]>) {
      callback(
        undefined,
        keys.map((key) => [key, keyValues.get(key) ?? null]),
      );
    },
    multiSet(entries: [string, string][], callback: Callback) {
      entries.forEach(([key, value]) => keyValues.set(key, value));
      callback();
    },
    multiRemove(keys: string[], callback: Callback) {
      keys.forEach((key) => keyValues.delete(key));
      callback(keys.length === 0 ? [{ message: 'Invalid key' }] : undefined);
    },
  };
}

/** The used parts of `expo-file-system` and `expo-file-system/legacy`. */
export function createFileSystemDouble(disk: Disk) {
  return {
    get documentDirectory() {
      return `file://${encodeURI(disk.documentPath)}`;
    },
    Paths: {
      get availableDiskSpace() {
        return disk.freeBytes;
      },
      info: (uri: string) => ({ exists: disk.listFilesUnder(uri).length > 0 }),
    },
    async getInfoAsync(uri: string) {
      const paths = disk.listFilesUnder(uri);
      if (paths.length === 0) return { exists: false };
      return { exists: true, size: sumBy(paths, (path) => disk.files.get(path)!.sizeBytes) };
    },
    async readDirectoryAsync(uri: string) {
      const paths = disk.listFilesUnder(uri);
      if (paths.length === 0) throw new Error(`Cannot read directory "${uri}".`);
      const depth = disk.toRelativePath(uri).split('/').length;
      return uniq(paths.map((path) => path.split('/')[depth]));
    },
    async deleteAsync(uri: string, { idempotent = false } = {}) {
      const paths = disk.listFilesUnder(uri);
      if (paths.length === 0 && !idempotent) throw new Error(`"${uri}" does not exist.`);
      paths.forEach((path) => disk.files.delete(path));
    },
  };
}
