import { getUnfocusedCause } from '../domain/detection';
import type { AnalyzedFrame } from '../domain/frame';
import type { Baseline, CameraFacing, ClipReason } from '../domain/records';
import {
  createSessionState,
  getNextDeadlineMs,
  reduceSession,
  type SessionEvent,
  type Timestamp,
} from '../domain/session';
import { EMPTY_BUCKETS, roundBuckets } from '../domain/totals';
import type { AppPlatform } from '../ports/platform';
import type { LiveSession } from '../stores/sessionStore';
import type { CameraManager } from './cameraManager';
import { createClipWriter } from './clipWriter';
import type { Persistence } from './persistence';
import { createSessionSaver } from './sessionSaver';
import { createSessionId } from './storageKeys';

/** Frames drive the session. The tick covers time without frames, deadlines and save retries. */
const TICK_INTERVAL_MS = 1_000;

export interface SessionDependencies {
  platform: AppPlatform;
  persistence: Persistence;
  cameraManager: CameraManager;
}

export interface SessionRunnerListener {
  onUpdate(session: LiveSession): void;
  /** The session is finished and saved, and nothing of it is left running. */
  onClosed(sessionId: string): void;
}

export interface SessionRunner {
  start(): void;
  dispatch(event: SessionEvent): void;
  saveSession(): void;
}

/** Feeds one session's events to `reduceSession` and runs its effects. */
export function createSessionRunner(
  { platform, persistence, cameraManager }: SessionDependencies,
  setup: { camera: CameraFacing; baseline: Baseline },
  listener: SessionRunnerListener,
): SessionRunner {
  const { clock, timers, clipRecorder, clipStorage } = platform;
  const getTimestamp = (): Timestamp => ({
    monotonicMs: Math.round(clock.getMonotonicMs()),
    epochMs: Math.round(clock.getEpochMs()),
  });
  const getIsoTime = () => new Date(clock.getEpochMs()).toISOString();

  const startedAt = getIsoTime();
  const id = createSessionId(startedAt);
  let state = createSessionState(setup.camera, setup.baseline, getTimestamp().monotonicMs);
  let counters = EMPTY_BUCKETS;
  let clipCount = 0;
  let hasRecordingStarted = false;
  let hasRecordingFailed = false;
  let releaseCamera: (() => void) | null = null;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;
  let isRecorderDrained = false;
  let isClosed = false;

  const getLatestClipId = () => `${id}-${clipCount}`;
  const saver = createSessionSaver(persistence, timers, publishState);
  const clipWriter = createClipWriter(platform, {
    onPending: saver.savePendingClip,
    onFileClosed(clip, fileInfo) {
      if (fileInfo && clip.id === getLatestClipId()) hasRecordingFailed = false;
      saver.finalizeClip(clip, fileInfo);
    },
    onEndedEarly: () => dispatch({ type: 'recording_ended' }),
    onStarted() {
      hasRecordingStarted = true;
      hasRecordingFailed = false;
      publishState();
    },
    onFailed() {
      hasRecordingFailed = true;
      publishState();
    },
  });

  function saveSession(): void {
    const { phase, camera, baseline, totals, timeline } = state;
    const endedAt = phase === 'finished' ? getIsoTime() : null;
    saver.saveSession(
      { id, startedAt, endedAt, status: phase, camera, baseline, ...totals },
      timeline,
    );
  }

  function startClip(reason: ClipReason, offsetMs: number): void {
    clipCount += 1;
    hasRecordingStarted = false;
    const clipId = getLatestClipId();
    const filePath = `${id}/${clipId}.${clipRecorder.getFileExtension()}`;
    const clip = { id: clipId, sessionId: id, reason, offsetMs, filePath, createdAt: getIsoTime() };
    // Releasing the camera before the recorder has closed the file could truncate it.
    const releaseClipCamera = cameraManager.acquireCamera({ facing: state.camera });
    void clipWriter.startClip({ state: 'pending', ...clip }).then(releaseClipCamera);
  }

  function dispatchFrame(frame: AnalyzedFrame): void {
    dispatch({ type: 'frame', frame, freeBytes: clipStorage.getFreeBytes() });
  }

  function dispatch(event: SessionEvent): void {
    const previousPhase = state.phase;
    const result = reduceSession(state, event, getTimestamp());
    state = result.state;
    for (const effect of result.effects) {
      if (effect.type === 'start_clip') startClip(effect.reason, effect.offsetMs);
      else if (effect.type === 'stop_clip') clipWriter.stopClip();
      else saveSession();
    }
    if (state.phase !== previousPhase) enterPhase();
    publishState();
  }

  function enterPhase(): void {
    releaseCamera?.();
    releaseCamera = null;
    if (state.phase === 'running') {
      releaseCamera = cameraManager.acquireCamera({
        facing: state.camera,
        onFrame: dispatchFrame,
        onFailure: () => dispatch({ type: 'camera_lost' }),
      });
      // With the camera still open from Setup, the session has a status from its first millisecond.
      const latestFrame = cameraManager.getLatestFrame();
      if (latestFrame) dispatchFrame(latestFrame);
    } else if (state.phase === 'finished') {
      void clipWriter.waitUntilIdle().then(() => {
        isRecorderDrained = true;
        publishState();
      });
    }
  }

  function handleTick(): void {
    dispatch({ type: 'tick' });
    if (isClosed) return;
    saver.retryFailedWrites();
    const untilDeadlineMs = getNextDeadlineMs(state) - getTimestamp().monotonicMs;
    tickTimer = timers.setTimeout(handleTick, Math.min(TICK_INTERVAL_MS, untilDeadlineMs));
  }

  function publishState(): void {
    if (isClosed) return;
    if (isRecorderDrained && saver.isComplete()) {
      isClosed = true;
      timers.clearTimeout(tickTimer);
      listener.onClosed(id);
      return;
    }
    const { status, conditions, pictureIssue } = state.detection;
    counters = roundBuckets(state.totals, counters);
    listener.onUpdate({
      id,
      phase: state.phase,
      camera: state.camera,
      status,
      unfocusedCause: status === 'unfocused' ? getUnfocusedCause(conditions) : null,
      pictureIssue: pictureIssue.stable,
      totals: state.totals,
      counters,
      isRecording: hasRecordingStarted && state.clip !== null,
      isStorageLow: state.isStorageLow,
      hasSaveFailed: saver.hasFailedWrite(),
      hasRecordingFailed,
    });
  }

  return {
    dispatch,
    start() {
      persistence.recovery.excludeSession(id);
      enterPhase();
      handleTick();
    },
    saveSession() {
      if (state.phase === 'running') saveSession();
    },
  };
}
