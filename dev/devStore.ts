import { pick } from 'es-toolkit/object';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type {
  RingerMode,
  SessionNotification,
  VerificationResult,
  WakeState,
} from '../src/ports/device';
import type { SceneName } from './camera/scenes';

export type CameraSourceName = 'webcam' | 'script';
export type SceneSelection = 'automatic' | 'camera_lost' | SceneName;

/** The state of the simulated phone. The toolbar and the stand-ins both read and write it. */
export interface DevState {
  hasWebcam: boolean;
  /** Null until a source is picked in the toolbar. */
  selectedCameraSource: CameraSourceName | null;
  sceneSelection: SceneSelection;
  isCameraOpen: boolean;
  isStorageLow: boolean;
  areSavesFailing: boolean;
  ringerMode: RingerMode;
  hasPolicyAccess: boolean;
  isDoNotDisturbOn: boolean;
  isPolicyScreenOpen: boolean;
  verificationResult: VerificationResult;
  /** The clip for which the share sheet is open. */
  sharedFilePath: string | null;
  isToneSupported: boolean;
  isTonePlaying: boolean;
  notification: (SessionNotification & { shownAtMs: number }) | null;
  wakeState: WakeState;
}

const INITIAL_STATE: DevState = {
  hasWebcam: false,
  selectedCameraSource: null,
  sceneSelection: 'automatic',
  isCameraOpen: false,
  isStorageLow: false,
  areSavesFailing: false,
  ringerMode: 'sound',
  hasPolicyAccess: false,
  isDoNotDisturbOn: false,
  isPolicyScreenOpen: false,
  verificationResult: 'verified',
  sharedFilePath: null,
  isToneSupported: true,
  isTonePlaying: false,
  notification: null,
  wakeState: { keepScreenOn: false, keepScreenOnOverOtherApps: false, keepCpuAwake: false },
};

/** The phone's own settings outlast a reload, as they outlast an app restart. Faults do not. */
export const devStore = createStore<DevState>()(
  persist(() => INITIAL_STATE, {
    name: 'hotalumi-dev',
    partialize: (state) =>
      pick(state, [
        'selectedCameraSource',
        'ringerMode',
        'hasPolicyAccess',
        'isDoNotDisturbOn',
        'verificationResult',
        'isToneSupported',
      ]),
  }),
);

export function getCameraSource({ selectedCameraSource, hasWebcam }: DevState): CameraSourceName {
  return selectedCameraSource ?? (hasWebcam ? 'webcam' : 'script');
}

/** Returns the time on the notification's chronometer. */
export function getNotificationElapsedMs(notification: NonNullable<DevState['notification']>) {
  const { elapsedMs, isRunning, shownAtMs } = notification;
  return elapsedMs + (isRunning ? performance.now() - shownAtMs : 0);
}
