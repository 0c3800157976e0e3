import type { AnalyzedFrame } from '../../src/domain/frame';
import type { StudentPose } from './illustration';

export interface Scene {
  pose: StudentPose | null;
  /** As `AnalyzedFrame.brightness`. */
  brightness: number;
}

export const NORMAL_BRIGHTNESS = 0.6;
const FACE_SIZE_RATIO = 0.42;
const OPEN_EYE_SCORE = 0.95;
const CLOSED_EYE_SCORE = 0.03;

const READING_POSE: StudentPose = { yawDegrees: 0, areEyesClosed: false, scale: 1 };

export const SCENES = {
  reading: { pose: READING_POSE, brightness: NORMAL_BRIGHTNESS },
  eyes_closed: { pose: { ...READING_POSE, areEyesClosed: true }, brightness: NORMAL_BRIGHTNESS },
  turned_away: { pose: { ...READING_POSE, yawDegrees: 42 }, brightness: NORMAL_BRIGHTNESS },
  absent: { pose: null, brightness: NORMAL_BRIGHTNESS },
  too_far: { pose: { ...READING_POSE, scale: 0.2 }, brightness: NORMAL_BRIGHTNESS },
  too_dark: { pose: READING_POSE, brightness: 0.06 },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;

/** Each episode outlasts its trigger duration by 2 s, so that clips start at 8, 19 and 35 s. */
const SCRIPT: [startSeconds: number, sceneName: SceneName][] = [
  [5, 'eyes_closed'],
  [10, 'reading'],
  [14, 'turned_away'],
  [21, 'reading'],
  [25, 'absent'],
  [37, 'reading'],
];
const SCRIPT_PERIOD_SECONDS = 120;

export function getScriptedSceneName(sessionElapsedMs: number): SceneName {
  const scriptSeconds = (sessionElapsedMs / 1000) % SCRIPT_PERIOD_SECONDS;
  return SCRIPT.findLast(([startSeconds]) => startSeconds <= scriptSeconds)?.[1] ?? 'reading';
}

/** Returns what a face detector would measure in `scene`. */
export function measureScene({ pose, brightness }: Scene): AnalyzedFrame {
  if (!pose) return { face: null, brightness };
  const eyeScore = pose.areEyesClosed ? CLOSED_EYE_SCORE : OPEN_EYE_SCORE;
  return {
    face: {
      leftEyeOpen: eyeScore,
      rightEyeOpen: eyeScore,
      yaw: pose.yawDegrees,
      pitch: 0,
      roll: 0,
      sizeRatio: FACE_SIZE_RATIO * pose.scale,
    },
    brightness,
  };
}
