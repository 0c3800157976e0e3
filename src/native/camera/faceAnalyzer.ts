import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { getDefaultCameraDevice, type CameraOutput } from 'react-native-vision-camera';

import type { CameraFacing } from '../../domain/records';
import type { CameraFailure, FaceAnalyzer, FaceAnalyzerListener } from '../../ports/camera';
import { isAppInBackground, lifecycle } from '../lifecycle';
import { createCaptureSession } from './captureSession';
import type { CaptureStore } from './captureStore';
import { createFaceOutput } from './faceOutput';
import { createPermissionRequester, hasCameraPermission } from './permission';

/** The native start resolves before the camera opens and before the first inference loads the model. */
const FIRST_FRAME_TIMEOUT_MS = 5_000;

interface StartRequest {
  listener: FaceAnalyzerListener;
  /** False until the previous session is closed, so that its late events are dropped. */
  isOpened: boolean;
  resolveStart(): void;
}

function isCaptureForbidden(): boolean {
  return Platform.OS === 'ios' && isAppInBackground();
}

export function createFaceAnalyzer(store: CaptureStore): FaceAnalyzer {
  // On Android, configuring or disposing any session unbinds every camera of the process.
  const runInOrder = pLimit(1);
  let currentRequest: StartRequest | null = null;
  // Never disposed: on Android, `dispose` blocks on inference and calls a method of API level 35.
  let faceOutput: CameraOutput | null = null;

  function notifyListener(notify: (listener: FaceAnalyzerListener) => void) {
    if (!currentRequest?.isOpened) return;
    currentRequest.resolveStart();
    notify(currentRequest.listener);
  }

  function reportFailure(failure: CameraFailure) {
    notifyListener((listener) => listener.onFailure(failure));
  }

  function isPreviewVisible() {
    return store.getState().mountedPreviewCount > 0 && !isAppInBackground();
  }

  async function openSession(facing: CameraFacing) {
    if (!hasCameraPermission()) return reportFailure('permission_denied');
    if (isCaptureForbidden()) return reportFailure('unavailable');
    const device = await getDefaultCameraDevice(facing);
    if (!device) return reportFailure('not_found');

    try {
      faceOutput ??= createFaceOutput({
        onFrame(frame) {
          // A result that was in flight when the app left would clear the reported failure.
          if (!isCaptureForbidden()) notifyListener((listener) => listener.onFrame(frame));
        },
        onFailure: reportFailure,
      });
    } catch {
      return reportFailure('model_failed');
    }

    const session = await createCaptureSession(device, faceOutput, () =>
      reportFailure('unavailable'),
    );
    store.setState({ session });
    await session.start(isPreviewVisible());
  }

  async function closeSession() {
    const { session } = store.getState();
    store.setState({ session: null });
    await session?.close();
  }

  function replaceRequest(request: StartRequest | null) {
    currentRequest?.resolveStart();
    currentRequest = request;
  }

  function updatePreview() {
    runInOrder(() => store.getState().session?.setPreviewVisible(isPreviewVisible())).catch(() =>
      reportFailure('unavailable'),
    );
  }

  store.subscribe((state, previousState) => {
    if (state.mountedPreviewCount !== previousState.mountedPreviewCount) updatePreview();
  });
  lifecycle.subscribe(() => {
    if (isCaptureForbidden()) reportFailure('unavailable');
    updatePreview();
  });

  return {
    requestPermission: createPermissionRequester(),

    async start(facing, listener) {
      const request: StartRequest = { listener, isOpened: false, resolveStart: noop };
      const firstEvent = new Promise<void>((resolve) => (request.resolveStart = resolve));
      replaceRequest(request);

      await runInOrder(async () => {
        await closeSession();
        if (request !== currentRequest) return;
        request.isOpened = true;
        await openSession(facing);
      });
      await pTimeout(firstEvent, { milliseconds: FIRST_FRAME_TIMEOUT_MS });
    },

    stop() {
      replaceRequest(null);
      return runInOrder(closeSession);
    },
  };
}
