import type { ClipReason } from './records';

// Analysis
export const FRAME_INTERVAL_MS = 200;
/** A frame that arrives this much before the end of a trigger duration still completes it. */
export const FRAME_JITTER_MS = 50;
/** A longer interval between frames is unmeasurable and resets the conditions. */
export const MAX_FRAME_GAP_MS = 2_000;

// Conditions
/** An eye is closed below this fraction of its calibrated score. */
export const EYE_CLOSED_RATIO = 0.3;
export const POSTURE_CHANGE_DEGREES = 20;
export const TRIGGER_DURATION_MS: Record<ClipReason, number> = {
  eyes_closed: 3_000,
  posture_change: 5_000,
  face_absent: 10_000,
};
/** Contrary frames since the latest agreeing one that neither reset nor clear a condition. */
export const MAX_CONTRARY_FRAME_COUNT = 2;
/** Fraction of the frames in the trigger duration that must agree. */
export const MIN_AGREEMENT_RATIO = 0.75;
/** How long a condition or its timer survives frames in which it cannot be measured. */
export const MAX_UNKNOWN_DURATION_MS = 2_000;

// Picture quality
/** Below this `AnalyzedFrame.brightness`, closed eyes can read as open and a lowered gaze as closed. */
export const MIN_BRIGHTNESS = 0.15;
/** Below this `FaceMeasurement.sizeRatio`, an open eye is under 3 pixels high in a VGA frame. */
export const MIN_FACE_SIZE_RATIO = 0.12;

// Calibration
export const CALIBRATION_DURATION_MS = 3_000;
/** A frame further than this from the median yaw or pitch counts as movement. */
export const MAX_CALIBRATION_DEVIATION_DEGREES = 8;
/** Fraction of the faces that must have known eye scores. */
export const MIN_KNOWN_EYES_RATIO = 0.5;
/** A lower median eye score makes the eye unknown for the session. */
export const MIN_BASELINE_EYE_SCORE = 0.15;

// Clips
export const CLIP_POST_ROLL_MS = 2_000;
export const MAX_CLIP_DURATION_MS = 60_000;
export const MIN_FREE_BYTES = 200_000_000;

// Persistence
export const SAVE_INTERVAL_MS = 10_000;

// Tone
export const MAX_TONE_DURATION_MS = 60_000;
