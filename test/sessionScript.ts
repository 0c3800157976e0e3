import { computeCalibration } from '../src/domain/calibration';
import type { AnalyzedFrame } from '../src/domain/frame';
import type { Baseline, ClipReason } from '../src/domain/records';
import {
  createSessionState,
  reduceSession,
  type SessionEvent,
  type SessionState,
} from '../src/domain/session';
import { BASELINE } from './frames';

export interface ScriptedClip {
  reason: ClipReason;
  offsetMs: number;
  /** Null while the clip is open. */
  durationMs: number | null;
}

export function calibrateOn(frame: AnalyzedFrame): Baseline {
  const result = computeCalibration(Array<AnalyzedFrame>(15).fill(frame));
  if (result.phase === 'failed') throw new Error(`Calibration failed with "${result.failure}".`);
  return result.baseline;
}

/** Drives `reduceSession` with frame sequences and collects its effects. */
export class SessionScript {
  state: SessionState;
  nowMs = 0;
  epochOffsetMs = 0;
  freeBytes: number | null = null;
  readonly clips: ScriptedClip[] = [];
  readonly saveTimesMs: number[] = [];
  private clipStartedAtMs = 0;

  constructor(
    baseline = BASELINE,
    private readonly frameIntervalMs = 200,
  ) {
    this.state = createSessionState('front', baseline, 0);
  }

  get status() {
    return this.state.detection.status;
  }

  dispatch(event: SessionEvent): this {
    const timestamp = { monotonicMs: this.nowMs, epochMs: this.nowMs + this.epochOffsetMs };
    const { state, effects } = reduceSession(this.state, event, timestamp);
    this.state = state;
    for (const effect of effects) {
      if (effect.type === 'start_clip') {
        this.clips.push({ reason: effect.reason, offsetMs: effect.offsetMs, durationMs: null });
        this.clipStartedAtMs = this.nowMs;
      } else if (effect.type === 'stop_clip') {
        this.clips.at(-1)!.durationMs = this.nowMs - this.clipStartedAtMs;
      } else {
        this.saveTimesMs.push(this.nowMs);
      }
    }
    return this;
  }

  /** Loops `frames` for `durationMs`. The first frame is dispatched at the current time. */
  playFrames(frames: AnalyzedFrame | AnalyzedFrame[], durationMs: number): this {
    const sequence = [frames].flat();
    for (let index = 0; index * this.frameIntervalMs < durationMs; index++) {
      const frame = sequence[index % sequence.length]!;
      this.dispatch({ type: 'frame', frame, freeBytes: this.freeBytes });
      this.nowMs += this.frameIntervalMs;
    }
    return this;
  }

  advanceTime(durationMs: number): this {
    this.nowMs += durationMs;
    return this;
  }

  finishSession(): this {
    return this.dispatch({ type: 'finish' });
  }
}
