import { STATUS_APPEARANCE, TINTS } from '../../design/appearance';
import { useCameraStatus } from '../../hooks/useCameraStatus';
import { useLiveSession } from '../../hooks/useLiveSession';
import { isCameraFailure } from '../../stores/cameraStore';

export const BANNER_APPEARANCE = {
  ...STATUS_APPEARANCE,
  camera_unavailable: { ...STATUS_APPEARANCE.unmeasurable, icon: 'videocam-off' },
  starting: { ...STATUS_APPEARANCE.unmeasurable, icon: 'hourglass' },
  paused: { ...TINTS.neutral, icon: 'pause-circle' },
  finished: { ...TINTS.neutral, icon: 'hourglass' },
} as const;

export type BannerState = keyof typeof BANNER_APPEARANCE;

/** Combines the session's phase, its status and the camera's status into the one that is shown. */
export function useBannerState(): BannerState {
  const phase = useLiveSession('phase') ?? 'finished';
  const status = useLiveSession('status') ?? 'unmeasurable';
  const cameraStatus = useCameraStatus();
  if (phase !== 'running') return phase;
  if (isCameraFailure(cameraStatus)) return 'camera_unavailable';
  return cameraStatus === 'running' ? status : 'starting';
}
