import type { AnalyzedFrame, PictureIssue } from './frame';
import { MIN_BRIGHTNESS, MIN_FACE_SIZE_RATIO, PICTURE_ISSUE_DEBOUNCE_MS } from './thresholds';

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
  /** Time of the first frame of the current run of frames that differ from `stable`. */
  changedAtMs: number | null;
}

export const NO_ISSUE: DebouncedIssue = { stable: null, changedAtMs: null };

export function debounceIssue(
  previous: DebouncedIssue,
  issue: PictureIssue | null,
  nowMs: number,
): DebouncedIssue {
  const changedAtMs = previous.changedAtMs ?? nowMs;
  return issue === previous.stable || nowMs - changedAtMs >= PICTURE_ISSUE_DEBOUNCE_MS
    ? { stable: issue, changedAtMs: null }
    : { stable: previous.stable, changedAtMs };
}
