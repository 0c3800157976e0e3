import { INACTIVE_CONDITION, updateCondition, type Condition, type Evidence } from './condition';
import type { AnalyzedFrame, PictureIssue } from './frame';
import {
  debounceIssue,
  getEyeScores,
  getPictureIssue,
  NO_ISSUE,
  type DebouncedIssue,
} from './pictureQuality';
import { getPoseDeviation } from './pose';
import type { Baseline, ClipReason, FocusStatus } from './records';
import { EYE_CLOSED_RATIO, POSTURE_CHANGE_DEGREES, TRIGGER_DURATION_MS } from './thresholds';

export type Conditions = Record<ClipReason, Condition>;
export type UnfocusedCause = Exclude<ClipReason, 'face_absent'>;

export interface Detection {
  conditions: Conditions;
  status: FocusStatus;
  pictureIssue: DebouncedIssue;
}

/** The state without frames: before the first one, and after a gap, a pause or camera loss. */
export const INITIAL_DETECTION: Detection = {
  conditions: {
    eyes_closed: INACTIVE_CONDITION,
    posture_change: INACTIVE_CONDITION,
    face_absent: INACTIVE_CONDITION,
  },
  status: 'unmeasurable',
  pictureIssue: NO_ISSUE,
};

export function updateDetection(
  previous: Detection,
  frame: AnalyzedFrame,
  baseline: Baseline,
  nowMs: number,
): Detection {
  const postureEvidence = getPostureEvidence(frame, baseline);
  const isPoseShifted = postureEvidence === 'agreeing';
  let eyesEvidence = getEyesEvidence(frame, baseline);
  const issue = getSessionPictureIssue(frame, eyesEvidence, isPoseShifted);
  if (isPoseShifted && eyesEvidence !== 'contrary') {
    // Looking down lowers the lids, so a shifted pose continues the condition but never starts it.
    eyesEvidence = previous.conditions.eyes_closed.isActive ? 'agreeing' : 'contrary';
  }

  const applyEvidence = (reason: ClipReason, evidence: Evidence) =>
    updateCondition(previous.conditions[reason], evidence, nowMs, TRIGGER_DURATION_MS[reason]);
  const conditions = {
    eyes_closed: applyEvidence('eyes_closed', eyesEvidence),
    posture_change: applyEvidence('posture_change', postureEvidence),
    face_absent: applyEvidence('face_absent', frame.face ? 'contrary' : 'agreeing'),
  };
  return {
    conditions,
    status: getStatus(frame, conditions),
    pictureIssue: debounceIssue(previous.pictureIssue, issue, nowMs),
  };
}

export function getUnfocusedCause(conditions: Conditions): UnfocusedCause | null {
  if (conditions.eyes_closed.isActive) return 'eyes_closed';
  return conditions.posture_change.isActive ? 'posture_change' : null;
}

function getStatus(frame: AnalyzedFrame, conditions: Conditions): FocusStatus {
  if (!frame.face || conditions.face_absent.isActive) return 'unmeasurable';
  return getUnfocusedCause(conditions) ? 'unfocused' : 'focused';
}

function getPostureEvidence({ face }: AnalyzedFrame, baseline: Baseline): Evidence {
  const deviation = face ? getPoseDeviation(face, baseline) : NaN;
  if (!Number.isFinite(deviation)) return 'unknown';
  return deviation > POSTURE_CHANGE_DEGREES ? 'agreeing' : 'contrary';
}

function getEyesEvidence(frame: AnalyzedFrame, { leftEyeOpen, rightEyeOpen }: Baseline): Evidence {
  const scores = getEyeScores(frame);
  if (!scores || leftEyeOpen === null || rightEyeOpen === null) return 'unknown';
  const openRatio = Math.max(scores.left / leftEyeOpen, scores.right / rightEyeOpen);
  return openRatio < EYE_CLOSED_RATIO ? 'agreeing' : 'contrary';
}

/** Unknown eyes are no picture issue while the head is turned away: the posture rule applies. */
function getSessionPictureIssue(
  frame: AnalyzedFrame,
  eyesEvidence: Evidence,
  isPoseShifted: boolean,
): PictureIssue | null {
  const issue =
    getPictureIssue(frame) ?? (frame.face && eyesEvidence === 'unknown' ? 'eyes_unreadable' : null);
  return issue === 'eyes_unreadable' && isPoseShifted ? null : issue;
}
