import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { NativePreviewView } from 'react-native-vision-camera';
import { useStore } from 'zustand';

import type { CameraPreview } from '../../ports/camera';
import type { CaptureStore } from './captureStore';

export function createCameraPreview(store: CaptureStore): CameraPreview {
  function addToPreviewCount(delta: number) {
    store.setState((state) => ({ mountedPreviewCount: state.mountedPreviewCount + delta }));
  }

  return function NativeCameraPreview() {
    const session = useStore(store, (state) => state.session);

    useEffect(() => {
      addToPreviewCount(1);
      return () => addToPreviewCount(-1);
    }, []);

    return (
      session && (
        <NativePreviewView
          previewOutput={session.previewOutput}
          resizeMode="cover"
          // After a rebind, Android's default SurfaceView can wait for a layout that never runs.
          implementationMode="compatible"
          style={StyleSheet.absoluteFill}
        />
      )
    );
  };
}
