import { createClipSharer } from '../../src/web/device/clipSharer';
import { createClipRecorder } from '../../src/web/recording/clipRecorder';
import { createWebStorage } from '../../src/web/storage/createWebStorage';
import { createDatabase } from '../../src/web/storage/database';

const storage = createWebStorage();

const adapters = {
  ...storage,
  database: createDatabase(),
  clipSharer: createClipSharer(storage.clipFileStore),
  async openRecorder() {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    return { stream, recorder: createClipRecorder(() => stream, storage.clipFileStore) };
  },
};

declare global {
  interface Window {
    adapters: typeof adapters;
  }
}

window.adapters = adapters;
