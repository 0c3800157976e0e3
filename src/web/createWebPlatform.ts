import type { FaceAnalyzer } from '../ports/camera';
import type { AppPlatform } from '../ports/platform';
import { createWebcam } from './camera/createWebcam';
import { createClipSharer } from './device/clipSharer';
import { deviceVerifier } from './device/deviceVerifier';
import { htmlDocument } from './device/htmlDocument';
import { lifecycle } from './device/lifecycle';
import { sessionLock } from './device/sessionLock';
import { createWakeLocks } from './device/wakeLocks';
import { createClipRecorder } from './recording/clipRecorder';
import { loadRemuxer } from './recording/finalizeClip';
import { createWebStorage } from './storage/createWebStorage';

/** Fetches the remuxer along with the face model, so that clips are saved after going offline. */
function addRemuxerPreload(faceAnalyzer: FaceAnalyzer): FaceAnalyzer {
  return {
    ...faceAnalyzer,
    start(facing, listener) {
      // A failed load is repeated, and reported, when a clip is finalised.
      loadRemuxer().catch(() => {});
      return faceAnalyzer.start(facing, listener);
    },
  };
}

export function createWebPlatform(
  camera = createWebcam(),
  { keyValueStore, clipStorage, clipFileStore } = createWebStorage(),
): AppPlatform {
  return {
    backgroundCapture: 'while_unlocked',
    faceAnalyzer: addRemuxerPreload(camera.faceAnalyzer),
    CameraPreview: camera.CameraPreview,
    clipRecorder: createClipRecorder(camera.getStream, clipFileStore),
    clipStorage,
    keyValueStore,
    sessionLock,
    clock: { getMonotonicMs: () => performance.now(), getEpochMs: () => Date.now() },
    timers: globalThis,
    lifecycle,
    wakeLocks: createWakeLocks(lifecycle),
    deviceVerifier,
    clipSharer: createClipSharer(clipFileStore),
    htmlDocument,
    sessionNotifier: null,
    ringer: null,
    tonePlayer: null,
    openAppSettings: null,
  };
}
