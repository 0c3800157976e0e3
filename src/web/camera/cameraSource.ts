import { noop } from 'es-toolkit/function';

import type { CameraFacing } from '../../domain/records';
import type { CameraFailure } from '../../ports/camera';

export interface CameraSource {
  stream: MediaStream;
  isFacingUser: boolean;
  /** Returns null unless the camera has delivered a new frame. The caller closes the frame. */
  captureFrame(): VideoFrame | null;
  close(): void;
}

const FACING_MODES: Record<CameraFacing, string> = { front: 'user', back: 'environment' };
/** Preferences, not requirements. A low frame rate saves CPU and lengthens the exposure. */
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 15 };

const FAILURES_BY_ERROR_NAME: Record<string, CameraFailure> = {
  NotAllowedError: 'permission_denied',
  SecurityError: 'permission_denied',
  NotFoundError: 'not_found',
  OverconstrainedError: 'not_found',
};

/** Maps a rejection of `getUserMedia`. */
export function getCameraFailure(error: unknown): CameraFailure {
  return FAILURES_BY_ERROR_NAME[(error as Error).name] ?? 'unavailable';
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** A browser shows its prompt only for a request that opens the camera. */
export async function requestCameraPermission(): Promise<void> {
  try {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'prompt') return;
    stopStream(await navigator.mediaDevices.getUserMedia({ audio: false, video: VIDEO_FORMAT }));
  } catch {
    // `openCamera` meets the same error, and its caller reports it.
  }
}

/** `onEnded` is called if the camera is unplugged or its permission is revoked. */
export async function openCamera(facing: CameraFacing, onEnded: () => void): Promise<CameraSource> {
  const facingMode = FACING_MODES[facing];
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: false,
    video: { ...VIDEO_FORMAT, facingMode },
  });
  const track = stream.getVideoTracks()[0]!;
  track.addEventListener('ended', onEnded);

  // This element stays outside the document, so analysis does not depend on a mounted preview.
  const video = document.createElement('video');
  Object.assign(video, { muted: true, playsInline: true, srcObject: stream });
  let lastTimestamp: number | undefined;

  return {
    stream,
    isFacingUser: (track.getSettings().facingMode || facingMode) === FACING_MODES.front,
    captureFrame() {
      // A video that does not play yields no frames, which the analyzer's caller detects.
      if (video.paused) video.play().catch(noop);
      if (track.muted || video.readyState < video.HAVE_CURRENT_DATA) return null;
      const frame = new VideoFrame(video);
      if (frame.timestamp === lastTimestamp) {
        frame.close();
        return null;
      }
      lastTimestamp = frame.timestamp;
      return frame;
    },
    close() {
      stopStream(stream);
      video.srcObject = null;
    },
  };
}
