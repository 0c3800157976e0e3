import {
  getClipDeadlineMs,
  isClipExpired,
  isFreeSpaceLow,
  updateClip,
  type OpenClip,
} from './clipPolicy';
import { INITIAL_DETECTION, updateDetection, type Detection } from './detection';
import type { AnalyzedFrame } from './frame';
import type { Baseline, CameraFacing, ClipReason, Totals } from './records';
import { MAX_FRAME_GAP_MS, SAVE_INTERVAL_MS } from './thresholds';
import { addToTimeline, EMPTY_TIMELINE, type Timeline } from './timeline';
import { addToBucket, EMPTY_BUCKETS } from './totals';

/** One instant on both clocks, in integer milliseconds. Durations use only `monotonicMs`. */
export interface Timestamp {
  monotonicMs: number;
  epochMs: number;
}

export type SessionPhase = 'running' | 'paused' | 'finished';

/** Times are on the monotonic clock. */
export interface SessionState {
  phase: SessionPhase;
  camera: CameraFacing;
  baseline: Baseline;
  detection: Detection;
  clip: OpenClip | null;
  isStorageLow: boolean;
  totals: Totals;
  timeline: Timeline;
  /** The time up to which `totals` and `timeline` are complete. */
  accountedUntilMs: number;
  /** Null before the first frame, and after a gap, a pause or camera loss. */
  lastFrameAtMs: number | null;
  nextSaveAtMs: number;
}

export type SessionEvent =
  | { type: 'frame'; frame: AnalyzedFrame; freeBytes: number | null }
  | { type: 'recalibrate'; camera: CameraFacing; baseline: Baseline }
  /** `recording_ended`: the recorder stopped or failed without a `stop_clip` effect. */
  | { type: 'tick' | 'camera_lost' | 'recording_ended' | 'pause' | 'resume' | 'finish' };

export type SessionEffect =
  { type: 'start_clip'; reason: ClipReason; offsetMs: number } | { type: 'stop_clip' | 'save' };

export function createSessionState(
  camera: CameraFacing,
  baseline: Baseline,
  nowMs: number,
): SessionState {
  return {
    phase: 'running',
    camera,
    baseline,
    detection: INITIAL_DETECTION,
    clip: null,
    isStorageLow: false,
    totals: { ...EMPTY_BUCKETS, totalMs: 0, pausedMs: 0 },
    timeline: EMPTY_TIMELINE,
    accountedUntilMs: nowMs,
    lastFrameAtMs: null,
    nextSaveAtMs: nowMs,
  };
}

/** Returns when the next `tick` has an effect, or Infinity. */
export function getNextDeadlineMs({ phase, clip, nextSaveAtMs }: SessionState): number {
  if (phase !== 'running') return Infinity;
  return clip ? Math.min(nextSaveAtMs, getClipDeadlineMs(clip)) : nextSaveAtMs;
}

/** Makes every decision about status, time and clips. Run the effects in order. */
export function reduceSession(
  previous: SessionState,
  event: SessionEvent,
  timestamp: Timestamp,
): { state: SessionState; effects: SessionEffect[] } {
  const effects: SessionEffect[] = [];
  if (previous.phase === 'finished') return { state: previous, effects };

  const nowMs = timestamp.monotonicMs;
  let state = applyEvent(advanceTime(previous, event, timestamp), event, nowMs);

  const hasClipChanged = previous.clip?.startedAtMs !== state.clip?.startedAtMs;
  const startedClip = hasClipChanged ? state.clip : null;
  if (hasClipChanged && previous.clip) effects.push({ type: 'stop_clip' });
  // Saving before a clip starts keeps its offset within the stored total.
  if (
    startedClip ||
    state.phase !== previous.phase ||
    state.baseline !== previous.baseline ||
    (state.phase === 'running' && nowMs >= state.nextSaveAtMs)
  ) {
    state = { ...state, nextSaveAtMs: nowMs + SAVE_INTERVAL_MS };
    effects.push({ type: 'save' });
  }
  if (startedClip) {
    effects.push({
      type: 'start_clip',
      reason: startedClip.reason,
      offsetMs: state.totals.totalMs,
    });
  }
  return { state, effects };
}

function resetDetection(state: SessionState): SessionState {
  return { ...state, detection: INITIAL_DETECTION, clip: null, lastFrameAtMs: null };
}

/** Applies what follows from the time of `event` alone: a frame gap, clip expiry and accounting. */
function advanceTime(state: SessionState, event: SessionEvent, timestamp: Timestamp): SessionState {
  if (state.lastFrameAtMs === null) return accountTime(state, timestamp);

  const nowMs = timestamp.monotonicMs;
  const sinceFrameMs = nowMs - state.lastFrameAtMs;
  if (sinceFrameMs > MAX_FRAME_GAP_MS) return accountTime(resetDetection(state), timestamp);

  const frameIntervalMs = event.type === 'frame' ? sinceFrameMs : 0;
  const isExpired = state.clip && isClipExpired(state.clip, nowMs, frameIntervalMs);
  const nextState = isExpired ? { ...state, clip: null } : state;
  // The interval since the last frame can still become a gap, so it stays unaccounted until it ends.
  const endsInterval = ['frame', 'camera_lost', 'pause', 'finish'].includes(event.type);
  return endsInterval ? accountTime(nextState, timestamp) : nextState;
}

function accountTime(state: SessionState, { monotonicMs, epochMs }: Timestamp): SessionState {
  const durationMs = monotonicMs - state.accountedUntilMs;
  if (durationMs <= 0) return state;

  const { totals, timeline, detection } = state;
  if (state.phase === 'paused') {
    const pausedMs = totals.pausedMs + durationMs;
    return { ...state, accountedUntilMs: monotonicMs, totals: { ...totals, pausedMs } };
  }
  const totalMs = totals.totalMs + durationMs;
  return {
    ...state,
    accountedUntilMs: monotonicMs,
    totals: addToBucket({ ...totals, totalMs }, detection.status, durationMs),
    timeline: addToTimeline(timeline, detection.status, durationMs, epochMs),
  };
}

function applyEvent(state: SessionState, event: SessionEvent, nowMs: number): SessionState {
  switch (event.type) {
    case 'frame': {
      if (state.phase !== 'running') return state;
      const detection = updateDetection(state.detection, event.frame, state.baseline, nowMs);
      const isStorageLow = isFreeSpaceLow(event.freeBytes);
      const clip = isStorageLow
        ? null
        : updateClip(state.clip, state.detection.conditions, detection.conditions, nowMs);
      return { ...state, detection, clip, isStorageLow, lastFrameAtMs: nowMs };
    }
    case 'tick':
      return state;
    case 'camera_lost':
      return resetDetection(state);
    case 'recording_ended':
      return { ...state, clip: null };
    case 'pause':
      return { ...resetDetection(state), phase: 'paused' };
    case 'resume':
      return { ...state, phase: 'running' };
    case 'recalibrate':
      return state.phase === 'paused'
        ? { ...state, camera: event.camera, baseline: event.baseline }
        : state;
    case 'finish':
      return { ...resetDetection(state), phase: 'finished' };
  }
}
