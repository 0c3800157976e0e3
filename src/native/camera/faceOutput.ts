import { maxBy } from 'es-toolkit';
import type { CameraOutput } from 'react-native-vision-camera';
import { createFaceDetectorOutput, type Face } from 'react-native-vision-camera-face-detector';

import type { FaceMeasurement } from '../../domain/frame';
import type { FaceAnalyzerListener } from '../../ports/camera';

/** Fraction of the frame width. The default of 0.15 misses a face across a desk in landscape. */
const MIN_FACE_WIDTH_RATIO = 0.1;
/** One second of frames. A single frame can fail because the camera closed during inference. */
const MODEL_FAILURE_ERROR_COUNT = 5;

/** Copies the numbers, because each property of `face` is a native call. */
function measureFace(face: Face): FaceMeasurement {
  // iOS reports the bounds in the unrotated frame, where the face may lie on its side.
  const { width, height } = face.bounds;
  return {
    leftEyeOpen: face.leftEyeOpenProbability,
    rightEyeOpen: face.rightEyeOpenProbability,
    yaw: face.yawAngle,
    pitch: face.pitchAngle,
    roll: face.rollAngle,
    sizeRatio: Math.max(width, height) / Math.min(face.frameWidth, face.frameHeight),
  };
}

/** The patch in `patches/` limits the output to 5 analysed frames a second. */
export function createFaceOutput(listener: FaceAnalyzerListener): CameraOutput {
  let consecutiveErrorCount = 0;

  return createFaceDetectorOutput({
    runClassifications: true,
    minFaceSize: MIN_FACE_WIDTH_RATIO,
    onFacesDetected(faces) {
      consecutiveErrorCount = 0;
      const largestFace = maxBy(faces.map(measureFace), (face) => face.sizeRatio);
      listener.onFrame({ face: largestFace ?? null });
    },
    onError() {
      consecutiveErrorCount += 1;
      if (consecutiveErrorCount % MODEL_FAILURE_ERROR_COUNT === 0) {
        listener.onFailure('model_failed');
      }
    },
  });
}
