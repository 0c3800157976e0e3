import { create } from 'zustand';

import type { CameraPreview, FaceAnalyzer } from '../../ports/camera';
import type { CameraSource } from './cameraSource';
import { createWebcamAnalyzer } from './webcamAnalyzer';
import { WebcamPreview } from './WebcamPreview';

export interface Webcam {
  faceAnalyzer: FaceAnalyzer;
  CameraPreview: CameraPreview;
  /** Returns the video-only stream while the analyzer has the camera open. */
  getStream(): MediaStream | null;
}

/** Opens no camera and loads no model before `faceAnalyzer.start`. */
export function createWebcam(): Webcam {
  const useCameraStore = create<{ camera: CameraSource | null }>(() => ({ camera: null }));

  return {
    faceAnalyzer: createWebcamAnalyzer((camera) => useCameraStore.setState({ camera })),
    CameraPreview: function CameraPreview() {
      const { camera } = useCameraStore();
      return camera && <WebcamPreview camera={camera} />;
    },
    getStream: () => useCameraStore.getState().camera?.stream ?? null,
  };
}
