import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CaptureSession } from './captureSession';

/** What the analyzer, the preview and the recorder share. */
interface CaptureState {
  /** Replaced by each start of the analyzer, retries included. */
  session: CaptureSession | null;
  mountedPreviewCount: number;
}

export type CaptureStore = StoreApi<CaptureState>;

export function createCaptureStore(): CaptureStore {
  return createStore<CaptureState>(() => ({ session: null, mountedPreviewCount: 0 }));
}
