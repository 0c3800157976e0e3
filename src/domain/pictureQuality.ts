import type { AnalyzedFrame, PictureIssue } from './frame';
import {
  MAX_CONTRARY_FRAME_COUNT,
  MIN_AGREEMENT_RATIO,
  MIN_BRIGHTNESS,
  MIN_FACE_SIZE_RATIO,
  TRIGGER_DURATION_MS,
} from './thresholds';

export interface EyeScores {
  left: number;
  right: number;
}

function isEyeScoreKnown(score: number | undefined): score is number {
  return typeof score === 'number' && score >= 0 && score <= 1;
}

function getCaptureIssue({ face, brightness }: AnalyzedFrame): PictureIssue | null {
  if (brightness !== undefined && brightness < MIN_BRIGHTNESS) return 'too_dark';
  return face && face.sizeRatio < MIN_FACE_SIZE_RATIO ? 'too_far' : null;
}

/** Returns both eye scores, or null when either is unknown or the picture is too poor for them. */
export function getEyeScores(frame: AnalyzedFrame): EyeScores | null {
  if (!frame.face || getCaptureIssue(frame)) return null;
  const { leftEyeOpen: left, rightEyeOpen: right } = frame.face;
  return isEyeScoreKnown(left) && isEyeScoreKnown(right) ? { left, right } : null;
}

export function getPictureIssue(frame: AnalyzedFrame): PictureIssue | null {
  return getCaptureIssue(frame) ?? (frame.face && !getEyeScores(frame) ? 'eyes_unreadable' : null);
}

export interface DebouncedIssue {
  /** The issue to show. */
  stable: PictureIssue | null;
  samples: readonly { timeMs: number; issue: PictureIssue | null }[];
}

export const NO_ISSUE: DebouncedIssue = { stable: null, samples: [] };

/**
 * Shows an issue as soon as poor frames are frequent enough to keep the eyes trigger from firing,
 * and until they are no more than the conditions tolerate.
 */
export function debounceIssue(
  previous: DebouncedIssue,
  issue: PictureIssue | null,
  nowMs: number,
): DebouncedIssue {
  const samples = [...previous.samples, { timeMs: nowMs, issue }].filter(
    ({ timeMs }) => nowMs - timeMs < TRIGGER_DURATION_MS.eyes_closed,
  );
  const issues = samples.map((sample) => sample.issue).filter(Boolean);
  const isFrequent = issues.length > samples.length * (1 - MIN_AGREEMENT_RATIO);
  if (issues.length <= MAX_CONTRARY_FRAME_COUNT) return { stable: null, samples };
  if (issues.includes(previous.stable)) return { stable: previous.stable, samples };
  return { stable: isFrequent ? (issues.at(-1) ?? null) : null, samples };
}
