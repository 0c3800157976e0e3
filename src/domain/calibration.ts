import { medianBy } from 'es-toolkit/math';

import type { AnalyzedFrame } from './frame';
import { getEyeScores, getPictureIssue, type EyeScores } from './pictureQuality';
import { getPoseDeviation } from './pose';
import type { Baseline } from './records';
import {
  MAX_CALIBRATION_DEVIATION_DEGREES,
  MIN_AGREEMENT_RATIO,
  MIN_BASELINE_EYE_SCORE,
  MIN_KNOWN_EYES_RATIO,
} from './thresholds';

export type CalibrationFailure = 'face_missing' | 'too_dark' | 'movement' | 'camera_unavailable';

export type CalibrationResult =
  | { phase: 'failed'; failure: CalibrationFailure }
  /** With `areEyesReadable` false, a session can begin without the eyes trigger. */
  | { phase: 'succeeded'; baseline: Baseline; areEyesReadable: boolean };

/** Derives the baseline from the frames of one calibration period. Medians ignore blinks. */
export function computeCalibration(frames: AnalyzedFrame[]): CalibrationResult {
  const minFrameCount = Math.max(1, frames.length * MIN_AGREEMENT_RATIO);

  const faces = frames.flatMap(({ face }) =>
    face && Number.isFinite(face.yaw + face.pitch + face.roll) ? face : [],
  );
  if (faces.length < minFrameCount) {
    const darkFrames = frames.filter((frame) => getPictureIssue(frame) === 'too_dark');
    const failure = darkFrames.length >= minFrameCount ? 'too_dark' : 'face_missing';
    return { phase: 'failed', failure };
  }

  const pose = {
    yaw: medianBy(faces, (face) => face.yaw),
    pitch: medianBy(faces, (face) => face.pitch),
    roll: medianBy(faces, (face) => face.roll),
  };
  const stationaryFaces = faces.filter(
    (face) => getPoseDeviation(face, pose) <= MAX_CALIBRATION_DEVIATION_DEGREES,
  );
  if (stationaryFaces.length < faces.length * MIN_AGREEMENT_RATIO) {
    return { phase: 'failed', failure: 'movement' };
  }

  const eyeScores = frames.flatMap((frame) => getEyeScores(frame) ?? []);
  const areScoresKnown = eyeScores.length > faces.length * MIN_KNOWN_EYES_RATIO;
  const getEyeBaseline = (eye: keyof EyeScores) => {
    const score = medianBy(eyeScores, (scores) => scores[eye]);
    return areScoresKnown && score >= MIN_BASELINE_EYE_SCORE ? score : null;
  };
  const leftEyeOpen = getEyeBaseline('left');
  const rightEyeOpen = getEyeBaseline('right');
  return {
    phase: 'succeeded',
    baseline: { ...pose, leftEyeOpen, rightEyeOpen },
    areEyesReadable: leftEyeOpen !== null && rightEyeOpen !== null,
  };
}
