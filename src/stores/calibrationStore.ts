import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalibrationResult } from '../domain/calibration';
import type { PictureIssue } from '../domain/frame';

export type CalibrationProgress =
  | { phase: 'idle' }
  /** `fraction` runs from 0 to 1 and is updated with each frame. */
  | { phase: 'sampling'; fraction: number }
  | CalibrationResult;

export interface CalibrationStoreState {
  isFaceVisible: boolean;
  pictureIssue: PictureIssue | null;
  progress: CalibrationProgress;
}

export type CalibrationStore = StoreApi<CalibrationStoreState>;

export function createCalibrationStore(): CalibrationStore {
  return createStore<CalibrationStoreState>(() => ({
    isFaceVisible: false,
    pictureIssue: null,
    progress: { phase: 'idle' },
  }));
}
