import { Paths } from 'expo-file-system';
// `File` and `Directory` list, measure and delete on the JavaScript thread, which would freeze the
// app with thousands of clips. These functions run on a native thread.
import { deleteAsync, getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { HotalumiDevice } from '../../modules/hotalumi-device';
import type { ClipStorage } from '../ports/storage';
import { getClipDirectoryUri, getClipUri } from './clipFiles';

/** Returns 0 for a missing file, and the recursive size for a directory. */
async function getSizeBytes(uri: string): Promise<number> {
  const info = await getInfoAsync(uri);
  return info.exists ? info.size : 0;
}

async function deleteEntry(relativePath: string): Promise<void> {
  // Deletion is recursive, so a damaged record must not be able to name a parent directory.
  if (relativePath.split('/').some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`relativePath "${relativePath}" is not inside the clip directory.`);
  }
  await deleteAsync(getClipUri(relativePath), { idempotent: true });
}

export const clipStorage: ClipStorage = {
  // Despite its type, the value is null on iOS when the volume cannot be queried.
  getFreeBytes: () => Paths.availableDiskSpace ?? null,

  getUsedBytes: () => getSizeBytes(getClipDirectoryUri()),

  async probeClip(filePath) {
    const uri = getClipUri(filePath);
    const sizeBytes = await getSizeBytes(uri);
    if (sizeBytes === 0) return null;
    const durationMs = Math.round(await HotalumiDevice.readVideoDurationMs(uri));
    return durationMs > 0 ? { durationMs, sizeBytes } : null;
  },

  async openClip(filePath) {
    const uri = getClipUri(filePath);
    return (await getSizeBytes(uri)) > 0 ? { uri, release() {} } : null;
  },

  deleteClip: deleteEntry,

  async listDirectories() {
    const uri = getClipDirectoryUri();
    return Paths.info(uri).exists ? readDirectoryAsync(uri) : [];
  },

  async deleteDirectories(directoryNames) {
    // One at a time: the native queue is shared with the calls that finalise a clip.
    for (const directoryName of directoryNames) await deleteEntry(directoryName);
  },
};
