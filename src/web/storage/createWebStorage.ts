import type { ClipStorage, KeyValueStore } from '../../ports/storage';
import { finalizeClip } from '../recording/finalizeClip';
import { createClipFileStore, type ClipFileStore } from './clipFileStore';
import { createDatabase } from './database';
import { createKeyValueStore } from './keyValueStore';
import { createQuotaMonitor } from './quotaMonitor';

/** Room for the longest clip and its remuxed copy. */
const QUOTA_PROBE_BYTES = 10_000_000;

export interface WebStorage {
  keyValueStore: KeyValueStore;
  clipStorage: ClipStorage;
  clipFileStore: ClipFileStore;
}

export function createWebStorage(): WebStorage {
  const quotaMonitor = createQuotaMonitor(writeQuotaProbe);
  const database = createDatabase(quotaMonitor.reportQuotaExceeded);
  const clipFileStore = createClipFileStore(database);

  async function writeQuotaProbe() {
    await database.runWrite(['quotaProbes'], (transaction) =>
      transaction.objectStore('quotaProbes').put(new Blob([new ArrayBuffer(QUOTA_PROBE_BYTES)]), 0),
    );
    await database.runWrite(['quotaProbes'], (transaction) =>
      transaction.objectStore('quotaProbes').clear(),
    );
  }

  return {
    keyValueStore: createKeyValueStore(database),
    clipFileStore,
    clipStorage: {
      getFreeBytes: quotaMonitor.getFreeBytes,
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
