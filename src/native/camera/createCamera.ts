import type { AppPlatform } from '../../ports/platform';
import { createCameraPreview } from './cameraPreview';
import { createCaptureStore } from './captureStore';
import { createClipRecorder } from './clipRecorder';
import { createFaceAnalyzer } from './faceAnalyzer';

/** The camera lives outside React, so that it keeps running when no screen shows it. */
export function createCamera() {
  const store = createCaptureStore();
  return {
    faceAnalyzer: createFaceAnalyzer(store),
    CameraPreview: createCameraPreview(store),
    clipRecorder: createClipRecorder(store),
  } satisfies Partial<AppPlatform>;
}
