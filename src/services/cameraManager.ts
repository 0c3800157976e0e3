import type { AnalyzedFrame } from '../domain/frame';
import type { CameraFacing } from '../domain/records';
import { MAX_FRAME_GAP_MS } from '../domain/thresholds';
import type { CameraFailure, FaceAnalyzerListener } from '../ports/camera';
import type { AppPlatform } from '../ports/platform';
import { createCameraStore, isCameraFailure } from '../stores/cameraStore';
import type { CameraService } from './appServices';
import { createErrorLogger } from './errorLogger';

/** Exceeds the adapters' own timeouts, which name the cause; a model download may take 120 s. */
const START_TIMEOUT_MS = 130_000;
/** Exceeds a frame gap, so that the session counts the whole interval as unmeasurable. */
const NEXT_FRAME_TIMEOUT_MS = MAX_FRAME_GAP_MS + 100;
const FIRST_FRAME_TIMEOUT_MS = 8_000;
/** A refused permission is retried only by the user, or when the app becomes active. */
const RETRY_DELAY_MS: Record<CameraFailure, number | null> = {
  permission_denied: null,
  not_found: 3_000,
  unavailable: 3_000,
  model_failed: 10_000,
};

interface CameraLease extends Partial<FaceAnalyzerListener> {
  facing: CameraFacing;
}

export interface CameraManager extends CameraService {
  /** Keeps the camera open until the returned function is called. The oldest lease sets the facing. */
  acquireCamera(lease: CameraLease): () => void;
  /** Returns null unless the camera is running. */
  getLatestFrame(): AnalyzedFrame | null;
}

/** Shares one camera between Setup, the session and the open clip, and restarts it on failure. */
export function createCameraManager({
  faceAnalyzer,
  lifecycle,
  timers,
}: AppPlatform): CameraManager {
  const store = createCameraStore();
  let leases: CameraLease[] = [];
  let latestFrame: AnalyzedFrame | null = null;
  /** Identifies the current start; callbacks of earlier ones are ignored. */
  let currentAttempt: { hasReported: boolean } | null = null;
  /** Either the frame timeout or the retry delay. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRetryScheduled = false;

  function cancelTimer(): void {
    timers.clearTimeout(timer);
    isRetryScheduled = false;
  }

  function startFrameTimeout(timeoutMs: number): void {
    cancelTimer();
    timer = timers.setTimeout(() => handleFailure('unavailable'), timeoutMs);
  }

  function handleFrame(frame: AnalyzedFrame): void {
    latestFrame = frame;
    startFrameTimeout(NEXT_FRAME_TIMEOUT_MS);
    if (store.getState().status !== 'running') store.setState({ status: 'running' });
    for (const lease of leases) lease.onFrame?.(frame);
  }

  function handleFailure(failure: CameraFailure): void {
    latestFrame = null;
    if (!isRetryScheduled) {
      cancelTimer();
      const delayMs = RETRY_DELAY_MS[failure];
      isRetryScheduled = delayMs !== null;
      if (delayMs !== null)
        timer = timers.setTimeout(() => restartCamera({ isAutomatic: true }), delayMs);
    }
    store.setState({ status: failure });
    for (const lease of leases) lease.onFailure?.(failure);
  }

  async function startCamera(facing: CameraFacing, canPrompt: boolean): Promise<void> {
    const attempt = { hasReported: false };
    currentAttempt = attempt;
    function guardCallback<T>(callback: (value: T) => void) {
      return (value: T) => {
        attempt.hasReported = true;
        if (currentAttempt === attempt) callback(value);
      };
    }
    const listener = {
      onFrame: guardCallback(handleFrame),
      onFailure: guardCallback(handleFailure),
    };

    try {
      if (canPrompt) await faceAnalyzer.requestPermission();
      if (currentAttempt !== attempt) return;
      startFrameTimeout(START_TIMEOUT_MS);
      await faceAnalyzer.start(facing, listener);
      if (currentAttempt === attempt && !attempt.hasReported)
        startFrameTimeout(FIRST_FRAME_TIMEOUT_MS);
    } catch (error) {
      createErrorLogger(`faceAnalyzer.start(${facing})`)(error);
      listener.onFailure('unavailable');
    }
  }

  /** An automatic retry shows no permission prompt, and keeps the failure on screen. */
  function restartCamera({ isAutomatic }: { isAutomatic: boolean }): void {
    cancelTimer();
    latestFrame = null;
    if (currentAttempt) {
      currentAttempt = null;
      faceAnalyzer.stop().catch(createErrorLogger('faceAnalyzer.stop'));
    }
    const facing = leases[0]?.facing;
    if (!isAutomatic) store.setState({ status: facing ? 'starting' : 'stopped' });
    if (facing) void startCamera(facing, !isAutomatic);
  }

  function setLeases(nextLeases: CameraLease[]): void {
    const hasFacingChanged = leases[0]?.facing !== nextLeases[0]?.facing;
    leases = nextLeases;
    if (hasFacingChanged) restartCamera({ isAutomatic: false });
  }

  function retryFailedCamera(options: { isAutomatic: boolean }): void {
    if (isCameraFailure(store.getState().status)) restartCamera(options);
  }

  lifecycle.subscribe((event) => {
    if (event === 'active') retryFailedCamera({ isAutomatic: true });
  });

  return {
    store,
    retryCamera: () => retryFailedCamera({ isAutomatic: false }),
    getLatestFrame: () => latestFrame,
    acquireCamera(lease) {
      setLeases([...leases, lease]);
      return () => setLeases(leases.filter((otherLease) => otherLease !== lease));
    },
  };
}
