import type { Options } from '@mediapipe/face_mesh';

import type { ModelRole } from '../regionAnalysis';

/** The default of 0.5 drops a bowed or turned head, which the detector then cannot find again. */
const MIN_TRACKING_CONFIDENCE = 0.1;

/** `useCpuInference` is missing from the library's types. */
export const MODEL_OPTIONS: Record<ModelRole, Options & { useCpuInference: true }> = {
  tracker: {
    maxNumFaces: 1,
    refineLandmarks: true,
    minTrackingConfidence: MIN_TRACKING_CONFIDENCE,
    useCpuInference: true,
  },
  scanner: { maxNumFaces: 4, refineLandmarks: false, useCpuInference: true },
};
