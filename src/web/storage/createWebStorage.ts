import type { ClipStorage, KeyValueStore } from '../../ports/storage';
import { finalizeClip } from '../recording/finalizeClip';
import { createClipFileStore, type ClipFileStore } from './clipFileStore';
import { createDatabase } from './database';
import { createKeyValueStore } from './keyValueStore';
import { createQuotaMonitor } from './quotaMonitor';

export interface WebStorage {
  keyValueStore: KeyValueStore;
  clipStorage: ClipStorage;
  clipFileStore: ClipFileStore;
}

export function createWebStorage(): WebStorage {
  const database = createDatabase();
  const clipFileStore = createClipFileStore(database);

  return {
    keyValueStore: createKeyValueStore(database),
    clipFileStore,
    clipStorage: {
      getFreeBytes: createQuotaMonitor(database).getFreeBytes,
      getUsedBytes: clipFileStore.getUsedBytes,
      deleteClip: clipFileStore.deleteClip,
      listDirectories: clipFileStore.listDirectories,
      deleteDirectories: clipFileStore.deleteDirectories,
      probeClip: (filePath) => finalizeClip(clipFileStore, filePath),
      async openClip(filePath) {
        const file = await clipFileStore.readFile(filePath);
        if (!file) return null;
        const uri = URL.createObjectURL(file);
        return { uri, release: () => URL.revokeObjectURL(uri) };
      },
    },
  };
}
