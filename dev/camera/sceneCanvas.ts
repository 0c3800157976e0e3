import { memoize } from 'es-toolkit/function';

import { createIllustration, PICTURE_HEIGHT, PICTURE_WIDTH } from './illustration';
import { NORMAL_BRIGHTNESS, type Scene } from './scenes';

const DRAW_INTERVAL_MS = 100;
const FIREFLY_COUNT = 5;

/** Returns a canvas that stays empty until the SVG has loaded. */
const rasterizeScene = memoize(({ pose, brightness }: Scene) => {
  const context = createPictureContext();
  const image = new Image();
  image.onload = () => {
    context.drawImage(image, 0, 0);
    context.fillStyle = `rgb(0 0 0 / ${1 - brightness / NORMAL_BRIGHTNESS})`;
    context.fillRect(0, 0, PICTURE_WIDTH, PICTURE_HEIGHT);
  };
  image.src = `data:image/svg+xml,${encodeURIComponent(createIllustration(pose))}`;
  return context.canvas;
});

function createPictureContext() {
  const canvas = document.createElement('canvas');
  canvas.width = PICTURE_WIDTH;
  canvas.height = PICTURE_HEIGHT;
  return canvas.getContext('2d')!;
}

/** The moving fireflies show that a preview is live and that a clip is playing. */
function drawFireflies(context: CanvasRenderingContext2D, timeSeconds: number) {
  context.fillStyle = '#F4FFA8CC';
  for (let index = 0; index < FIREFLY_COUNT; index++) {
    const x = 320 + 230 * Math.sin(timeSeconds / 5 + index * 2.4);
    const y = 38 + 22 * Math.sin(timeSeconds + index * 1.7);
    context.beginPath();
    context.arc(x, y, 3.5, 0, 2 * Math.PI);
    context.fill();
  }
}

export interface SceneCanvas {
  canvas: HTMLCanvasElement;
  stream: MediaStream;
  stop(): void;
}

/** Draws the current scene continuously, as a camera would deliver it. */
export function startSceneCanvas(getScene: () => Scene): SceneCanvas {
  const context = createPictureContext();
  const stream = context.canvas.captureStream();

  rasterizeScene(getScene());
  const drawTimer = setInterval(() => {
    context.drawImage(rasterizeScene(getScene()), 0, 0);
    drawFireflies(context, performance.now() / 1000);
  }, DRAW_INTERVAL_MS);

  return {
    canvas: context.canvas,
    stream,
    stop() {
      clearInterval(drawTimer);
      stream.getTracks().forEach((track) => track.stop());
    },
  };
}
