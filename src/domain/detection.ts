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

type FaceEvidence = Record<'eyes' | 'posture', Evidence>;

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
  const measuredEvidence = {
    eyes: getEyesEvidence(frame, baseline),
    posture: getPostureEvidence(frame, baseline),
  };
  const issue = getSessionPictureIssue(frame, measuredEvidence);
  const { eyes, posture } = combineEvidence(measuredEvidence, previous.conditions);

  const applyEvidence = (reason: ClipReason, evidence: Evidence) =>
    updateCondition(previous.conditions[reason], evidence, nowMs, TRIGGER_DURATION_MS[reason]);
  const conditions = {
    eyes_closed: applyEvidence('eyes_closed', eyes),
    posture_change: applyEvidence('posture_change', posture),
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
  { eyes, posture }: FaceEvidence,
): PictureIssue | null {
  const issue =
    getPictureIssue(frame) ?? (frame.face && eyes === 'unknown' ? 'eyes_unreadable' : null);
  return issue === 'eyes_unreadable' && posture === 'agreeing' ? null : issue;
}

/** Applies the rules by which the pose and the eyes affect each other's condition. */
function combineEvidence(
  { eyes, posture }: FaceEvidence,
  { eyes_closed: eyesCondition, posture_change: postureCondition }: Conditions,
): FaceEvidence {
  if (posture === 'agreeing') {
    // Looking down lowers the lids, so a shifted pose never starts the eyes condition.
    if (!eyesCondition.isActive) return { eyes: 'contrary', posture };
    // A sleeper whose head drops stays unfocused until the posture condition takes over.
    if (eyes === 'unknown' && !postureCondition.isActive) return { eyes: 'agreeing', posture };
  }
  // A head that nods across the threshold with closed eyes would otherwise reset both timers.
  const hasPostureTimerStarted = postureCondition.isActive || postureCondition.samples.length > 0;
  return eyes === 'agreeing' && posture === 'contrary' && hasPostureTimerStarted
    ? { eyes, posture: 'agreeing' }
    : { eyes, posture };
}
