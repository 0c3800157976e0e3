import { useStore } from 'zustand';

import type { FaceAnalyzer } from '../../src/ports/camera';
import type { Webcam } from '../../src/web/camera/createWebcam';
import { devStore, getCameraSource, type CameraSourceName } from '../devStore';

async function detectWebcam() {
  const devices = await navigator.mediaDevices.enumerateDevices();
  devStore.setState({ hasWebcam: devices.some(({ kind }) => kind === 'videoinput') });
}

/** Delegates to the source picked in the toolbar, and hands an open camera over on a change. */
export function createSwitchableCamera(cameras: Record<CameraSourceName, Webcam>): Webcam {
  const webcamDetection = detectWebcam().catch(() => {});
  let startArguments: Parameters<FaceAnalyzer['start']> | null = null;

  async function getAnalyzer() {
    await webcamDetection;
    return cameras[getCameraSource(devStore.getState())].faceAnalyzer;
  }

  function setStartArguments(nextArguments: typeof startArguments) {
    startArguments = nextArguments;
    devStore.setState({ isCameraOpen: nextArguments !== null });
  }

  devStore.subscribe((state, previousState) => {
    const [source, previousSource] = [getCameraSource(state), getCameraSource(previousState)];
    if (source === previousSource) return;
    void cameras[previousSource].faceAnalyzer.stop();
    if (!startArguments) return;
    const [facing, listener] = startArguments;
    cameras[source].faceAnalyzer
      .start(facing, listener)
      .catch(() => listener.onFailure('unavailable'));
  });

  return {
    faceAnalyzer: {
      requestPermission: async () => (await getAnalyzer()).requestPermission(),
      async start(facing, listener) {
        const analyzer = await getAnalyzer();
        setStartArguments([facing, listener]);
        await analyzer.start(facing, listener);
      },
      async stop() {
        const analyzer = await getAnalyzer();
        setStartArguments(null);
        await analyzer.stop();
      },
    },
    CameraPreview: function SwitchablePreview() {
      const { CameraPreview } = cameras[useStore(devStore, getCameraSource)];
      return <CameraPreview />;
    },
    getStream: () => cameras[getCameraSource(devStore.getState())].getStream(),
  };
}
