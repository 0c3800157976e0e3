import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { VisionCamera, type CameraOutput } from 'react-native-vision-camera';

import type { AnalyzedFrame } from '../../domain/frame';
import type { CameraFacing } from '../../domain/records';
import type { CameraFailure, FaceAnalyzer, FaceAnalyzerListener } from '../../ports/camera';
import { isAppInBackground, lifecycle } from '../lifecycle';
import { applyCameraTimeout } from './cameraTimeout';
import { createCaptureSession } from './captureSession';
import type { CaptureStore } from './captureStore';
import { createFaceOutput } from './faceOutput';
import { createPermissionRequester, hasCameraPermission } from './permission';

function isCaptureForbidden(): boolean {
  return Platform.OS === 'ios' && isAppInBackground();
}

export function createFaceAnalyzer(store: CaptureStore): FaceAnalyzer {
  // On Android, configuring or disposing any session unbinds every camera of the process.
  const runExclusive = pLimit(1);
  let latestCallId = 0;
  /** Null until the previous session is closed, so that its late events are dropped. */
  let activeListener: FaceAnalyzerListener | null = null;
  let faceOutput: CameraOutput | null = null;

  function reportFrame(frame: AnalyzedFrame) {
    // A result that was in flight when the app left would clear the reported failure.
    if (!isCaptureForbidden()) activeListener?.onFrame(frame);
  }

  function reportFailure(failure: CameraFailure) {
    activeListener?.onFailure(failure);
  }

  function reportUnavailable() {
    reportFailure('unavailable');
  }

  function isPreviewVisible() {
    return store.getState().mountedPreviewCount > 0 && !isAppInBackground();
  }

  async function openSession(facing: CameraFacing) {
    if (!hasCameraPermission()) return reportFailure('permission_denied');
    if (isCaptureForbidden()) return reportUnavailable();
    const deviceFactory = await applyCameraTimeout(
      'VisionCamera.createDeviceFactory',
      VisionCamera.createDeviceFactory(),
    );
    const device = deviceFactory.getDefaultCamera(facing);
    if (!device) return reportFailure('not_found');
    try {
      faceOutput ??= createFaceOutput({ onFrame: reportFrame, onFailure: reportFailure });
    } catch {
      return reportFailure('model_failed');
    }

    const session = await createCaptureSession(device, faceOutput, reportUnavailable);
    store.setState({ session });
    await session.start(isPreviewVisible());
  }

  /**
   * AVFoundation aborts the process if an output joins a second session, even after its removal from
   * the first. Android reuses the output, because its `dispose` calls a method of API level 35.
   */
  function releaseFaceOutput() {
    if (Platform.OS === 'android') return;
    faceOutput?.dispose();
    faceOutput = null;
  }

  async function closeSession() {
    const { session } = store.getState();
    store.setState({ session: null });
    await session?.close().finally(releaseFaceOutput);
  }

  function updatePreview() {
    runExclusive(async () => {
      await store.getState().session?.setPreviewVisible(isPreviewVisible());
    }).catch(reportUnavailable);
  }

  store.subscribe((state, previousState) => {
    if (state.mountedPreviewCount !== previousState.mountedPreviewCount) updatePreview();
  });
  lifecycle.subscribe(() => {
    if (isCaptureForbidden()) reportUnavailable();
    updatePreview();
  });

  return {
    requestPermission: createPermissionRequester(),

    start(facing, listener) {
      const callId = ++latestCallId;
      activeListener = null;
      return runExclusive(async () => {
        await closeSession();
        if (callId !== latestCallId) return;
        activeListener = listener;
        await openSession(facing);
      });
    },

    stop() {
      latestCallId += 1;
      activeListener = null;
      return runExclusive(closeSession);
    },
  };
}
