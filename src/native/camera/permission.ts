import { VisionCamera } from 'react-native-vision-camera';

export function hasCameraPermission(): boolean {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

/**
 * Concurrent calls share one request: Android keeps one result listener, so a second request would
 * leave the first pending forever.
 */
export function createPermissionRequester(): () => Promise<void> {
  let pendingRequest: Promise<boolean> | null = null;

  return async () => {
    // `denied` is requested too. The library stores it for a dialog that was only dismissed, while
    // the system knows whether it may ask again.
    if (hasCameraPermission()) return;
    pendingRequest ??= VisionCamera.requestCameraPermission().finally(() => {
      pendingRequest = null;
    });
    await pendingRequest;
  };
}
