import { computeCalibration } from '../domain/calibration';
import type { AnalyzedFrame } from '../domain/frame';
import { debounceIssue, getPictureIssue, NO_ISSUE } from '../domain/pictureQuality';
import type { CameraFacing } from '../domain/records';
import { CALIBRATION_DURATION_MS, MAX_FRAME_GAP_MS } from '../domain/thresholds';
import type { AppPlatform } from '../ports/platform';
import { createCalibrationStore, type CalibrationProgress } from '../stores/calibrationStore';
import type { CalibrationService } from './appServices';
import type { CameraManager } from './cameraManager';

const CAMERA_UNAVAILABLE: CalibrationProgress = { phase: 'failed', failure: 'camera_unavailable' };

export function createCalibrationService(
  { clock, lifecycle }: AppPlatform,
  camera: CameraManager,
): CalibrationService {
  const store = createCalibrationStore();
  let pictureIssue = NO_ISSUE;
  let sampledFrames: AnalyzedFrame[] = [];
  let startedAtMs = 0;
  let sampledAtMs = 0;

  const isSampling = () => store.getState().progress.phase === 'sampling';

  function sampleFrame(frame: AnalyzedFrame, nowMs: number): CalibrationProgress {
    if (nowMs - sampledAtMs > MAX_FRAME_GAP_MS) return CAMERA_UNAVAILABLE;
    sampledAtMs = nowMs;
    sampledFrames.push(frame);
    const fraction = (nowMs - startedAtMs) / CALIBRATION_DURATION_MS;
    return fraction < 1 ? { phase: 'sampling', fraction } : computeCalibration(sampledFrames);
  }

  function handleFrame(frame: AnalyzedFrame): void {
    const nowMs = clock.getMonotonicMs();
    pictureIssue = debounceIssue(pictureIssue, getPictureIssue(frame), nowMs);
    store.setState({
      isFaceVisible: frame.face !== null,
      pictureIssue: pictureIssue.stable,
      ...(isSampling() && { progress: sampleFrame(frame, nowMs) }),
    });
  }

  function handleFailure(): void {
    pictureIssue = NO_ISSUE;
    store.setState({
      isFaceVisible: false,
      pictureIssue: null,
      ...(isSampling() && { progress: CAMERA_UNAVAILABLE }),
    });
  }

  function openCamera(facing: CameraFacing): () => void {
    let isInView = true;
    let releaseLease: (() => void) | null = null;

    function releaseCamera(): void {
      releaseLease?.();
      releaseLease = null;
    }

    function acquireCamera(): void {
      releaseLease ??= camera.acquireCamera({
        facing,
        // Android's permission prompt also takes the app out of view. A refusal keeps the lease,
        // because acquiring it again would show another prompt.
        onFailure(failure) {
          if (!isInView && failure !== 'permission_denied') releaseCamera();
          handleFailure();
        },
        onFrame(frame) {
          if (isInView) return handleFrame(frame);
          releaseCamera();
          handleFailure();
        },
      });
    }

    const unsubscribe = lifecycle.subscribe((event) => {
      isInView = event === 'active';
      if (isInView) acquireCamera();
    });
    acquireCamera();
    return () => {
      unsubscribe();
      releaseCamera();
      pictureIssue = NO_ISSUE;
      store.setState(store.getInitialState());
    };
  }

  return {
    store,
    openCamera,
    startCalibration() {
      if (isSampling()) return;
      sampledFrames = [];
      startedAtMs = sampledAtMs = clock.getMonotonicMs();
      const isCameraRunning = camera.store.getState().status === 'running';
      store.setState({
        progress: isCameraRunning ? { phase: 'sampling', fraction: 0 } : CAMERA_UNAVAILABLE,
      });
    },
  };
}
