import { useStore } from 'zustand';

import { useServices } from '../contexts/AppContext';
import type { CameraStatus } from '../stores/cameraStore';

export function useCameraStatus(): CameraStatus {
  return useStore(useServices().camera.store, (state) => state.status);
}
