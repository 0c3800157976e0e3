import type { Browser } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { createIllustration, PICTURE_HEIGHT, PICTURE_WIDTH } from '../../dev/camera/illustration';
import { SCENES } from '../../dev/camera/scenes';

const SCENE_NAMES = ['reading', 'eyes_closed', 'turned_away', 'absent'] as const;
const Y4M_HEADER = `YUV4MPEG2 W${PICTURE_WIDTH} H${PICTURE_HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;

export type WebcamSceneName = (typeof SCENE_NAMES)[number];

export interface FileWebcam {
  showScene(sceneName: WebcamSceneName): Promise<void>;
}

/** Runs in the page. Returns the picture as limited-range BT.601 planes in 4:2:0. */
async function rasterizeToYuv(svg: string) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(image, 0, 0);
  const pixels = context.getImageData(0, 0, width, height).data;

  const samples: number[] = [];
  for (const [step, offset, redWeight, greenWeight, blueWeight] of [
    [1, 16, 0.257, 0.504, 0.098],
    [2, 128, -0.148, -0.291, 0.439],
    [2, 128, 0.439, -0.368, -0.071],
  ] as const) {
    for (let row = 0; row < height; row += step) {
      for (let column = 0; column < width; column += step) {
        const index = (row * width + column) * 4;
        const [red, green, blue] = [pixels[index]!, pixels[index + 1]!, pixels[index + 2]!];
        samples.push(offset + red * redWeight + green * greenWeight + blue * blueWeight);
      }
    }
  }
  return Uint8Array.from(samples);
}

/**
 * Chromium loops a video file as its webcam and reads every frame from disk. The file holds one
 * frame, so overwriting it in place changes the picture at once, whenever a test is ready for it.
 */
export async function createFileWebcam(browser: Browser, y4mPath: string): Promise<FileWebcam> {
  const page = await browser.newPage();
  const files = new Map<WebcamSceneName, Buffer>();
  for (const sceneName of SCENE_NAMES) {
    const planes = await page.evaluate(rasterizeToYuv, createIllustration(SCENES[sceneName].pose));
    files.set(sceneName, Buffer.concat([Buffer.from(Y4M_HEADER), planes]));
  }
  await page.close();

  await writeFile(y4mPath, files.get('reading')!);
  return { showScene: (sceneName) => writeFile(y4mPath, files.get(sceneName)!, { flag: 'r+' }) };
}
