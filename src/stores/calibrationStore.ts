import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalibrationFailure } from '../domain/calibration';
import type { PictureIssue } from '../domain/frame';
import type { Baseline } from '../domain/records';

export type CalibrationProgress =
  | { phase: 'idle' }
  /** `fraction` runs from 0 to 1 and is updated with each frame. */
  | { phase: 'sampling'; fraction: number }
  | { phase: 'failed'; failure: CalibrationFailure }
  /** With `areEyesReadable` false, a session can begin without the eyes trigger. */
  | { phase: 'succeeded'; baseline: Baseline; areEyesReadable: boolean };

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
