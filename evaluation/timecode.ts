import type { Locator } from '@playwright/test';

import { convertVideo } from '../tools/ffmpeg';

/** A row of black and white cells in the bottom left corner, least significant bit first. */
const TIMECODE = { bitCount: 18, cellPixels: 8, unitMs: 10 };
/** Chromium would crop and scale any other size to the one that the app requests, timecode too. */
const WEBCAM_FORMAT_FILTER =
  'fps=15,scale=640:480:force_original_aspect_ratio=decrease,pad=640:480:-1:-1,format=yuv420p';

/**
 * Converts a video for Chromium's fake webcam, and stamps each frame with its position. The
 * preview and the recorded clips then show which frame they hold, with no help from the app.
 */
export async function writeTimecodedVideo(sourcePath: string, y4mPath: string): Promise<void> {
  const { bitCount, cellPixels, unitMs } = TIMECODE;
  const bitExpression = `mod(floor(round(T*${1000 / unitMs})/pow(2,floor(X/${cellPixels}))),2)`;
  const filterGraph = [
    `${WEBCAM_FORMAT_FILTER},split[picture][copy]`,
    `[copy]crop=${bitCount * cellPixels}:${cellPixels},geq=lum='255*${bitExpression}':cb=128:cr=128[timecode]`,
    '[picture][timecode]overlay=0:H-h',
  ].join(';');
  await convertVideo(sourcePath, ['-filter_complex', filterGraph, y4mPath]);
}

/** Returns the source position of the frame that `video` shows, and the time of the reading. */
export function readTimecode(video: Locator): Promise<{ videoMs: number; epochMs: number }> {
  return video.evaluate(async (element: HTMLVideoElement, { bitCount, cellPixels, unitMs }) => {
    while (element.seeking || element.readyState < element.HAVE_CURRENT_DATA) {
      await new Promise(requestAnimationFrame);
    }
    const width = bitCount * cellPixels;
    const context = new OffscreenCanvas(width, 1).getContext('2d', { willReadFrequently: true })!;
    context.drawImage(element, 0, cellPixels / 2 - element.videoHeight);
    const epochMs = Date.now();
    const { data } = context.getImageData(0, 0, width, 1);
    let unitCount = 0;
    for (let bitIndex = 0; bitIndex < bitCount; bitIndex += 1) {
      if (data[(bitIndex + 0.5) * cellPixels * 4]! > 127) unitCount += 2 ** bitIndex;
    }
    return { videoMs: unitCount * unitMs, epochMs };
  }, TIMECODE);
}
