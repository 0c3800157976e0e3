import { delay } from 'es-toolkit/promise';

import type { ModelWorker } from '../modelWorker';
import type { DetectedFace, RegionAnalysis } from '../regionAnalysis';

export const FRAME_SIZE = { width: 640, height: 480 };

export function buildFace(centerX: number, size: number, centerY = 240): DetectedFace {
  const sizeRatio = size / FRAME_SIZE.height;
  return {
    region: { centerX, centerY, size },
    measurement: { leftEyeOpen: 1, rightEyeOpen: 1, yaw: 0, pitch: 0, roll: 0, sizeRatio },
    brightness: 0.5,
  };
}

export const ONE_FACE: RegionAnalysis = { faces: [buildFace(320, 160)], brightness: 0.3 };
export const NO_FACE: RegionAnalysis = { faces: [], brightness: 0.3 };

export function createFakeWorker(loaded = Promise.resolve()): jest.Mocked<ModelWorker> {
  return {
    loaded,
    analyzeRegion: jest.fn().mockResolvedValue(ONE_FACE),
    sleep: jest.fn((durationMs) => delay(durationMs)),
    terminate: jest.fn(),
  };
}
