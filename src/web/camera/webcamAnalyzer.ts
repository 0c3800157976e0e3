import { debounce } from 'es-toolkit/function';

import type { CameraFacing } from '../../domain/records';
import { FRAME_INTERVAL_MS } from '../../domain/thresholds';
import type { CameraFailure, FaceAnalyzer, FaceAnalyzerListener } from '../../ports/camera';
import { getCameraFailure, openCamera, requestCameraPermission } from './cameraSource';
import type { CameraSource } from './cameraSource';
import { FaceTracker } from './faceTracker';
import { spawnModelWorker } from './modelWorker';
import type { ModelRole } from './regionAnalysis';
import { WorkerSupervisor } from './workerSupervisor';

/** The model stays loaded this long after `stop`, so a retry or a short pause restarts at once. */
export const MODEL_IDLE_TIMEOUT_MS = 60_000;

export function createWebcamAnalyzer(
  onCameraChange: (camera: CameraSource | null) => void,
): FaceAnalyzer {
  const supervisors: Record<ModelRole, WorkerSupervisor> = {
    tracker: new WorkerSupervisor(() => spawnModelWorker('tracker')),
    scanner: new WorkerSupervisor(() => spawnModelWorker('scanner')),
  };
  const scheduleUnload = debounce(
    () => Object.values(supervisors).forEach((supervisor) => void supervisor.unloadModel()),
    MODEL_IDLE_TIMEOUT_MS,
  );
  let abortController: AbortController | undefined;

  async function analyzeFrames(
    camera: CameraSource,
    listener: FaceAnalyzerListener,
    signal: AbortSignal,
  ) {
    const faceTracker = new FaceTracker();
    let dueTimeMs = performance.now();
    while (!signal.aborted) {
      const frame = camera.captureFrame();
      if (frame) {
        const frameSize = { width: frame.displayWidth, height: frame.displayHeight };
        const analyzedFrame = await faceTracker
          .analyzeFrame(frameSize, (role, region) => supervisors[role].analyzeRegion(frame, region))
          .finally(() => frame.close());
        if (signal.aborted) return;
        listener.onFrame(analyzedFrame);
      }
      // A late frame moves the schedule instead of causing a burst.
      const nowMs = performance.now();
      dueTimeMs = Math.max(dueTimeMs + FRAME_INTERVAL_MS, nowMs);
      await supervisors.tracker.sleep(dueTimeMs - nowMs);
    }
  }

  async function stop() {
    abortController?.abort();
    scheduleUnload();
  }

  async function start(facing: CameraFacing, listener: FaceAnalyzerListener) {
    abortController?.abort();
    scheduleUnload.cancel();
    abortController = new AbortController();
    const { signal } = abortController;

    function reportFailure(failure: CameraFailure) {
      if (signal.aborted) return;
      void stop();
      listener.onFailure(failure);
    }

    function reportModelFailure(error: unknown) {
      console.warn('Face analysis failed.', error);
      reportFailure('model_failed');
    }

    const camera = await openCamera(facing, () => reportFailure('unavailable')).catch(
      (error: unknown) => reportFailure(getCameraFailure(error)),
    );
    if (!camera) return;
    if (signal.aborted) return camera.close();
    signal.addEventListener('abort', () => {
      camera.close();
      onCameraChange(null);
    });
    onCameraChange(camera);

    await Promise.all(Object.values(supervisors).map((supervisor) => supervisor.loadModel())).then(
      () => void analyzeFrames(camera, listener, signal).catch(reportModelFailure),
      reportModelFailure,
    );
  }

  return { requestPermission: requestCameraPermission, start, stop };
}
