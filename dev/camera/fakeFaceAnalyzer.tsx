import { FRAME_INTERVAL_MS } from '../../src/domain/thresholds';
import type { FaceAnalyzerListener } from '../../src/ports/camera';
import type { Webcam } from '../../src/web/camera/createWebcam';
import { devStore, getNotificationElapsedMs } from '../devStore';
import { startSceneCanvas, type SceneCanvas } from './sceneCanvas';
import { getScriptedSceneName, measureScene, SCENES, type Scene } from './scenes';

const LOST_CAMERA_SCENE: Scene = { pose: null, brightness: 0 };

/** The script follows the session timer, so the student is reading whenever Setup is open. */
function getCurrentScene(): Scene {
  const { sceneSelection, notification } = devStore.getState();
  if (sceneSelection === 'camera_lost') return LOST_CAMERA_SCENE;
  if (sceneSelection !== 'automatic') return SCENES[sceneSelection];
  if (!notification?.isRunning) return SCENES.reading;
  return SCENES[getScriptedSceneName(getNotificationElapsedMs(notification))];
}

function reportCurrentScene(listener: FaceAnalyzerListener) {
  const scene = getCurrentScene();
  if (scene === LOST_CAMERA_SCENE) listener.onFailure('unavailable');
  else listener.onFrame(measureScene(scene));
}

/** A camera that shows the scene picked in the toolbar, and reports it without a face model. */
export function createFakeFaceAnalyzer(): Webcam {
  const previewElement = document.createElement('div');
  let sceneCanvas: SceneCanvas | null = null;
  let frameTimer: ReturnType<typeof setInterval> | undefined;

  function releaseCamera() {
    clearInterval(frameTimer);
    sceneCanvas?.stop();
    sceneCanvas = null;
    previewElement.replaceChildren();
  }

  function attachPreview(container: HTMLElement | null) {
    container?.append(previewElement);
  }

  return {
    faceAnalyzer: {
      requestPermission: async () => {},
      async start(_facing, listener) {
        releaseCamera();
        sceneCanvas = startSceneCanvas(getCurrentScene);
        previewElement.append(sceneCanvas.canvas);
        frameTimer = setInterval(() => reportCurrentScene(listener), FRAME_INTERVAL_MS);
      },
      stop: async () => releaseCamera(),
    },
    CameraPreview: () => <div className="dev-preview" ref={attachPreview} />,
    getStream: () => sceneCanvas?.stream ?? null,
  };
}
