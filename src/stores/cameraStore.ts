import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraFailure } from '../ports/camera';

/** A failure stays through automatic retries, until a frame arrives. */
export type CameraStatus = 'stopped' | 'starting' | 'running' | CameraFailure;

export interface CameraStoreState {
  status: CameraStatus;
}

export type CameraStore = StoreApi<CameraStoreState>;

export function createCameraStore(): CameraStore {
  return createStore<CameraStoreState>(() => ({ status: 'stopped' }));
}

export function isCameraFailure(status: CameraStatus): status is CameraFailure {
  return status !== 'stopped' && status !== 'starting' && status !== 'running';
}
