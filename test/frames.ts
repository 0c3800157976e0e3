import type { AnalyzedFrame, FaceMeasurement } from '../src/domain/frame';
import type { Baseline } from '../src/domain/records';

export const BASELINE: Baseline = { yaw: 0, pitch: 0, roll: 0, leftEyeOpen: 1, rightEyeOpen: 1 };

export function buildFrame(overrides: Partial<FaceMeasurement> = {}): AnalyzedFrame {
  const face = { yaw: 0, pitch: 0, roll: 0, leftEyeOpen: 1, rightEyeOpen: 1, sizeRatio: 0.45 };
  return { face: { ...face, ...overrides }, brightness: 0.5 };
}

export function buildEyesFrame(score: number | undefined, pitch = 0): AnalyzedFrame {
  return buildFrame({ leftEyeOpen: score, rightEyeOpen: score, pitch });
}

export const READING = buildFrame();
export const EYES_CLOSED = buildEyesFrame(0.02);
export const TURNED_AWAY = buildFrame({ yaw: 35 });
export const ABSENT: AnalyzedFrame = { face: null, brightness: 0.5 };
